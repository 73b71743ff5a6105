import type { Area } from '../wording';

export const cash = {} satisfies Area;
