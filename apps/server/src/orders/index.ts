import type { AmendOrderBody, Language } from '@sft/contract';
import type { Refusal } from '@sft/domain';
import type { Session, Tx } from '../database';
import type { Feature } from '../foundation';
import type { Books } from '../ledger';
import { heldAccountOf } from './accounts';
import { admit, outlineOf, type Application } from './admission';
import { amend } from './amending';
import { openChanges } from './changes';
import { createCancelling } from './cancelling';
import type { OrdersDeps } from './deps';
import { createGateways } from './gateways';
import { createIntake } from './intake';
import { present } from './present';
import { createQueue } from './queue';
import { readOwnOrder } from './reads';
import { resolve, type Resolution } from './resolving';
import { serveOrders } from './routes';
import type { OrderRow } from './schema';
import { readLiveOrders, readOrders } from './store';

export { orderChanged } from './changes';
export { fills, orders, type FillRow, type OrderRow } from './schema';

export type Orders = ReturnType<typeof createOrders>;

export function createOrders(deps: OrdersDeps) {
  const { database, catalog, keys } = deps;
  const gateways = createGateways(deps);
  const intake = createIntake(deps, gateways.isUnreachable);
  const cancelling = createCancelling(deps);
  const queue = createQueue(deps, gateways.leased);
  const show = (order: OrderRow, language: Language) =>
    present(order, catalog.require(order.instrumentId), language);

  keys.present('order', async (userId, id, language) =>
    show(await readOwnOrder(database, userId, id), language),
  );

  const feature = {
    routes: (api) => serveOrders(api, deps, { intake, cancelling, show }),
    readings: [
      { name: 'orders_in_intake', help: 'Orders waiting to be written', read: intake.size },
      {
        name: 'orders_unanswered',
        help: 'Orders that wait on a venue',
        read: gateways.unansweredCount,
      },
      {
        name: 'venue_leases',
        help: 'Venues that this node sends to',
        read: () => gateways.leased().length,
      },
    ],
    start: gateways.runDue,
    async runDue() {
      await gateways.runDue();
      queue.wake();
    },
    async idle() {
      await intake.idle();
      await queue.idle();
      await gateways.idle();
    },
    async stop() {
      await intake.idle();
      await queue.idle();
      await gateways.stop();
    },
  } satisfies Feature;

  return {
    ...feature,
    place: intake.place,
    amend: (userId: string, orderId: string, body: AmendOrderBody) =>
      amend(deps, userId, orderId, body),
    cancel: cancelling.cancel,
    cancelAll: cancelling.cancelAll,
    resolve: (resolution: Resolution, record: (tx: Tx) => Promise<void>) =>
      resolve(deps, resolution, record),
    countLive: async (session: Session, userId: string) =>
      (await readLiveOrders(session, userId)).length,

    /** Places an order in a plan's book, inside the caller's transaction. The caller checks the investor. */
    async placeInBook(books: Books, tx: Tx, application: Application): Promise<OrderRow | Refusal> {
      await books.load([heldAccountOf(outlineOf(application))]);
      const step = admit(deps, books, application);
      if ('code' in step) return step;
      const changes = openChanges(deps, books, tx);
      const order = changes.take(step);
      await changes.save();
      return order;
    },
    read: async (ids: Iterable<string>, languageOf: (userId: string) => Language) =>
      (await readOrders(database, ids)).map((order) => show(order, languageOf(order.userId))),
  };
}
