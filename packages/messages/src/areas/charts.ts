import type { Area } from '../wording';

export const charts = {} satisfies Area;
