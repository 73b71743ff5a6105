import type { Area } from '../wording';

export const marketRefusals = {} satisfies Area;
