import type { Area } from '../wording';

export const insights = {} satisfies Area;
