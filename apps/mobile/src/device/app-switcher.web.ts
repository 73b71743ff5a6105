import type { AppSwitcher } from './interfaces';

export const appSwitcher: AppSwitcher = { hidePreview: () => Promise.resolve() };
