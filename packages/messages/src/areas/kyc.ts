import type { Area } from '../wording';

export const kyc = {} satisfies Area;
