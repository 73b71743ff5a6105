import type { Area } from '../wording';

export const market = {} satisfies Area;
