import type { Instrument } from '@sft/contract';
import type { OrderFacts } from '@sft/domain';
import { serverNow } from '@/api/server-clock';
import { peekPrices, useDerived } from '@/api/stream';

/** Everything that the rules judge an order by. */
export interface TicketFacts extends OrderFacts {
  instrument: Instrument;
}

/** The facts that no tick changes. They lack the time, so that no rule takes them for the whole. */
export type SteadyFacts = Omit<TicketFacts, 'now'>;

export function factsNow(steady: SteadyFacts): TicketFacts {
  const { quote, book } = peekPrices(steady.instrument.id);
  return {
    ...steady,
    now: serverNow(),
    market: {
      ...steady.market,
      price: quote?.price,
      bestBid: book?.bids[0]?.price,
      bestOffer: book?.offers[0]?.price,
    },
  };
}

/** Follows the prices, and draws again only when the result changes. It must be plain JSON. */
export function useLive<Result>(steady: SteadyFacts, select: (facts: TicketFacts) => Result) {
  return useDerived(steady.instrument, () => select(factsNow(steady)));
}
