import type { Area } from '../wording';

export const identityRefusals = {} satisfies Area;
