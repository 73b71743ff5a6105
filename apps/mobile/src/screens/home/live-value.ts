import type { Holding, Portfolio, Quote } from '@sft/contract';
import { dec, sumOf, toThb, ZERO, type Decimal } from '@sft/domain';
import { useMemo } from 'react';
import { useQuotes } from '@/api/stream';

export interface Movement {
  /** What ticks have added since the server valued the holdings. */
  thb: Decimal;
  stale: boolean;
}

function movementOfOne(holding: Holding, quote: Quote | undefined, valuedAt: string): Movement {
  // A quote left over from before the valuation knows less than the server did.
  if (!quote || Date.parse(quote.asOf) < Date.parse(valuedAt)) {
    return { thb: ZERO, stale: holding.stale || (quote?.stale ?? false) };
  }
  const valueThb = toThb(dec(holding.quantity).times(quote.price), holding.fxRate);
  const rateMayBeStale = holding.stale && holding.currency !== 'THB';
  return { thb: valueThb.minus(holding.marketValueThb), stale: quote.stale || rateMayBeStale };
}

/** A tick moves a holding's value, its day change and its gain by one and the same amount. */
function movementOf(
  holdings: readonly Holding[],
  quotes: readonly (Quote | undefined)[],
  valuedAt: Portfolio['asOf'],
): Movement {
  const movements = holdings.map((holding, at) => movementOfOne(holding, quotes[at], valuedAt));
  return {
    thb: sumOf(movements.map(({ thb }) => thb)),
    stale: movements.some(({ stale }) => stale),
  };
}

/** The list must keep its identity between renders. */
export function useMovement(holdings: readonly Holding[], valuedAt: string): Movement {
  const instruments = useMemo(
    () => holdings.map(({ instrumentId, assetClass }) => ({ id: instrumentId, assetClass })),
    [holdings],
  );
  return movementOf(holdings, useQuotes(instruments), valuedAt);
}
