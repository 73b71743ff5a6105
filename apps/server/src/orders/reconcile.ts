import { MAX_ORDERS_PER_STATUS_REQUEST, type PlatformMessage } from '@sft/contract/protocols';
import { dec, isLive, type AssetClass } from '@sft/domain';
import type { Logger } from 'pino';
import { NIL } from 'uuid';
import type { Database } from '../database';
import type { VenueLink } from '../venues';
import type { News } from './news';
import type { OrderRow } from './schema';
import { keyOfFill, ORDER_COLUMNS, readBookedFills, readOrders } from './store';

/** Whether the order waits on its venue: for an answer, or for fills that an answer counted. */
export const isUnanswered = (order: OrderRow) =>
  order.status === 'submitted' || order.cancelRequested || !!order.amend || !!order.report;

const AT_VENUE = `
  select ${ORDER_COLUMNS} from orders
  where closed_at is null and send_at is null and asset_class = $1 and (user_id, id) > ($2, $3)
  order by user_id, id limit ${MAX_ORDERS_PER_STATUS_REQUEST}`;

const RECALLED = `
  select id from orders
  where cancel_requested and closed_at is not null and asset_class = $1 order by id`;

interface Reconciling {
  database: Database;
  log: Pick<Logger, 'error'>;
  assetClass: AssetClass;
  link: VenueLink;
  /** Resolves once the news is booked. */
  learn(orderId: string, news: News[]): Promise<OrderRow | undefined>;
}

const agrees = (order: OrderRow, report: PlatformMessage<'order_update'>) =>
  !isUnanswered(order) &&
  order.revision === report.revision &&
  dec(order.filledQty).eq(report.filledQuantity);

/** Asks the venue what it knows. Each function rejects unless all that it learnt has been booked. */
export function createReconciler({ database, log, assetClass, link, learn }: Reconciling) {
  async function check(orders: OrderRow[]) {
    if (orders.length === 0) return;
    const answer = await link.request('order_status', { orderIds: orders.map(({ id }) => id) });
    const known = new Map(answer.orders.map((status) => [status.update.orderId, status]));
    const unknown = new Set(answer.unknown);

    async function settle(order: OrderRow) {
      const status = known.get(order.id);
      const checked: News = {
        type: 'checked',
        orderId: order.id,
        known: !!status,
        amendId: status?.update.amendId,
        at: answer.at,
      };
      if (unknown.has(order.id) && isLive(order.status) && order.status !== 'submitted') {
        log.error({ orderId: order.id }, 'the venue has lost an order that it had accepted');
      }
      if (!status) return unknown.has(order.id) ? learn(order.id, [checked]) : undefined;
      if (agrees(order, status.update)) return;
      const own = status.fills.filter((fill) => fill.orderId === order.id);
      const after = await learn(order.id, [...own, status.update, checked]);
      // The cancel was lost, or its answer was. Unlike an order, it is safe to send again.
      if (after?.cancelRequested) link.send({ type: 'cancel', orderId: order.id });
    }
    await Promise.all(orders.map(settle));
  }

  /** A finished order is never asked about, so this is how a late fill on one comes to light. */
  async function sweepFills() {
    const [lease] = await database.query<{ until: Date }>(
      'select fills_booked_until as until from venue_leases where asset_class = $1',
      [assetClass],
    );
    const since = lease?.until.getTime() ?? 0;
    let answer: PlatformMessage<'fills_result'> | undefined;
    do {
      answer = await link.request('fills', { since, page: answer?.nextPage ?? undefined });
      const booked = await readBookedFills(database, answer.fills);
      const missed = answer.fills.filter((fill) => !booked.has(keyOfFill(fill)));
      await Promise.all(missed.map((fill) => learn(fill.orderId, [fill])));
    } while (answer.nextPage);
    await database.query('update venue_leases set fills_booked_until = $2 where asset_class = $1', [
      assetClass,
      new Date(answer.at),
    ]);
  }

  async function some(orderIds: string[]) {
    for (let from = 0; from < orderIds.length; from += MAX_ORDERS_PER_STATUS_REQUEST) {
      const ids = orderIds.slice(from, from + MAX_ORDERS_PER_STATUS_REQUEST);
      await check((await readOrders(database, ids)).filter(isUnanswered));
    }
  }

  return {
    some,
    async all() {
      let page: OrderRow[] = [];
      do {
        const last = page.at(-1);
        const after = [last?.userId ?? NIL, last?.id ?? NIL];
        page = await database.query<OrderRow>(AT_VENUE, [assetClass, ...after]);
        await check(page);
      } while (page.length === MAX_ORDERS_PER_STATUS_REQUEST);
      const recalled = await database.query<{ id: string }>(RECALLED, [assetClass]);
      await some(recalled.map(({ id }) => id));
      await sweepFills();
    },
  };
}
