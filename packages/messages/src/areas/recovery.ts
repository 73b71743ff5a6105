import type { Area } from '../wording';

export const recovery = {} satisfies Area;
