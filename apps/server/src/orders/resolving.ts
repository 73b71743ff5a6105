import { dec, fundUnitsFor, isLive, type Decimal } from '@sft/domain';
import type { Tx } from '../database';
import { ApiError } from '../http';
import { accountsOf } from './accounts';
import { openChanges } from './changes';
import type { OrdersDeps } from './deps';
import { applyNews } from './news';
import { withdrawUnsent } from './outbox';
import { REASONS } from './reasons';
import { close } from './requests';
import type { OrderRow } from './schema';
import { cancelAtVenue } from './step';
import { keyOfFill, lockOrders, readBookedFills, readOrders } from './store';

/** What the operator has learnt from the venue by other means. */
export interface Resolution {
  orderId: string;
  /** Under the venue's own ids, so that none is booked again if the venue reports it after all. */
  fills: { fillId: string; quantity: Decimal; price: Decimal }[];
}

/** Books the fills and ends the order. `record` runs last in the same transaction. */
export async function resolve(
  deps: OrdersDeps,
  { orderId, fills }: Resolution,
  record: (tx: Tx) => Promise<void>,
): Promise<OrderRow> {
  const [found] = await readOrders(deps.database, [orderId]);
  if (!found) throw new ApiError(404, 'not_found');

  return deps.ledger.transact([found.userId], async (books, tx) => {
    let [order = found] = await lockOrders(tx, [orderId]);
    if (!isLive(order.status)) throw new ApiError(409, 'order_finished');
    const now = deps.clock.now();
    await withdrawUnsent(tx, [order]);
    await books.load(accountsOf(order));
    const changes = openChanges(deps, books, tx);

    const news = fills.map(({ fillId, quantity, price }) => ({
      type: 'fill' as const,
      orderId,
      fillId,
      quantity: quantity.toFixed(),
      price: price.toFixed(),
      // The whole amount moved only if these are the units that it comes to.
      amount:
        order.amount && fundUnitsFor(order.amount, price).eq(quantity) ? order.amount : undefined,
      at: now.getTime(),
    }));
    const booked = await readBookedFills(tx, news);
    for (const fill of news.filter((each) => !booked.has(keyOfFill(each)))) {
      const step = applyNews(order, fill, now);
      if (step) order = changes.take(step);
    }
    if (order.quantity && dec(order.filledQty).gt(order.quantity)) {
      throw new ApiError(422, 'fills_exceed_order');
    }
    if (isLive(order.status)) {
      const step = close(order, 'cancel', REASONS.operator, now);
      // Its hold is gone, so it must not go on trading if the venue has it after all.
      order = changes.take(order.sendBy ? cancelAtVenue(step) : step);
    }
    await changes.save();
    await record(tx);
    return order;
  });
}
