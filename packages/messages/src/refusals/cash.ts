import type { Area } from '../wording';

export const cashRefusals = {} satisfies Area;
