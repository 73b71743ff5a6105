import type { Area } from '../wording';

export const terms = {} satisfies Area;
