import type { Area } from '../wording';

export const ticket = {} satisfies Area;
