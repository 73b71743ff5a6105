import type { Instrument, Quote } from '@sft/contract';
import {
  CLASS_RULES,
  DAY_MS,
  dec,
  isFundClass,
  isQuoteStale,
  priceBand,
  tickTableFor,
} from '@sft/domain';
import type { Market } from './markets';
import type { Price, Reference } from './prices';

/** Longer than any run of holidays, so a fund that still publishes NAVs is never greyed. */
const IMPORTED_NAV_FRESH_MS = 7 * DAY_MS;

interface QuoteParts {
  instrument: Instrument;
  price: Price;
  reference: Reference | undefined;
  market: Market;
}

function isStale({ instrument: { assetClass }, price, market }: QuoteParts, now: Date): boolean {
  if (price.tickAtMs !== null) {
    const asOf = new Date(price.asOfMs);
    return isQuoteStale({ asOf, assetClass, phase: market.state.phase }, now);
  }
  return !isFundClass(assetClass) || now.getTime() - price.asOfMs > IMPORTED_NAV_FRESH_MS;
}

function fallbackBand({ market: { state } }: QuoteParts, previousClose: string) {
  if (!CLASS_RULES[state.assetClass].hasPriceBand) return { ceiling: null, floor: null };
  const ticks =
    state.ticks.length > 0 ? state.ticks : tickTableFor(state.assetClass, state.tradingDate);
  const { ceiling, floor } = priceBand(ticks, previousClose);
  return { ceiling: ceiling.toString(), floor: floor.toString() };
}

export function quoteFrom(parts: QuoteParts, now: Date): Quote {
  const { instrument, price, reference, market } = parts;
  // A price last heard of before today is itself the previous close, and its band has lapsed.
  const lapsed =
    !market.state.connected &&
    price.asOfMs < market.dayStartMs &&
    !isFundClass(instrument.assetClass);
  const previousClose = lapsed ? price.price : price.previousClose;
  const { ceiling, floor } = reference && !lapsed ? reference : fallbackBand(parts, previousClose);
  return {
    instrumentId: instrument.id,
    price: price.price,
    change: dec(price.price).minus(previousClose).toString(),
    previousClose,
    asOf: new Date(price.asOfMs).toISOString(),
    stale: isStale(parts, now),
    ceiling,
    floor,
    signs: reference?.signs ?? [],
    halted: reference?.halted ?? false,
    lotSize: reference?.lotSize ?? null,
    tickSize: reference?.tickSize ?? null,
  };
}
