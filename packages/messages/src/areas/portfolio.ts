import type { Area } from '../wording';

export const portfolio = {} satisfies Area;
