import type { Area } from '../wording';

export const disclosures = {} satisfies Area;
