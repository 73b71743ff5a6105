import type { Area } from '../wording';

export const analytics = {} satisfies Area;
