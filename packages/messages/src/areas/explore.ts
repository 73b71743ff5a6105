import type { Area } from '../wording';

export const explore = {} satisfies Area;
