import type { Area } from '../wording';

export const plans = {} satisfies Area;
