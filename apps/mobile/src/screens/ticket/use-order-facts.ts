import type { Instrument } from '@sft/contract';
import {
  calendarFor,
  payCurrencyOf,
  phaseAt,
  withVenueLot,
  withVenueTick,
  ZERO,
} from '@sft/domain';
import { useMemo } from 'react';
import { owedAmong, useDisclosures } from '@/api/hooks/disclosures';
import { useMe } from '@/api/hooks/me';
import { usePortfolio } from '@/api/hooks/portfolio';
import { useRates } from '@/api/hooks/rates';
import { serverNow } from '@/api/server-clock';
import { useMarketState, useQuotePart } from '@/api/stream';
import type { SteadyFacts } from './facts';

/** Gathers what the server gives the same rules when it checks the order, apart from the prices. */
export function useOrderFacts(instrument: Instrument) {
  const { id, assetClass, currency } = instrument;
  const isForeign = currency !== 'THB';
  const me = useMe();
  const portfolio = usePortfolio();
  const disclosures = useDisclosures();
  const rates = useRates({ enabled: isForeign });
  const state = useMarketState(assetClass);
  const calendar = useMemo(() => calendarFor(assetClass, state), [assetClass, state]);
  const limits = useQuotePart(instrument, ({ previousClose, ceiling, floor, halted }) => ({
    previousClose,
    ceiling,
    floor,
    halted,
  }));
  const reference = useQuotePart(instrument, ({ lotSize, tickSize }) => ({ lotSize, tickSize }));
  const signs = useQuotePart(instrument, (quote) => quote.signs);

  function gather(): SteadyFacts | undefined {
    if (!me.data || !portfolio.data || !disclosures.data || (isForeign && !rates.data)) return;
    const { cash, holdings } = portfolio.data;
    return {
      instrument: withVenueLot(instrument, reference),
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
        ...limits,
        signs,
        calendar,
        phase: state?.phase ?? phaseAt(calendar, serverNow()),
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
