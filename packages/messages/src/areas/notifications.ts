import type { Area } from '../wording';

export const notifications = {} satisfies Area;
