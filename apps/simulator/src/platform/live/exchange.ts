import { dec, MINUTE_MS } from '@sft/domain';
import { type Engine, type EngineParts, STEP_MS } from '../engine';
import { type Instrument, isHalted } from '../market/instrument';
import { isCallPhase } from '../market/market-day';
import { type PlatformOrder, unfilled } from '../trading/order';
import { auctionPrice } from './auction';
import { crossAt, depthOf, type Entry, type Match, rest, sweep, withdraw } from './order-book';
import { createTraders, type Pit } from './traders';

const UNWATCHED_PIT_MS = 30_000;

/**
 * A price-time exchange. Only instruments that someone watches or has an order in keep a book;
 * the rest just print trades along their curves, which is what lets a whole market idle cheaply.
 */
export function createExchange(parts: EngineParts): Engine {
  const { board, desk, random, now } = parts;
  const traders = createTraders(parts);
  const listed = [...board.instruments.values()];
  const pits = new Map<Instrument, Pit>();
  const resting = new Map<PlatformOrder, { pit: Pit; entry: Entry }>();

  const isTrading = (instrument: Instrument) =>
    board.today().phase === 'open' && !isHalted(instrument);

  function settle(matches: Match[]) {
    for (const { buy, sell, price, quantity } of matches) {
      const terms = { price: String(price), quantity: String(quantity) };
      for (const { order } of [buy, sell]) if (order) desk.fill(order, terms);
    }
  }

  function take({ instrument, book }: Pit, entry: Entry) {
    if (!isTrading(instrument)) return;
    const matches = sweep(book, entry);
    for (const { price, quantity } of matches) {
      board.print(instrument, String(price), String(quantity), entry.side);
    }
    settle(matches);
  }

  function quote(pit: Pit) {
    for (const entry of traders.makers(pit)) {
      take(pit, entry);
      if (entry.remaining.gt('0')) rest(pit.book, entry);
    }
  }

  function pitOf(instrument: Instrument): Pit {
    const known = pits.get(instrument);
    if (known) return known;
    const pit: Pit = {
      instrument,
      book: { buy: [], sell: [] },
      fairPrice: null,
      ladder: { buy: [], sell: [] },
      watchedAt: now(),
    };
    pits.set(instrument, pit);
    quote(pit);
    return pit;
  }

  function entered(order: PlatformOrder) {
    const { symbol, side, orderType } = order.place;
    const instrument = board.instruments.get(symbol);
    if (!instrument) return desk.cancel(order, 'unknown_symbol');
    const pit = pitOf(instrument);
    const { limitPrice } = order.update;
    const waitsForAuction = orderType !== 'market' && isCallPhase(board.today().phase);
    const isUnpriced = limitPrice === null || orderType === 'ato' || orderType === 'atc';
    const entry = {
      side,
      order,
      price: isUnpriced ? null : dec(limitPrice),
      remaining: unfilled(order),
    };

    take(pit, entry);
    if (entry.remaining.eq('0')) return;
    if (orderType !== 'limit' && !waitsForAuction) return desk.cancel(order, 'unfilled_remainder');
    rest(pit.book, entry);
    resting.set(order, { pit, entry });
  }

  function ended(order: PlatformOrder) {
    const place = resting.get(order);
    if (place) withdraw(place.pit.book, place.entry);
    resting.delete(order);
  }

  function holdAuction(pit: Pit) {
    const { instrument, book } = pit;
    if (!isHalted(instrument)) {
      quote(pit);
      for (const entry of traders.auctionOrders(pit)) rest(book, entry);
      const price = auctionPrice(book, board.today().ticks, dec(instrument.price));
      const matches = price ? crossAt(book, price) : [];
      const volume = matches.reduce((sum, { quantity }) => sum.plus(quantity), dec('0'));
      if (price) board.print(instrument, String(price), String(volume), null);
      settle(matches);
    }
    for (const entry of [...book.buy, ...book.sell].filter(({ price }) => price === null)) {
      withdraw(book, entry);
      if (entry.order) desk.cancel(entry.order, 'unfilled_remainder');
    }
  }

  function printIdleTrade(instrument: Instrument, inAuction: boolean) {
    if (pits.has(instrument) || isHalted(instrument)) return;
    const { price, quantity, side } = traders.idleTrade(instrument);
    board.print(instrument, price, quantity, inAuction ? null : side);
  }

  function stepPit(pit: Pit, watched: ReadonlySet<string>) {
    const { instrument, book } = pit;
    const hasCustomers =
      book.buy.some(({ order }) => order) || book.sell.some(({ order }) => order);
    if (hasCustomers || watched.has(instrument.listing.symbol)) pit.watchedAt = now();
    if (now() - pit.watchedAt > UNWATCHED_PIT_MS) pits.delete(instrument);
    else if (isTrading(instrument)) {
      quote(pit);
      for (const entry of traders.takers(pit)) take(pit, entry);
    }
  }

  return {
    entered,
    ended,

    amended(order, keepsPlace) {
      const place = resting.get(order);
      if (place && keepsPlace) place.entry.remaining = unfilled(order);
      else {
        ended(order);
        entered(order);
      }
    },

    depth(instrument) {
      const pit = pitOf(instrument);
      pit.watchedAt = now();
      return depthOf(pit.book);
    },

    endCall() {
      for (const pit of pits.values()) holdAuction(pit);
      for (const instrument of listed) printIdleTrade(instrument, true);
    },

    step(watched) {
      for (const pit of pits.values()) stepPit(pit, watched);
      if (board.today().phase !== 'open') return;
      const due = (listed.length * board.kind.idleTradesPerMinute * STEP_MS) / MINUTE_MS;
      for (let left = Math.floor(due + random()); left > 0; left--) {
        // The catalog lists the best-known names first, and they trade the most.
        const instrument = listed[Math.floor(listed.length * random() ** 3)];
        if (instrument) printIdleTrade(instrument, false);
      }
    },
  };
}
