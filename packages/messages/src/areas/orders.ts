import type { Area } from '../wording';

export const orders = {} satisfies Area;
