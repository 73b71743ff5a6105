import { formatDateTime } from '@sft/domain';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { savedPortfolio } from '@/api/hooks/portfolio';
import { PinPad } from '@/components/keypad';
import { Banner, EmptyState, Header, Screen, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useGoBack } from '@/navigation/hooks';
import { Allocation } from '@/screens/home/Allocation';
import { Holdings } from '@/screens/home/Holdings';
import { Total } from '@/screens/home/Total';
import { useConnection } from '@/stores/connection';
import { checkOfflinePin } from '@/stores/offline-pin';

/** The last portfolio, behind the PIN, for when the session has ended and there is no connection. */
export function SavedPortfolioScreen() {
  const t = useT();
  const language = useLanguage();
  const goBack = useGoBack();
  const [check, setCheck] = useState<{ ok: boolean; triesLeft: number }>();
  const portfolio = savedPortfolio();
  const header = <Header title={t('signIn.savedTitle')} />;

  useEffect(
    () => useConnection.subscribe(({ foreground }) => !foreground && setCheck(undefined)),
    [],
  );

  if (!portfolio || check?.triesLeft === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          drawing="problem"
          title={t('signIn.savedClosed')}
          message={t('signIn.needsConnection')}
          action={{ label: t('ui.back'), onPress: goBack }}
        />
      </Screen>
    );
  }

  if (!check?.ok) {
    return (
      <Screen header={header}>
        <View className="grow justify-end gap-6">
          <Text variant="sheet-title" className="text-center">
            {t('signIn.savedPin')}
          </Text>
          <PinPad
            error={check && t('signIn.savedWrongPin', { count: check.triesLeft })}
            onFilled={(pin) => void checkOfflinePin(pin).then(setCheck)}
          />
        </View>
      </Screen>
    );
  }

  return (
    <Screen header={header} scroll={false}>
      <Holdings portfolio={portfolio}>
        <Banner
          tone="caution"
          icon={WifiSlashIcon}
          title={t('gate.offlineAsOf', { time: formatDateTime(portfolio.asOf, language) })}
          message={t('signIn.savedReadOnly')}
        />
        <Total portfolio={portfolio} />
        <Allocation portfolio={portfolio} />
      </Holdings>
    </Screen>
  );
}
