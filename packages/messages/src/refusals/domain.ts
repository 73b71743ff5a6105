import type { Area } from '../wording';

export const domainRefusals = {} satisfies Area;
