import type { Tray } from './interfaces';

/** In a browser the app shows notifications itself. */
export const tray: Tray = {
  prepare: () => Promise.resolve(),
  show: () => Promise.resolve(false),
  watchTaps: () => () => undefined,
  clear: () => Promise.resolve(),
};
