import { MINUTE_MS, nextTradingDay, tradingDayAt } from '@sft/domain';
import type { Engine, EngineParts } from '../engine';
import { cutOffOn, type Instrument } from '../market/instrument';
import { cashFor, unitsAt } from '../trading/fund-terms';
import type { PlatformOrder } from '../trading/order';

/** Publishes each fund's NAV at its cut-off, and deals the orders that were waiting for it. */
export function createFundDealer({ board, desk, now }: EngineParts): Engine {
  const waiting = new Map<PlatformOrder, { instrument: Instrument; pricedAt: number }>();
  /** Cut-offs fall on whole minutes, so one look a minute misses none. */
  let lookedAt = now();

  function nextCutOff({ listing }: Instrument, after: number) {
    const day = tradingDayAt(board.calendar, new Date(after));
    const today = cutOffOn(listing, day);
    return today > after ? today : cutOffOn(listing, nextTradingDay(board.calendar, day));
  }

  function deal(order: PlatformOrder, instrument: Instrument, pricedAt: number) {
    const price = board.curvePrice(instrument, pricedAt);
    const quantity = unitsAt(order.place, price);
    if (Number(quantity) === 0) desk.cancel(order, 'unfilled_remainder');
    else desk.fill(order, { quantity, price, amount: cashFor(order.place, quantity, price) });
  }

  function publishNavs() {
    const nextByCutOff = new Map<unknown, number>();
    for (const instrument of board.instruments.values()) {
      const next = nextByCutOff.get(instrument.listing.cutOff) ?? nextCutOff(instrument, lookedAt);
      nextByCutOff.set(instrument.listing.cutOff, next);
      if (next <= now()) board.print(instrument, board.curvePrice(instrument, now()), '1', null);
    }
    lookedAt = now();
  }

  return {
    entered(order) {
      const { symbol, navDate } = order.place;
      const instrument = board.instruments.get(symbol);
      if (!instrument) return desk.cancel(order, 'unknown_symbol');
      const pricedAt = navDate
        ? cutOffOn(instrument.listing, navDate)
        : nextCutOff(instrument, order.update.at);
      waiting.set(order, { instrument, pricedAt });
    },
    amended() {},
    ended: (order) => waiting.delete(order),
    endCall() {},
    depth: () => ({ bids: [], offers: [] }),
    step() {
      if (Math.floor(now() / MINUTE_MS) > Math.floor(lookedAt / MINUTE_MS)) publishNavs();
      for (const [order, { instrument, pricedAt }] of waiting) {
        if (pricedAt <= now()) deal(order, instrument, pricedAt);
      }
    },
  };
}
