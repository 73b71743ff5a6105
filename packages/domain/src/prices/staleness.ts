import { type AssetClass, isFundClass } from '../asset-class';
import type { MarketPhase } from '../calendars/calendar';

export const STALE_AFTER_MS = 60_000;

/** Prices are expected to move only in market hours, and a fund's NAV only once a day. */
export function canGoStale(assetClass: AssetClass, phase: MarketPhase): boolean {
  return phase !== 'closed' && phase !== 'intermission' && !isFundClass(assetClass);
}

export function isQuoteStale(
  quote: { asOf: Date | string; assetClass: AssetClass; phase: MarketPhase },
  now: Date,
): boolean {
  const ageMs = now.getTime() - new Date(quote.asOf).getTime();
  return ageMs > STALE_AFTER_MS && canGoStale(quote.assetClass, quote.phase);
}
