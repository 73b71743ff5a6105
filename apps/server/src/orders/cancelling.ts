import type { OrderFilter } from '@sft/contract';
import { isLive, payCurrencyOf } from '@sft/domain';
import type { Tx } from '../database';
import { ApiError } from '../http';
import { MAIN_BOOK, type Books } from '../ledger';
import { heldAccountOf } from './accounts';
import { openChanges } from './changes';
import type { OrdersDeps } from './deps';
import { withdrawUnsent } from './outbox';
import { readOwnOrder } from './reads';
import { requestCancel } from './requests';
import type { OrderRow } from './schema';
import { lockOrders, readLiveOrders } from './store';

export type CancelFilter = Pick<OrderFilter, 'side' | 'class' | 'instrumentId' | 'holding'>;

const matches = (
  order: OrderRow,
  { side, class: assetClass, instrumentId, holding }: CancelFilter,
) =>
  (!side || order.side === side) &&
  (!assetClass || order.assetClass === assetClass) &&
  (!instrumentId || order.instrumentId === instrumentId) &&
  (!holding || (order.side === 'buy' && payCurrencyOf(order.currency) === holding));

/** Cancels ask for no PIN, pass no gate and wait behind no new order: getting out always works. */
export function createCancelling(deps: OrdersDeps) {
  const { clock, ledger } = deps;

  async function cancelLive(chosen: OrderRow[], books: Books, tx: Tx): Promise<OrderRow[]> {
    const orders = await lockOrders(
      tx,
      chosen.map(({ id }) => id),
    );
    const withdrawn = await withdrawUnsent(tx, orders);
    const neverLeft = (order: OrderRow) => order.sendAt !== null || withdrawn.has(order.id);
    await books.load(orders.filter(neverLeft).map(heldAccountOf));
    const changes = openChanges(deps, books, tx);
    const results = orders.map((order) =>
      order.cancelRequested
        ? order
        : changes.take(requestCancel(order, neverLeft(order), clock.now())),
    );
    await changes.save();
    return results;
  }

  return {
    cancel: (userId: string, orderId: string) =>
      ledger.transact([userId], async (books, tx) => {
        const order = await readOwnOrder(tx, userId, orderId);
        if (order.status === 'cancelled') return order;
        if (!isLive(order.status)) throw new ApiError(409, 'order_finished');
        if (order.book !== MAIN_BOOK) throw new ApiError(409, 'order_in_plan');
        return (await cancelLive([order], books, tx))[0] ?? order;
      }),

    cancelAll: (userId: string, book: string, filter: CancelFilter) =>
      ledger.transact([userId], async (books, tx) => {
        const live = await readLiveOrders(tx, userId);
        const chosen = live.filter((order) => order.book === book && matches(order, filter));
        return cancelLive(chosen, books, tx);
      }),
  };
}
