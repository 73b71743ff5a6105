import type { Area } from '../wording';

export const onboarding = {} satisfies Area;
