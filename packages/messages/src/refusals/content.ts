import type { Area } from '../wording';

export const contentRefusals = {} satisfies Area;
