// The judge. It imports nothing that it judges, and does its own sums in whole satang.
import type { BookedOrder, Books, Pockets } from './books';

interface VenueOrder {
  place: { orderId: string };
  update: {
    status: string;
    quantity: string | null;
    limitPrice: string | null;
  };
  fills: { fillId: string; quantity: string; price: string }[];
}

/** What is known without asking the server. */
export interface Evidence {
  investors: readonly { id: string; baht: number; shares: number }[];
  venueOrders: readonly VenueOrder[];
  replies: readonly { key: string; orderId: string }[];
  overfilled: ReadonlySet<string>;
}

type Trade = { quantity: number; price: number };

const sum = (figures: number[]) => figures.reduce((total, figure) => total + figure, 0);
const satang = (baht: string | null) => Math.round(Number(baht) * 100);
const sharesIn = (trades: Trade[]) => sum(trades.map(({ quantity }) => quantity));
const isLive = ({ status }: BookedOrder) =>
  ['submitted', 'open', 'partially_filled'].includes(status);
const nameOf = (books: Books, order: BookedOrder) => `order ${books.orders.indexOf(order) + 1}`;

/** 0.007% with 7% VAT is 749 in ten million, rounded half up. */
function cashFor(side: string, trades: Trade[]): number {
  const value = sum(trades.map(({ quantity, price }) => quantity * price));
  const fee = Math.floor((value * 749 + 5_000_000) / 10_000_000);
  return side === 'buy' ? value + fee : value - fee;
}

const tradesOf = ({ fills }: VenueOrder) =>
  fills.map((fill) => ({
    id: fill.fillId,
    quantity: Number(fill.quantity),
    price: satang(fill.price),
  }));

function* checkAccount(account: Pockets, books: Books, evidence: Evidence) {
  const { userId, isCash, available, held, owed } = account;
  const name = `the ${isCash ? 'cash' : 'shares'} of investor ${userId.slice(-1)}`;
  const entries = books.entries.find((row) => row.userId === userId && row.isCash === isCash);
  if (entries?.all !== 0) yield `the entries of ${name} do not sum to zero`;
  if (entries?.available !== available || entries.held !== held || entries.owed !== owed) {
    yield `${name} differ from their entries`;
  }
  if (available < 0 || held < 0 || owed < 0) yield `${name} are negative`;

  const orders = books.orders.filter((order) => order.userId === userId);
  const holders = orders.filter(({ side }) => (side === 'buy') === isCash);
  if (held !== sum(holders.map((order) => order.held)))
    yield `${name} on hold differ from the orders' holds`;

  const opening = evidence.investors.find(({ id }) => id === userId) ?? { baht: 0, shares: 0 };
  const moved = orders.map(
    ({ side, fills }) =>
      (isCash ? -cashFor(side, fills) : sharesIn(fills)) * (side === 'buy' ? 1 : -1),
  );
  const expected = (isCash ? opening.baht * 100 : opening.shares) + sum(moved);
  if (available + held - owed !== expected)
    yield `${name} come to ${available + held - owed}, but the fills make ${expected}`;
  if (owed > 0 && !orders.some(({ id }) => evidence.overfilled.has(id)))
    yield `${name} are overdrawn`;
}

/** What the order must hold so that nothing the platform has done, or may yet do, leaves a debt. */
function exposureOf(order: BookedOrder, atVenue: VenueOrder): number {
  const { status, quantity, limitPrice } = atVenue.update;
  const trades = tradesOf(atVenue);
  const rest = {
    quantity: status === 'open' ? Number(quantity) - sharesIn(trades) : 0,
    price: satang(limitPrice),
  };
  if (order.side === 'sell') return sharesIn([...trades, rest]) - sharesIn(order.fills);
  const unbooked = trades.filter(({ id }) => !order.fills.some((fill) => fill.id === id));
  return cashFor('buy', [...order.fills, ...unbooked, rest]) - cashFor('buy', order.fills);
}

function* checkOrder(order: BookedOrder, atVenue: VenueOrder | undefined, isOverfilled: boolean) {
  if (!isLive(order) && order.held !== 0) yield `is ${order.status} but still holds ${order.held}`;
  if (order.filled !== sharesIn(order.fills)) yield 'differs from the sum of its fills';
  const trades = atVenue ? tradesOf(atVenue).map((trade) => JSON.stringify(trade)) : [];
  if (order.fills.some((fill) => !trades.includes(JSON.stringify(fill))))
    yield 'has a fill that the platform never made';
  if (atVenue && !isOverfilled && order.held < exposureOf(order, atVenue)) {
    yield `holds ${order.held}, but the platform can take ${exposureOf(order, atVenue)}`;
  }
}

const atVenueOf = ({ venueOrders }: Evidence, order: BookedOrder) =>
  venueOrders.find(({ place }) => place.orderId === order.id);

/** What must be true at every moment. */
export function* checkAlways(books: Books, before: Books, evidence: Evidence): Generator<string> {
  for (const account of books.balances) yield* checkAccount(account, books, evidence);
  for (const order of books.orders) {
    const faults = checkOrder(order, atVenueOf(evidence, order), evidence.overfilled.has(order.id));
    for (const fault of faults) yield `${nameOf(books, order)} ${fault}`;
  }

  const statuses = new Map(books.orders.map(({ id, status }) => [id, status]));
  for (const order of before.orders.filter((earlier) => !isLive(earlier))) {
    if (statuses.get(order.id) !== order.status)
      yield `${nameOf(before, order)} changed after it was ${order.status}`;
  }
  if (evidence.venueOrders.some(({ place }) => !statuses.has(place.orderId)))
    yield 'the platform has an order that we do not';
  const madeBy = new Map<string, string>();
  for (const { key, orderId } of evidence.replies) {
    if (!statuses.has(orderId)) yield `the order of ${key} was confirmed and then lost`;
    if ((madeBy.get(key) ?? orderId) !== orderId) yield `${key} made two orders`;
    madeBy.set(key, orderId);
  }
}

function* compare(order: BookedOrder, atVenue: VenueOrder | undefined, isOverfilled: boolean) {
  if (order.waiting) yield 'still waits for an answer';
  if (order.notices === 0 && (!isLive(order) || order.filled > 0))
    yield 'traded or ended without a notification';
  if (!atVenue) {
    if (isLive(order) && !order.queued) yield `is ${order.status}, but the platform never had it`;
    return;
  }
  if (order.fills.length !== atVenue.fills.length) yield 'lacks a fill that the platform made';
  const { status, quantity, limitPrice } = atVenue.update;
  const expected = status === 'open' && atVenue.fills.length > 0 ? 'partially_filled' : status;
  // A late fill that overtakes a cancel can complete the order here, and a finished one is never reopened.
  const agrees = isOverfilled ? isLive(order) === (status === 'open') : order.status === expected;
  if (!agrees) yield `is ${order.status}, but ${expected} at the platform`;
  if (!isLive(order) || !limitPrice) return;
  if (order.quantity !== Number(quantity) || order.limit !== satang(limitPrice))
    yield 'has other terms than at the platform';
  if (!isOverfilled && order.held !== exposureOf(order, atVenue))
    yield 'holds more than it can cost';
}

/** What must also be true once every fault has ended and the server has caught up. */
export function* checkAtRest(books: Books, evidence: Evidence): Generator<string> {
  for (const order of books.orders) {
    const faults = compare(order, atVenueOf(evidence, order), evidence.overfilled.has(order.id));
    for (const fault of faults) yield `${nameOf(books, order)} ${fault}`;
  }
}
