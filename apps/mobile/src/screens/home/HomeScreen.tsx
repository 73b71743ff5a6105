import { useIsFocused } from '@react-navigation/native';
import type { Portfolio } from '@sft/contract';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { View } from 'react-native';
import { primeInstrument, useHeldInstruments } from '@/api/hooks/instruments';
import { useMe } from '@/api/hooks/me';
import { useMoneyGate } from '@/api/hooks/money-gate';
import { usePortfolio } from '@/api/hooks/portfolio';
import { ConnectionBanner, GateBanner } from '@/components/finance';
import { Button, EmptyState, Loaded, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { TabHeader } from '@/navigation/TabHeader';
import { useConnection } from '@/stores/connection';
import { Allocation } from './Allocation';
import { Holdings } from './Holdings';
import { Tiles } from './Tiles';
import { Total } from './Total';

/** Ticks move the figures between fetches; rates, NAVs and the saved copy wait for one. */
const REVALUE_MS = 30_000;

export function HomeScreen() {
  const t = useT();
  const focused = useIsFocused();
  const inUse = useConnection(({ online, foreground }) => online && foreground);
  const query = usePortfolio({ refetchInterval: focused && inUse && REVALUE_MS });
  const name = useMe().data?.name;
  return (
    <Screen
      scroll={false}
      header={<TabHeader title={name ? t('home.greeting', { name }) : t('home.welcome')} />}
    >
      <Loaded query={query} skeleton={<HomeSkeleton />}>
        {(portfolio) => <Overview portfolio={portfolio} reload={query.refetch} />}
      </Loaded>
    </Screen>
  );
}

function HomeSkeleton() {
  return (
    <View className="gap-4 px-gutter pt-4">
      <Skeleton className="h-4 w-28" />
      <Skeleton className="h-11 w-64" />
      <Skeleton className="h-4 w-44" />
      <Skeleton className="mt-4 h-32 rounded-sheet" />
      <SkeletonRows count={4} />
    </View>
  );
}

function Overview({ portfolio, reload }: { portfolio: Portfolio; reload: () => unknown }) {
  const t = useT();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const instruments = useHeldInstruments(portfolio.holdings.map((held) => held.instrumentId));
  const block = useMoneyGate('trade');
  const fund = {
    label: t('home.fund'),
    icon: PlusIcon,
    disabled: useMoneyGate('transfer') !== null,
    onPress: () => navigation.navigate('Transfer', { direction: 'deposit' }),
  };
  const explore = {
    label: t('navigation.explore'),
    icon: CompassIcon,
    onPress: () => openTab('Explore'),
  };

  function openHolding(instrumentId: string) {
    const instrument = instruments.find(({ id }) => id === instrumentId);
    if (instrument) primeInstrument(instrument);
    navigation.navigate('Instrument', { instrumentId });
  }

  return (
    <Holdings
      inTabs
      portfolio={portfolio}
      onRefresh={reload}
      onOpenHolding={openHolding}
      onOpenCash={() => navigation.navigate('Cash')}
      empty={
        <EmptyState
          drawing="portfolio"
          title={t('home.emptyTitle')}
          message={t('home.emptyMessage')}
          action={fund}
          secondaryAction={explore}
        />
      }
    >
      {block === 'offline' ? (
        <ConnectionBanner asOf={portfolio.asOf} />
      ) : (
        <GateBanner block={block} />
      )}
      <Total portfolio={portfolio} />
      {portfolio.holdings.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          <Button size="small" {...fund} />
          <Button size="small" variant="secondary" {...explore} />
        </View>
      )}
      {portfolio.allocation.length > 0 && <Tiles portfolio={portfolio} />}
      <Allocation portfolio={portfolio} />
    </Holdings>
  );
}
