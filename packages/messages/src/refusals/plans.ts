import type { Area } from '../wording';

export const plansRefusals = {} satisfies Area;
