import { bangkokDay } from '@sft/domain';
import { isDatabaseDown } from '../database';
import type { PlansDeps } from './deps';
import { changePlan } from './desk';
import { advance } from './steps';

/** Keeps one sweep short. Whatever is left is still due at the next. */
const PLANS_PER_SWEEP = 500;

// A closing plan whose sales were refused today keeps its units, and waits for tomorrow.
const READY = `
  (select id, user_id as "userId" from plans where due_at <= $1 order by due_at limit $3)
  union
  (select id, user_id from plans
   where step <> 'rest' and not exists (
     select from balances where user_id = plans.user_id and book = plans.id::text
       and (held > 0 or (sold_on = $2 and asset not in ('THB', 'USD') and available > 0))
   ) limit $3)`;

export async function sweep(deps: PlansDeps, now: Date): Promise<void> {
  const params = [now, bangkokDay(now), PLANS_PER_SWEEP];
  for (const plan of await deps.database.query<{ id: string; userId: string }>(READY, params)) {
    await changePlan(deps, plan, (desk) => advance(deps, desk)).catch((err: unknown) => {
      if (isDatabaseDown(err)) throw err;
      deps.log.error({ err, planId: plan.id }, 'a plan could not take its next step');
    });
  }
}
