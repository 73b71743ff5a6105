import type { Area } from '../wording';

export const ordersRefusals = {} satisfies Area;
