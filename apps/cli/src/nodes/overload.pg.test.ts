import { randomUUID } from 'node:crypto';
import { DEFAULT_LIMITS } from '@sft/server';
import { expect, onTestFinished, test } from 'vitest';
import { sendOrders, startCluster } from '../testing';

const CAPACITY = DEFAULT_LIMITS.requestsInFlight;

test(
  'at three times its capacity a node sheds with 503, takes cancels and keeps clean books',
  { timeout: 400_000 },
  async () => {
    const cluster = await startCluster();
    onTestFinished(cluster.close);
    const { database, ledger, audit } = cluster.backend;
    const customers = await Promise.all(Array.from({ length: 300 }, () => cluster.newCustomer()));
    const leaver = await cluster.newCustomer();
    const node = await cluster.startNode();
    const api = node.clientFor(leaver.token);
    const terms = {
      side: 'buy',
      type: 'limit',
      quantity: '100',
      limitPrice: '20',
      confirmation: leaver.confirmation,
    };
    const { id } = await api.placeOrder({
      key: randomUUID(),
      body: { ...terms, instrumentId: cluster.pttId },
    });
    await expect.poll(() => api.getOrder({ params: { id } })).toMatchObject({ status: 'open' });

    // Holding the customers' locks for a moment fills the node however fast this machine is.
    const load = {
      baseUrl: node.baseUrl,
      instrumentId: cluster.pttId,
      customers,
      clients: 3 * CAPACITY,
      seconds: 15,
    };
    let flood;
    await ledger.transact(
      customers.slice(0, 20).map(({ userId }) => userId),
      async () => {
        flood = sendOrders(load);
        await expect
          .poll(() => node.printed.stdout.includes('"status":503'), { timeout: 25_000 })
          .toBe(true);
      },
    );
    expect(await api.cancelOrder({ params: { id } })).toMatchObject({ id });

    const { statusCodeStats } = await flood;
    expect(Object.keys(statusCodeStats).sort()).toEqual(['200', '503']);
    const count = async (where) =>
      (await database.query(`select count(*) from orders where ${where}`))[0].count;
    await expect.poll(() => count(`status = 'submitted'`), { timeout: 120_000 }).toBe(0);
    expect(await count('true')).toBeGreaterThan(statusCodeStats['200'].count);
    expect(await api.getOrder({ params: { id } })).toMatchObject({ status: 'cancelled' });
    expect(await audit.run()).toEqual([]);
  },
);
