import type { Instrument } from '@sft/contract';
import {
  calendarFor,
  payCurrencyOf,
  phaseAt,
  withVenueLot,
  withVenueTick,
  ZERO,
  type OrderFacts,
} from '@sft/domain';
import { useMemo } from 'react';
import { owedAmong, useDisclosures } from '@/api/hooks/disclosures';
import { useMe } from '@/api/hooks/me';
import { usePortfolio } from '@/api/hooks/portfolio';
import { useRates } from '@/api/hooks/rates';
import { serverNow } from '@/api/server-clock';
import { useBookPart, useMarketState, useQuotePart } from '@/api/stream';

export interface TicketFacts extends OrderFacts {
  instrument: Instrument;
}

/** Gathers, live, what the server gives the same rules when it checks the order. */
export function useOrderFacts(instrument: Instrument) {
  const { id, assetClass, currency } = instrument;
  const isForeign = currency !== 'THB';
  const me = useMe();
  const portfolio = usePortfolio();
  const disclosures = useDisclosures();
  const rates = useRates({ enabled: isForeign });
  const state = useMarketState(assetClass);
  const calendar = useMemo(() => calendarFor(assetClass, state), [assetClass, state]);
  const prices = useQuotePart(instrument, ({ price, previousClose, ceiling, floor, halted }) => ({
    price,
    previousClose,
    ceiling,
    floor,
    halted,
  }));
  const reference = useQuotePart(instrument, ({ lotSize, tickSize }) => ({ lotSize, tickSize }));
  const signs = useQuotePart(instrument, (quote) => quote.signs);
  const best = useBookPart(instrument, ({ bids, offers }) => ({
    bestBid: bids[0]?.price,
    bestOffer: offers[0]?.price,
  }));

  function gather(): TicketFacts | undefined {
    if (!me.data || !portfolio.data || !disclosures.data || (isForeign && !rates.data)) return;
    const { cash, holdings } = portfolio.data;
    const now = serverNow();
    return {
      instrument: withVenueLot(instrument, reference),
      now,
      investor: {
        ...me.data,
        atsStatus: me.data.bankLink?.atsStatus ?? null,
        disclosureAcked: owedAmong(disclosures.data.items, [assetClass]).length === 0,
        owes: cash.some(({ owed }) => ZERO.lt(owed)),
      },
      balances: {
        cash:
          cash.find((account) => account.currency === payCurrencyOf(currency))?.available ?? ZERO,
        units: holdings.find(({ instrumentId }) => instrumentId === id)?.available ?? ZERO,
      },
      market: {
        ...prices,
        ...best,
        signs,
        calendar,
        phase: state?.phase ?? phaseAt(calendar, now),
        ticks: withVenueTick(state?.ticks, reference),
        rates: Object.fromEntries(rates.data?.map((rate) => [rate.currency, rate]) ?? []),
      },
    };
  }

  const sources = [me, portfolio, disclosures, ...(isForeign ? [rates] : [])];
  const missing = sources.filter((source) => source.data === undefined);
  return {
    data: gather(),
    error: missing.find((source) => source.error)?.error,
    isFetching: missing.some((source) => source.isFetching),
    refetch: () => missing.forEach((source) => void source.refetch()),
  };
}
