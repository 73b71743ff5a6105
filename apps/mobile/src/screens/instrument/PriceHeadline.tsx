import type { Instrument } from '@sft/contract';
import {
  bangkokDay,
  dec,
  formatDate,
  formatPrice,
  formatTime,
  formatUnitPrice,
  formatWeekdayTime,
  isFundClass,
} from '@sft/domain';
import { clsx } from 'clsx';
import { View } from 'react-native';
import { useHolding } from '@/api/hooks/instrument-detail';
import { serverNow } from '@/api/server-clock';
import { useMarketState, usePrice, useQuotePart } from '@/api/stream';
import { Change, RiskBadge } from '@/components/finance';
import { TradingSigns } from '@/components/trading';
import { Badge, Figure, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useIsOnline } from '@/stores/connection';

export function PriceHeadline({ instrument }: { instrument: Instrument }) {
  const online = useIsOnline();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-item">
        <LastPrice instrument={instrument} />
        <View className="items-end gap-1 pt-2">
          <RiskBadge level={instrument.riskLevel} />
          {instrument.taxType && <Badge tone="link" label={instrument.taxType} />}
        </View>
      </View>
      {/* Offline, nobody knows whether the market is still open; the banner dates the price. */}
      {online &&
        (isFundClass(instrument.assetClass) ? (
          <NavDate instrument={instrument} />
        ) : (
          <MarketPhase instrument={instrument} />
        ))}
      <TradingSigns instrument={instrument} />
    </View>
  );
}

/** Until a quote comes, as when the app opens offline, a holding's saved price stands in. */
function LastPrice({ instrument }: { instrument: Instrument }) {
  const holding = useHolding(instrument.id);
  const quote =
    usePrice(instrument) ??
    (holding && {
      price: holding.price,
      previousClose: holding.previousClose,
      change: dec(holding.price).minus(holding.previousClose),
      stale: true,
    });
  return (
    <View className="min-h-16 flex-1">
      <Figure fit size="price" tone={quote?.stale === false ? 'ink' : 'ink-quiet'} testID="price">
        {quote ? formatUnitPrice(quote.price, instrument.currency, instrument.assetClass) : '–'}
      </Figure>
      {quote && (
        <Change
          size="row"
          value={quote.change}
          base={quote.previousClose}
          amount={formatPrice(quote.change, { signed: true })}
          stale={quote.stale}
        />
      )}
    </View>
  );
}

function NavDate({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const language = useLanguage();
  const date = useQuotePart(instrument, ({ asOf }) => formatDate(asOf, language));
  return (
    <Text variant="note" tone="ink-quiet">
      {date ? t('instrument.navAsOf', { date }) : t('instrument.noPrice')}
    </Text>
  );
}

function MarketPhase({ instrument }: { instrument: Instrument }) {
  const t = useT();
  const language = useLanguage();
  const market = useMarketState(instrument.assetClass);
  const quote = useQuotePart(instrument, ({ asOf, stale, halted }) => ({
    stale,
    halted,
    time:
      bangkokDay(new Date(asOf)) === bangkokDay(serverNow())
        ? formatTime(asOf)
        : formatWeekdayTime(asOf, language),
  }));
  if (!market) return null;

  const { phase, nextOpen } = market;
  const detail = () => {
    if (!quote) return t('instrument.noPrice');
    if (quote.stale) return t('instrument.delayedAsOf', { time: quote.time });
    if (!nextOpen || phase === 'pre_close') return t('instrument.asOf', { time: quote.time });
    return t('instrument.opensAt', { time: formatWeekdayTime(nextOpen, language) });
  };
  const isLive = phase === 'open' && !quote?.stale && !quote?.halted;
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className={clsx(
          'h-2 w-2 rounded-pill',
          isLive ? 'bg-gain' : phase === 'closed' ? 'bg-edge' : 'bg-caution',
        )}
      />
      <Text variant="note" tone="ink-quiet" className="shrink" testID="market-phase">
        {`${t(`instrument.phase_${phase}`)} · ${detail()}`}
      </Text>
    </View>
  );
}
