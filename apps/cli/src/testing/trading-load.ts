import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiFailure, type Client } from '@sft/client';
import type { PlatformOrder } from '@sft/simulator';
import type { Cluster } from './cluster';

type Customer = Awaited<ReturnType<Cluster['newCustomer']>>;

export const ordersAtPlatform = async ({ askSimulator }: Cluster) =>
  ((await askSimulator('/orders')) as { orders: PlatformOrder[] }).orders;

/**
 * Customers who keep buying 200 shares at 20, and a platform that fills each order 100 at a time.
 * Like the app, a customer sends a key again until it has an answer.
 */
export function keepTrading(
  cluster: Cluster,
  customers: Customer[],
  clientFor: (token: string) => Client,
) {
  const acknowledged = new Set<string>();
  let running = true;

  async function buy({ token, confirmation }: Customer) {
    const order = { instrumentId: cluster.pttId, quantity: '200', limitPrice: '20', confirmation };
    const request = { key: randomUUID(), body: { ...order, side: 'buy', type: 'limit' } } as const;
    for (;;) {
      try {
        const signal = AbortSignal.timeout(3_000);
        return acknowledged.add((await clientFor(token).placeOrder({ ...request, signal })).id);
      } catch (error) {
        if (error instanceof ApiFailure && !error.outcomeUnknown) throw error;
        await sleep(50);
      }
    }
  }

  async function fillOpenOrders() {
    const open = (await ordersAtPlatform(cluster)).filter(({ update }) => update.status === 'open');
    for (const { place } of open) {
      await cluster.askSimulator('', {
        do: 'fill',
        orderId: place.orderId,
        quantity: '100',
        price: '20',
      });
    }
  }

  async function repeat(work: () => Promise<unknown>) {
    while (running) await Promise.all([work(), sleep(60)]);
  }
  const loops = Promise.all([
    repeat(fillOpenOrders),
    ...customers.map((each) => repeat(() => buy(each))),
  ]);

  return {
    acknowledged,
    async stop() {
      running = false;
      await loops;
    },
  };
}

/** Each order's filled quantity in our books and in the platform's, for comparing. */
export async function readBothBooks(cluster: Cluster) {
  const rows = await cluster.backend.database.query<{ id: string; state: string }>(
    `select id, (select coalesce(sum(quantity), 0) from fills where order_id = id) || ' filled, ' ||
       case status when 'partially_filled' then 'open' else status end as state
     from orders where status <> 'rejected'`,
  );
  const theirs = (await ordersAtPlatform(cluster)).filter(
    ({ update }) => update.status !== 'rejected',
  );
  return {
    ours: new Map(rows.map(({ id, state }) => [id, state])),
    theirs: new Map(
      theirs.map(({ place, update }) => [
        place.orderId,
        `${update.filledQuantity} filled, ${update.status}`,
      ]),
    ),
  };
}
