import type { Area } from '../wording';

export const profile = {} satisfies Area;
