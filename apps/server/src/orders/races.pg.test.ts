import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { openBackend, type Backend } from '../backend';
import { claimCommands } from './outbox';

let standin: Standin;
/** A second node on the same database, so that only the database's locks keep orders apart. */
let other: Backend;

beforeAll(async () => {
  standin = await startStandin();
  const { database, clock, log, settings } = standin.backend;
  other = await openBackend({ database, clock, log, settings });
  await other.start();
});
afterAll(async () => {
  await other.stop();
  await standin.close();
});
afterEach(async () => expect(await standin.sandbox.getAudit()).toEqual({ violations: [] }));

async function sendThroughBoth(trader: Awaited<ReturnType<typeof newTrader>>, keys: string[]) {
  const { userId, confirmation } = trader;
  const terms = { side: 'buy', type: 'limit', quantity: '100', limitPrice: '20' } as const;
  const body = { ...terms, instrumentId: standin.idOf('PTT'), confirmation };
  const results = await Promise.allSettled(
    keys.map((key, index) =>
      index % 2 ? other.orders.place(userId, key, body) : trader.send({}, key),
    ),
  );
  await standin.settle();
  return results;
}

test('200 simultaneous buys against cash for ten leave exactly ten orders', async () => {
  const trader = await newTrader(standin, { cashThb: '20001.50' });
  const results = await sendThroughBoth(
    trader,
    Array.from({ length: 200 }, (_, index) => `key-${index}`),
  );
  const refusals = results.flatMap((result) => ('reason' in result ? result.reason.code : []));
  expect(refusals).toEqual(Array(190).fill('insufficient_cash'));
  expect((await trader.api.listOrders()).items).toHaveLength(10);
  expect(await trader.cash()).toMatchObject({ available: '0.00', onHold: '20001.50' });
});

test('one key sent to two nodes at once makes one order', async () => {
  const trader = await newTrader(standin);
  const results = await sendThroughBoth(trader, Array(40).fill('K'));
  const { items } = await trader.api.listOrders();
  expect(results).toMatchObject(Array(40).fill({ value: { id: items[0]?.id } }));
  expect(items).toHaveLength(1);
});

test('a node whose lease has moved on can claim nothing', async () => {
  const { database, orders } = standin.backend;
  const epochNow = async () =>
    (
      await database.query<{ epoch: number }>(
        `select epoch from venue_leases where asset_class = 'th_stock'`,
      )
    )[0]!.epoch;
  const trader = await newTrader(standin);
  const oldEpoch = await epochNow();
  await orders.stop();
  await other.orders.runDue();
  await other.orders.stop();
  const order = await trader.send();

  expect(await epochNow()).toBeGreaterThan(oldEpoch);
  expect(await claimCommands(database, 'th_stock', oldEpoch)).toEqual([]);
  await orders.runDue();
  expect(await trader.latest(order)).toMatchObject({ status: 'open' });
});
