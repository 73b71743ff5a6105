import type { Area } from '../wording';

export const console = {} satisfies Area;
