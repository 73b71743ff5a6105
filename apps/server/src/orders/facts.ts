import type { Instrument } from '@sft/contract';
import {
  withVenueLot,
  withVenueTick,
  ZERO,
  type FreeBalances,
  type Side,
  type TradeFacts,
} from '@sft/domain';
import type { Books } from '../ledger';
import { cashAccountOf, unitsAccountOf } from './accounts';
import type { OrdersDeps } from './deps';

/** The market as this node knows it, in the shape that the rules read. */
export function tradeFacts(
  { catalog, quotes, rates }: OrdersDeps,
  instrument: Instrument,
  balances: FreeBalances,
  now: Date,
): TradeFacts {
  const { phase, ticks } = quotes.marketOf(instrument.assetClass);
  const quote = quotes.get(instrument.id);
  const market = {
    phase,
    ticks: withVenueTick(ticks, quote),
    calendar: catalog.calendarOf(instrument.assetClass),
    price: quote?.price,
    previousClose: quote?.previousClose,
    ceiling: quote?.ceiling,
    floor: quote?.floor,
    signs: quote?.signs,
    halted: quote?.halted,
    rates:
      instrument.currency === 'THB' ? {} : { USD: rates.latest('USD'), HKD: rates.latest('HKD') },
  };
  return { instrument: withVenueLot(instrument, quote), market, balances, now };
}

/** What an order can draw on. A buy is judged on cash alone and a sale on units alone. */
export function freeBalances(
  books: Books,
  order: Parameters<typeof cashAccountOf>[0] & { side: Side },
): FreeBalances {
  return order.side === 'buy'
    ? { cash: books.balance(cashAccountOf(order)).available, units: ZERO }
    : { cash: ZERO, units: books.balance(unitsAccountOf(order)).available };
}
