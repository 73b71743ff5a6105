import { CHART_RANGES, type Candle, type ChartRange, type Instrument } from '@sft/contract';
import { dec, formatQuotedPrice, isFundClass } from '@sft/domain';
import { clsx } from 'clsx';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useCandles, useHolding } from '@/api/hooks/instrument-detail';
import { usePrice } from '@/api/stream';
import { PRICE_CHART_HEIGHT, PriceChart, type ChartView } from '@/components/charts';
import { toneOfChange } from '@/components/finance';
import { Button, IconButton, Skeleton, Tap, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { CandlesIcon } from './CandlesIcon';
import { CandleReadout, ChartLegend, READOUT_HEIGHT, type NamedLevel } from './ChartReadout';
import { withLivePrice } from './live-candles';

export function ChartPanel({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const isFund = isFundClass(instrument.assetClass);
  const [range, setRange] = useState<ChartRange>(
    isFund || instrument.assetClass === 'bond' ? '1M' : '1D',
  );
  const [view, setView] = useState<ChartView>('line');
  const { data: candles, error, isFetching, refetch } = useCandles(instrument.id, range);

  return (
    <View>
      {candles?.length ? (
        <LiveChart instrument={instrument} history={candles} range={range} view={view} />
      ) : (
        <View
          className="justify-center gap-item"
          style={{ height: PRICE_CHART_HEIGHT + READOUT_HEIGHT }}
        >
          {!candles && isFetching ? (
            <Skeleton className="h-64 w-full" />
          ) : (
            <Text tone="ink-quiet" className="text-center">
              {t(error ? 'charts.failed' : 'charts.empty')}
            </Text>
          )}
          {error && !isFetching && (
            <Button
              label={t('ui.retry')}
              size="small"
              variant="secondary"
              className="self-center"
              onPress={() => void refetch()}
            />
          )}
        </View>
      )}
      <View className="flex-row items-center justify-between pt-2">
        <View role="tablist" aria-label={t('charts.range')} className="shrink flex-row gap-2">
          {CHART_RANGES.map((option) => (
            <Tap
              key={option}
              role="tab"
              aria-selected={option === range}
              className="min-w-tap shrink items-center justify-center px-1"
              onPress={() => setRange(option)}
            >
              <Text variant="row" tone={option === range ? 'ink' : 'ink-quiet'}>
                {t(`charts.range_${option}`)}
              </Text>
              <View
                className={clsx('h-0.5 self-stretch rounded-pill', option === range && 'bg-action')}
              />
            </Tap>
          ))}
        </View>
        {!isFund && (
          <IconButton
            icon={view === 'line' ? CandlesIcon : ChartLineIcon}
            label={t(view === 'line' ? 'charts.showCandles' : 'charts.showLine')}
            onPress={() => setView(view === 'line' ? 'candles' : 'line')}
          />
        )}
      </View>
    </View>
  );
}

interface LiveChartProps {
  instrument: Instrument;
  history: readonly Candle[];
  range: ChartRange;
  view: ChartView;
}

function LiveChart({ instrument, history, range, view }: LiveChartProps) {
  const t = useT();
  const [picked, setPicked] = useState<number | null>(null);
  const { price, previousClose, stale } = usePrice(instrument) ?? {};
  const averageCost = useHolding(instrument.id)?.avgCost;
  const dayBase = range === '1D' ? previousClose : undefined;

  const candles = useMemo(() => withLivePrice(history, price), [history, price]);
  const levels = useMemo(() => {
    const named: NamedLevel[] = [];
    if (dayBase) named.push({ name: 'instrument.previousClose', price: dayBase, color: 'edge' });
    if (averageCost)
      named.push({ name: 'instrument.averageCost', price: averageCost, color: 'link' });
    return named;
  }, [dayBase, averageCost]);

  const from = dayBase ?? candles[0]?.open;
  const to = candles.at(-1)?.close;
  if (!from || !to) return null;
  const change = dec(to).minus(from);
  const format = (value: string) => formatQuotedPrice(value, instrument.assetClass);
  const pickedCandle = picked === null ? undefined : candles[picked];

  return (
    <>
      <View style={{ minHeight: READOUT_HEIGHT }} className="z-10 justify-end">
        <ChartLegend range={range} change={change} from={from} levels={levels} format={format} />
        {pickedCandle && (
          <CandleReadout candle={pickedCandle} range={range} view={view} format={format} />
        )}
      </View>
      <View className="-mx-gutter">
        <PriceChart
          candles={candles}
          view={view}
          levels={levels}
          color={stale ? 'ink-quiet' : toneOfChange(change)}
          picked={picked}
          onPick={setPicked}
          format={format}
          label={t('charts.summary', {
            period: t(`charts.period_${range}`),
            from: format(from),
            to: format(to),
          })}
        />
      </View>
    </>
  );
}
