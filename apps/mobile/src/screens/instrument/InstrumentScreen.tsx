import type { Instrument } from '@sft/contract';
import { isFundClass } from '@sft/domain';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useState } from 'react';
import { View } from 'react-native';
import { refreshSubjects } from '@/api/cache';
import { useHolding } from '@/api/hooks/instrument-detail';
import { useInstrument } from '@/api/hooks/instruments';
import { usePortfolio } from '@/api/hooks/portfolio';
import { useIsWatched, useSetWatched } from '@/api/hooks/watchlist';
import { useQuotePart } from '@/api/stream';
import { ConnectionBanner, instrumentName } from '@/components/finance';
import {
  Button,
  Header,
  IconButton,
  Loaded,
  Screen,
  Skeleton,
  useFailureToast,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation/hooks';
import { useIsOnline } from '@/stores/connection';
import { AlertSheet } from './AlertSheet';
import { AnalysisPanel } from './AnalysisPanel';
import { ChartPanel } from './ChartPanel';
import { DayStatistics } from './DayStatistics';
import { KeyData } from './KeyData';
import { Ladder } from './Ladder';
import { PositionPanel } from './PositionPanel';
import { PriceHeadline } from './PriceHeadline';
import { RecentTrades } from './RecentTrades';

export function InstrumentScreen() {
  const query = useInstrument(useParams<'Instrument'>().instrumentId);
  if (query.data) return <InstrumentDetail key={query.data.id} instrument={query.data} />;
  return (
    <Screen header={<Header />}>
      <Loaded
        query={query}
        skeleton={
          <>
            <Skeleton className="h-10 w-44" />
            <Skeleton className="h-5 w-60" />
            <Skeleton className="h-72 w-full" />
          </>
        }
      >
        {() => null}
      </Loaded>
    </Screen>
  );
}

// It reads no quote itself, so that a tick draws again only the parts that show what changed.
function InstrumentDetail({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const name = instrumentName(instrument, useLanguage());
  const online = useIsOnline();
  const hasBook = !isFundClass(instrument.assetClass);
  return (
    <Screen
      testID="instrument"
      header={
        <Header
          title={instrument.symbol}
          subtitle={name === instrument.symbol ? t(`terms.class_${instrument.assetClass}`) : name}
          actions={
            <>
              <WatchButton instrument={instrument} />
              <AlertButton instrument={instrument} />
            </>
          }
        />
      }
      footer={<TradeButtons instrument={instrument} />}
      onRefresh={() => refreshSubjects('instruments', 'portfolio')}
    >
      {!online && <OfflineNotice instrument={instrument} />}
      <PriceHeadline instrument={instrument} />
      <ChartPanel instrument={instrument} />
      <PositionPanel instrument={instrument} />
      {hasBook && (
        <>
          <Ladder instrument={instrument} />
          <DayStatistics instrument={instrument} />
          <RecentTrades instrument={instrument} />
        </>
      )}
      {instrument.assetClass === 'th_stock' && <AnalysisPanel instrumentId={instrument.id} />}
      <KeyData instrument={instrument} />
    </Screen>
  );
}

/** Says when the price on show was last true: by its quote, or else by the saved portfolio. */
function OfflineNotice({ instrument }: { instrument: Instrument }) {
  const quotedAt = useQuotePart(instrument, (quote) => quote.asOf);
  const savedAt = usePortfolio().data?.asOf;
  const holding = useHolding(instrument.id);
  return <ConnectionBanner asOf={quotedAt ?? (holding && savedAt)} />;
}

function WatchButton({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const onError = useFailureToast();
  const watched = useIsWatched(instrument.id);
  const { mutate } = useSetWatched();
  return (
    <IconButton
      icon={StarIcon}
      label={t(watched ? 'instrument.unwatch' : 'instrument.watch')}
      tone={watched ? 'brand' : 'ink'}
      weight={watched ? 'fill' : 'regular'}
      onPress={() => mutate({ instrument, watched: !watched }, { onError })}
    />
  );
}

function AlertButton({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={BellIcon} label={t('instrument.setAlert')} onPress={() => setOpen(true)} />
      <AlertSheet instrument={instrument} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

function TradeButtons({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const navigation = useAppNavigation();
  const online = useIsOnline();
  return (
    <View className="flex-row gap-2">
      {(['buy', 'sell'] as const).map((side) => (
        <Button
          key={side}
          className="flex-1"
          label={t(`orders.${side}`)}
          variant={side === 'buy' ? 'primary' : 'secondary'}
          disabled={!online}
          onPress={() => navigation.navigate('Ticket', { instrumentId: instrument.id, side })}
        />
      ))}
    </View>
  );
}
