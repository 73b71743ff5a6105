import type { Area } from '../wording';

export const otp = {} satisfies Area;
