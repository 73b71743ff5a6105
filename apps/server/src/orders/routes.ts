import { routes, type Language, type Order } from '@sft/contract';
import type { Api } from '../http';
import { MAIN_BOOK } from '../ledger';
import { amend } from './amending';
import type { createCancelling } from './cancelling';
import type { OrdersDeps } from './deps';
import type { Intake } from './intake';
import { listOrders, readOwnOrder, readTimeline } from './reads';
import type { OrderRow } from './schema';

interface Parts {
  intake: Intake;
  cancelling: ReturnType<typeof createCancelling>;
  show(order: OrderRow, language: Language): Order;
}

export function serveOrders(api: Api, deps: OrdersDeps, { intake, cancelling, show }: Parts) {
  const { database } = deps;

  api.serve(routes.placeOrder, async ({ userId, key, body, language }) =>
    show(await intake.place(userId, key, body), language),
  );
  api.serve(routes.listOrders, async ({ userId, query, language }) => {
    const { rows, nextCursor } = await listOrders(database, userId, query);
    return { items: rows.map((row) => show(row, language)), nextCursor };
  });
  api.serve(routes.getOrder, async ({ userId, params, language }) =>
    show(await readOwnOrder(database, userId, params.id), language),
  );
  api.serve(routes.getOrderTimeline, async ({ userId, params }) => ({
    items: await readTimeline(database, userId, params.id),
  }));
  api.serve(routes.cancelOrder, async ({ userId, params, language }) =>
    show(await cancelling.cancel(userId, params.id), language),
  );
  api.serve(routes.cancelAllOrders, async ({ userId, body, language }) => {
    const cancelled = await cancelling.cancelAll(userId, MAIN_BOOK, body);
    return { items: cancelled.map((row) => show(row, language)) };
  });
  api.serve(routes.amendOrder, async ({ userId, params, body, language }) =>
    show(await amend(deps, userId, params.id, body), language),
  );
}
