import type { Area } from '../wording';

export const instrument = {} satisfies Area;
