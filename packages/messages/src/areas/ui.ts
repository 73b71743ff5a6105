import type { Area } from '../wording';

export const ui = {} satisfies Area;
