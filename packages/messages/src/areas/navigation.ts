import type { Area } from '../wording';

export const navigation = {} satisfies Area;
