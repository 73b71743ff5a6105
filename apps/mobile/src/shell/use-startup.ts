import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { persistCache } from '@/api/cache';
import { watchReachability } from '@/api/reachability';
import { restoreSession, watchBackgroundTime } from '@/api/session';
import { usePreferences } from '@/stores/preferences';
import { fontFiles } from '@/theme/fonts';

/** Loads what the phone has saved and starts the app's watchers. It never waits for the network. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    const [stopPersisting, cacheRestored] = persistCache();
    const stops = [stopPersisting, watchReachability(), watchBackgroundTime()];
    void Promise.allSettled([
      cacheRestored,
      usePreferences.persist.rehydrate(),
      restoreSession(),
    ]).then(() => setRestored(true));
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready;
}
