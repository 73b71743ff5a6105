import type { Biometrics } from './interfaces';

/** A browser cannot guard a key, so money is confirmed there by PIN. */
export const biometrics: Biometrics = {
  isAvailable: () => Promise.resolve(false),
  storedKeyId: () => Promise.resolve(null),
  storeKey: () => Promise.resolve(false),
  releaseKey: () => Promise.resolve(null),
  forgetKey: () => Promise.resolve(),
};
