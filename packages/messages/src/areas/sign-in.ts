import type { Area } from '../wording';

export const signIn = {} satisfies Area;
