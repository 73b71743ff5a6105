import type { Connectivity } from './interfaces';

export const connectivity: Connectivity = {
  watch(listener) {
    const watching = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
