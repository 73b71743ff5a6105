import type { Candle, ChartRange, Instrument } from '@sft/contract';
import type { PlatformCandleInterval } from '@sft/contract/protocols';
import { type AssetClass, DAY_MS, isFundClass, localTime, MINUTE_MS } from '@sft/domain';
import { LRUCache } from 'lru-cache';
import type { Catalog } from '../catalog';
import type { Clock } from '../clock';
import type { VenueLink } from '../venues';

interface Span {
  interval: PlatformCandleInterval;
  /** Enough for a market that never closes. */
  limit: number;
  days: number;
}

const SPANS: Record<ChartRange, Span> = {
  '1D': { interval: '5m', limit: 288, days: 1 },
  '1W': { interval: '1h', limit: 168, days: 7 },
  '1M': { interval: '1d', limit: 31, days: 31 },
  '1Y': { interval: '1d', limit: 366, days: 366 },
};

/** A fund has one price a day, so its shortest chart is the last NAV and the one before. */
const FUND_SPANS: Record<ChartRange, Span> = {
  ...SPANS,
  '1D': { interval: '1d', limit: 2, days: 31 },
  '1W': { interval: '1d', limit: 7, days: 7 },
};

const KEPT_MS = 2_000;
const MAX_KEPT_CHARTS = 300;

interface CandlesDeps {
  catalog: Catalog;
  clock: Clock;
  linkOf(assetClass: AssetClass): VenueLink;
}

/** Price history from the venue. A crowd opening one chart makes one request. */
export function createCandles({ catalog, clock, linkOf }: CandlesDeps) {
  async function fetchCandles({ assetClass, symbol }: Instrument, range: ChartRange) {
    const { interval, limit, days } = (isFundClass(assetClass) ? FUND_SPANS : SPANS)[range];
    const { candles } = await linkOf(assetClass).request('candles', { symbol, interval, limit });
    const lastAt = candles.at(-1)?.at ?? 0;
    const { zone, alwaysOpen } = catalog.calendarOf(assetClass);
    const dayOf = (atMs: number) => localTime(new Date(atMs), zone).day;
    // Where trading stops overnight, a day is the last session and not the last 24 hours.
    const oneSession = days === 1 && assetClass !== 'crypto' && !alwaysOpen;
    return candles
      .filter(({ at }) => (oneSession ? dayOf(at) === dayOf(lastAt) : at > lastAt - days * DAY_MS))
      .map((candle) => ({ ...candle, at: new Date(candle.at).toISOString() }));
  }

  const kept = new LRUCache<string, Candle[], [Instrument, ChartRange]>({
    max: MAX_KEPT_CHARTS,
    ttl: KEPT_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _old, { context }) => fetchCandles(...context),
  });

  return (instrument: Instrument, range: ChartRange): Promise<Candle[]> => {
    const minute = Math.floor(clock.now().getTime() / MINUTE_MS);
    return kept.forceFetch(`${instrument.id}/${range}/${minute}`, { context: [instrument, range] });
  };
}
