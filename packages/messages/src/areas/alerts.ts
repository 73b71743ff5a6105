import type { Area } from '../wording';

export const alerts = {} satisfies Area;
