import { idSchema } from '@sft/contract';
import type { AssetClass } from '@sft/domain';
import type { Tx } from '../database';
import type { Books } from '../ledger';
import { accountsOf } from './accounts';
import { acknowledge, isPlainAcknowledgement } from './acknowledge';
import { openChanges, orderChanged } from './changes';
import type { OrdersDeps } from './deps';
import { applyNews, type News } from './news';
import type { OrderRow } from './schema';
import type { Step } from './step';
import { keyOfFill, readBookedFills, lockOrders } from './store';

/** News of one order, which takes effect in this order and all together. */
export interface Bulletin {
  orderId: string;
  news: News[];
  /** Saves a look-up when the sender knows it. */
  userId?: string;
}

const OWNERS = `select id, user_id as "userId" from orders where id = any($1::uuid[])`;

const fillsIn = (bulletins: Bulletin[]) =>
  bulletins.flatMap(({ news }) => news.filter((item) => item.type === 'fill'));

async function applyBulletins(
  deps: OrdersDeps,
  assetClass: AssetClass,
  bulletins: Bulletin[],
  books: Books,
  tx: Tx,
): Promise<Map<string, OrderRow>> {
  const rows = await lockOrders(tx, new Set(bulletins.map(({ orderId }) => orderId)));
  // A venue has no say over the orders of another.
  const orders = new Map(
    rows.filter((row) => row.assetClass === assetClass).map((row) => [row.id, row]),
  );
  const booked = await readBookedFills(tx, fillsIn(bulletins));
  const now = deps.clock.now();

  const steps: Step[] = [];
  for (const item of bulletins.flatMap(({ news }) => news)) {
    const order = orders.get(item.orderId);
    if (!order || (item.type === 'fill' && booked.has(keyOfFill(item)))) continue;
    if (item.type === 'fill') booked.add(keyOfFill(item));
    const step = applyNews(order, item, now);
    if (!step) continue;
    steps.push(step);
    orders.set(order.id, step.order);
  }

  // Most news is an acknowledgement, which moves no money and so reads no balance.
  await books.load(
    steps.flatMap(({ order, moves }) => (moves.length > 0 ? accountsOf(order) : [])),
  );
  const changes = openChanges(deps, books, tx);
  steps.forEach(changes.take);
  await changes.save();
  return orders;
}

async function bookUnderLock(
  deps: OrdersDeps,
  assetClass: AssetClass,
  bulletins: Bulletin[],
): Promise<Map<string, OrderRow>> {
  if (bulletins.length === 0) return new Map();
  const unowned = bulletins.filter(
    ({ userId, orderId }) => !userId && idSchema.safeParse(orderId).success,
  );
  const found =
    unowned.length > 0
      ? await deps.database.query<{ id: string; userId: string }>(OWNERS, [
          unowned.map(({ orderId }) => orderId),
        ])
      : [];
  const owners = new Map(found.map(({ id, userId }) => [id, userId]));
  for (const { orderId, userId } of bulletins) if (userId) owners.set(orderId, userId);

  const ours = bulletins.filter(({ orderId }) => owners.has(orderId));
  return deps.ledger.transact(owners.values(), (books, tx) =>
    applyBulletins(deps, assetClass, ours, books, tx),
  );
}

async function bookAcknowledgements(
  { database, clock, events }: OrdersDeps,
  assetClass: AssetClass,
  bulletins: Bulletin[],
): Promise<Set<string>> {
  const reports = bulletins.flatMap(({ news }) => news).filter(isPlainAcknowledgement);
  if (reports.length === 0) return new Set();
  return database.transaction(async (tx) => {
    const accepted = await acknowledge(tx, assetClass, reports, clock.now());
    events.publish(tx, orderChanged, accepted);
    return new Set(accepted.map(({ id }) => id));
  });
}

/** Books a venue's news. Gives each order as it then is, or nothing if it is not ours. */
export async function book(
  deps: OrdersDeps,
  assetClass: AssetClass,
  bulletins: Bulletin[],
): Promise<(OrderRow | 'accepted' | undefined)[]> {
  const accepted = await bookAcknowledgements(deps, assetClass, bulletins);
  const rest = bulletins.filter(
    ({ orderId, news }) => !accepted.has(orderId) || !news.every(isPlainAcknowledgement),
  );
  const orders = await bookUnderLock(deps, assetClass, rest);
  return bulletins.map(
    ({ orderId }) => orders.get(orderId) ?? (accepted.has(orderId) ? 'accepted' : undefined),
  );
}
