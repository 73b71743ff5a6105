import { ceilToTick, dec, type Decimal, maxOf, minOf } from '@sft/domain';
import type { EngineParts } from '../engine';
import { type Instrument, onGrid, quantityWorth } from '../market/instrument';
import { type Ladder, ladderAt } from '../market/ladder';
import { accepts, type Entry, opposite, type OrderBook, type Side, withdraw } from './order-book';

const SIDES = ['buy', 'sell'] as const;
// Chances in each beat.
const TAKER_CHANCE = 0.2;
const REQUOTE_CHANCE = 0.3;
const CUSTOMER_CHANCE = 0.2;
/** A customer's order within this many levels of the best price draws a counterparty. */
const REACH_LEVELS = 2;
/** So does one within this share of a day's move, which is further where levels are close. */
const REACH_OF_DAILY_MOVE = 0.15;

/** One instrument's book, while someone is looking at it or has an order in it. */
export interface Pit {
  instrument: Instrument;
  book: OrderBook;
  fairPrice: Decimal | null;
  ladder: Ladder;
  watchedAt: number;
}

/** The simulated crowd. It only proposes entries; the exchange matches them like anyone's. */
export function createTraders({ board, random, now }: EngineParts) {
  const randomSide = (): Side => (random() < 0.5 ? 'buy' : 'sell');
  const size = (instrument: Instrument, scale: number) =>
    quantityWorth(instrument, board.kind.orderValue * scale * (0.1 + 3 * random() ** 2));

  function fairPrice(instrument: Instrument): Decimal {
    const { ticks, closesAt } = board.today();
    return onGrid(ticks, instrument.curve(Math.min(now(), closesAt)), instrument.band);
  }

  /** Makers leave prices that fair value has moved away from, and stand on every empty level. */
  function makers(pit: Pit): Entry[] {
    const { instrument, book } = pit;
    const fair = fairPrice(instrument);
    if (!pit.fairPrice?.eq(fair)) pit.ladder = ladderAt(board.today().ticks, fair, instrument.band);
    pit.fairPrice = fair;

    return SIDES.flatMap((side) => {
      const empty = new Map(pit.ladder[side].map((price) => [String(price), price]));
      const standing = book[side].filter((entry) => !entry.order);
      const restless =
        random() < REQUOTE_CHANCE && standing[Math.floor(random() * standing.length)];
      for (const entry of standing) {
        if (entry === restless || !empty.delete(String(entry.price))) withdraw(book, entry);
      }
      return [...empty.values()].map((price) => ({
        side,
        price,
        remaining: size(instrument, 1),
        order: null,
      }));
    });
  }

  function isInReach(entry: Entry, ladder: Ladder): boolean {
    const levels = ladder[entry.side].slice(0, REACH_LEVELS);
    const away = board.kind.volatility * REACH_OF_DAILY_MOVE * (entry.side === 'buy' ? -1 : 1);
    const [best] = levels;
    return !best || [...levels, best.times(1 + away)].some((price) => accepts(entry, price));
  }

  /** Clears the queue ahead of the best customer order in reach, and takes a part of that order. */
  function counterparty({ instrument, book, ladder }: Pit, side: Side): Entry[] {
    const index = book[side].findIndex((entry) => entry.order);
    const target = book[side][index];
    if (!target?.order || !isInReach(target, ladder) || random() > CUSTOMER_CHANCE) return [];

    const share = dec(target.order.update.quantity ?? '0').times((0.3 + 0.3 * random()).toFixed(2));
    const part = ceilToTick([{ from: '0', tick: instrument.quantityStep }], share);
    const ahead = book[side]
      .slice(0, index)
      .reduce((sum, entry) => sum.plus(entry.remaining), dec('0'));
    const remaining = ahead.plus(minOf(maxOf(part, instrument.quantityStep), target.remaining));
    return [{ side: opposite(side), price: target.price, remaining, order: null }];
  }

  /** Entries that take what they can at once, and never rest. */
  function takers(pit: Pit): Entry[] {
    const drawn = SIDES.flatMap((side) => counterparty(pit, side));
    if (drawn.length > 0 || random() > TAKER_CHANCE) return drawn;
    const side = randomSide();
    const price = pit.ladder[opposite(side)][0];
    return price ? [{ side, price, remaining: size(pit.instrument, 0.1), order: null }] : [];
  }

  /** The crowd's ATO or ATC orders. */
  function auctionOrders({ instrument }: Pit): Entry[] {
    return SIDES.map((side) => ({
      side,
      price: null,
      remaining: size(instrument, 1),
      order: null,
    }));
  }

  /** A trade in an instrument that needs no book: at the bid or the offer that one would have. */
  function idleTrade(instrument: Instrument) {
    const side = randomSide();
    const ladder = ladderAt(board.today().ticks, fairPrice(instrument), instrument.band, 1);
    const price = ladder[opposite(side)][0] ?? instrument.price;
    return { side, price: String(price), quantity: String(size(instrument, 0.1)) };
  }

  return { makers, takers, auctionOrders, idleTrade };
}
