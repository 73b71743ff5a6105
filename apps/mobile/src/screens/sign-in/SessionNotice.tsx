import { useIsFocused } from '@react-navigation/native';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useEffect, useState } from 'react';
import { savedPortfolio } from '@/api/hooks/portfolio';
import { Banner } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useIsOnline } from '@/stores/connection';
import { hasOfflinePin } from '@/stores/offline-pin';
import { useSession } from '@/stores/session';

/** Says why the user is here, and what they can still do without a connection. */
export function SessionNotice() {
  const t = useT();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  const focused = useIsFocused();
  const ended = useSession((session) => session.status === 'signed-out' && session.ended);
  const [canOpenSaved, setCanOpenSaved] = useState(false);

  useEffect(() => {
    void hasOfflinePin().then((hasPin) => setCanOpenSaved(hasPin && !!savedPortfolio()));
  }, [online, focused]);

  if (online) return ended && <Banner tone="link" message={t('refusal.unauthenticated')} />;
  const openSaved = {
    label: t('signIn.openSaved'),
    onPress: () => navigation.navigate('SavedPortfolio'),
  };
  return (
    <Banner
      tone="caution"
      icon={WifiSlashIcon}
      title={t('gate.offline')}
      message={t('signIn.needsConnection')}
      action={canOpenSaved ? openSaved : undefined}
    />
  );
}
