import { useEffect } from 'react';
import { api } from '@/api/client';
import { useLanguage } from '@/i18n';
import { useIsOnline } from '@/stores/connection';

/** Tells the server the phone's language, in which it writes notifications and codes. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const online = useIsOnline();
  useEffect(() => {
    // A miss is made good at the next start.
    if (online) api.setLanguage({ body: { language } }).catch(() => undefined);
  }, [language, online]);
}
