import type { Area } from '../wording';

export const confirm = {} satisfies Area;
