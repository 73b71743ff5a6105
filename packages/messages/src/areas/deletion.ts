import type { Area } from '../wording';

export const deletion = {} satisfies Area;
