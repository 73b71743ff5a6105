import type { RootCheck } from './interfaces';

/** A browser cannot tell. */
export const rootCheck: RootCheck = { isRooted: () => false };
