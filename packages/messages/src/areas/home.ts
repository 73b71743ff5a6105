import type { Area } from '../wording';

export const home = {} satisfies Area;
