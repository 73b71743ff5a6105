import type { Area } from '@/navigation/area';
import { PlanDetailScreen } from './PlanDetailScreen';
import { PlansScreen } from './PlansScreen';
import { StartPlanScreen } from './StartPlanScreen';

export type PlansParams = {
  /** Takes one of the two. */
  StartPlan: { modelId?: string; themeId?: string };
  PlanDetail: { planId: string };
};

export const plansScreens: Area<PlansParams> = {
  StartPlan: { component: StartPlanScreen, path: 'start-plan', enter: 'bottom' },
  PlanDetail: { component: PlanDetailScreen, path: 'plans/:planId' },
};

export const plansTab = PlansScreen;
