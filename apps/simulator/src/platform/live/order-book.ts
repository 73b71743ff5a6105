import { type Decimal, minOf } from '@sft/domain';
import type { Depth } from '../engine';
import { DEPTH_LEVELS } from '../market/ladder';
import type { PlatformOrder } from '../trading/order';

export type Side = 'buy' | 'sell';

export interface Entry {
  side: Side;
  /** Null takes any price, and so ranks ahead of every limit. */
  price: Decimal | null;
  remaining: Decimal;
  /** Null for a simulated trader's. */
  order: PlatformOrder | null;
}

/** Each side is kept best price first, and at one price earliest first. */
export type OrderBook = Record<Side, Entry[]>;

export interface Match {
  buy: Entry;
  sell: Entry;
  price: Decimal;
  quantity: Decimal;
}

export const opposite = (side: Side): Side => (side === 'buy' ? 'sell' : 'buy');

/** Whether the entry would trade at this price. */
export function accepts({ side, price: limit }: Entry, price: Decimal): boolean {
  return limit === null || (side === 'buy' ? limit.gte(price) : limit.lte(price));
}

export function rest(book: OrderBook, entry: Entry): void {
  const queue = book[entry.side];
  const ahead = queue.findLastIndex((other) =>
    entry.price ? accepts(other, entry.price) : other.price === null,
  );
  queue.splice(ahead + 1, 0, entry);
}

export function withdraw(book: OrderBook, entry: Entry): void {
  const index = book[entry.side].indexOf(entry);
  if (index >= 0) book[entry.side].splice(index, 1);
}

function trade(book: OrderBook, buy: Entry, sell: Entry, price: Decimal): Match {
  const quantity = minOf(buy.remaining, sell.remaining);
  for (const entry of [buy, sell]) {
    entry.remaining = entry.remaining.minus(quantity);
    if (entry.remaining.eq('0') && book[entry.side][0] === entry) book[entry.side].shift();
  }
  return { buy, sell, price, quantity };
}

/** Trades an arriving entry against the book, each time at the resting price. It does not rest it. */
export function sweep(book: OrderBook, taker: Entry): Match[] {
  const queue = book[opposite(taker.side)];
  const matches: Match[] = [];
  for (let maker = queue[0]; maker?.price && taker.remaining.gt('0'); maker = queue[0]) {
    if (!accepts(taker, maker.price)) break;
    const [buy, sell] = taker.side === 'buy' ? [taker, maker] : [maker, taker];
    matches.push(trade(book, buy, sell, maker.price));
  }
  return matches;
}

/** Trades everything that accepts one price, as an auction does. */
export function crossAt(book: OrderBook, price: Decimal): Match[] {
  const matches: Match[] = [];
  for (;;) {
    const [buy] = book.buy;
    const [sell] = book.sell;
    if (!buy || !sell || !accepts(buy, price) || !accepts(sell, price)) return matches;
    matches.push(trade(book, buy, sell, price));
  }
}

function levels(queue: Entry[]): Depth['bids'] {
  const found: { price: Decimal; quantity: Decimal }[] = [];
  for (const { price, remaining } of queue) {
    const last = found.at(-1);
    if (price === null) continue;
    if (last?.price.eq(price)) last.quantity = last.quantity.plus(remaining);
    else if (found.length === DEPTH_LEVELS) break;
    else found.push({ price, quantity: remaining });
  }
  return found.map(({ price, quantity }) => ({ price: String(price), quantity: String(quantity) }));
}

export function depthOf(book: OrderBook): Depth {
  return { bids: levels(book.buy), offers: levels(book.sell) };
}
