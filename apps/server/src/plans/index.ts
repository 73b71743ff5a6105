import { routes } from '@sft/contract';
import type { Feature } from '../foundation';
import { ApiError } from '../http';
import type { PlansDeps } from './deps';
import { loadModels, readModels } from './models';
import { modelOffer, themeOffer } from './offers';
import { closePlan, countLive, setPlanStatus, startPlan } from './requests';
import { sweep } from './sweep';
import { listPlans, showDetail, showPlan } from './views';

export type { ModelChanges } from './models';
export type { PlanModel } from './schema';

export function createPlans(deps: PlansDeps) {
  const show = ({ userId, id }: { userId: string; id: string }) => showPlan(deps, userId, id);
  deps.keys.present('plan', (userId, id) => show({ userId, id }));

  const feature = {
    runDue: (now) => sweep(deps, now),
    routes(api) {
      api.serve(routes.listPlanModels, async () => ({
        items: (await readModels(deps.database)).map((model) => modelOffer(deps, model)),
      }));
      api.serve(routes.getThemeOffer, async ({ params }) => {
        const offer = await themeOffer(deps, params.id);
        if (!offer) throw new ApiError(404, 'not_found');
        return offer;
      });
      api.serve(routes.listPlans, ({ userId, query }) => listPlans(deps, userId, query));
      api.serve(routes.getPlan, ({ userId, params }) => showDetail(deps, userId, params.id));

      api.serve(routes.startPlan, (call) => startPlan(deps, call, call.body).then(show));
      api.serve(routes.pausePlan, ({ userId, params: { id } }) =>
        setPlanStatus(deps, { userId, id }, 'paused').then(show),
      );
      api.serve(routes.resumePlan, ({ userId, params: { id } }) =>
        setPlanStatus(deps, { userId, id }, 'active').then(show),
      );
      api.serve(routes.closePlan, async ({ userId, params: { id }, body }) => {
        await deps.auth.confirm(userId, body.confirmation);
        return closePlan(deps, { userId, id }).then(show);
      });
    },
  } satisfies Feature;

  return { ...feature, countLive, loadModels, models: () => readModels(deps.database) };
}
