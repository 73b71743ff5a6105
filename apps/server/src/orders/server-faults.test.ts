import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newTrader, openTestDatabase, startStandin, type Standin } from '@sft/cli/testing';
import type { PLATFORM_MODES } from '@sft/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import type { Database } from '../database';

const simulatorDir = mkdtempSync(join(tmpdir(), 'orders-'));
let database: Database;
let standin: Standin;
let databaseIsDown = false;

function failingWhenDown(real: Database): Database {
  const down = () => Promise.reject(Object.assign(new Error('down'), { code: 'ECONNREFUSED' }));
  return { ...real, transaction: (work) => (databaseIsDown ? down() : real.transaction(work)) };
}

const platform = () => standin.simulator.platform;
const setMode = (mode: (typeof PLATFORM_MODES)[number]) =>
  standin.sandbox.setPlatformMode({ body: { mode } });
const atPlatform = (userId: string) =>
  platform()
    .orders()
    .filter(({ place }) => place.account === userId);

/** A new server with the same address, database and platform, and nothing of the old one's memory. */
async function restart() {
  await standin.close();
  const port = Number(new URL(standin.url).port);
  Object.assign(standin, await startStandin({ ...standin.options, port }));
}

beforeAll(async () => {
  database = await openTestDatabase();
  standin = await startStandin({ database: failingWhenDown(database), simulatorDir });
});
afterEach(async () => {
  await setMode('normal');
  const { violations } = await standin.sandbox.getAudit();
  expect(violations).toEqual([]);
});
afterAll(async () => {
  await standin.close();
  await database.close();
  rmSync(simulatorDir, { recursive: true });
});

test('the lost cancel of an order that an operator ended is sent again after a restart', async () => {
  const trader = await newTrader(standin);
  const order = await trader.place();
  await setMode('lose_order');
  await trader.resolve(order);
  await trader.latest(order);
  expect(await database.query('select from outbox')).toEqual([]);
  expect(atPlatform(trader.userId)).toMatchObject([{ update: { status: 'open' } }]);
  await restart();
  await expect
    .poll(() => atPlatform(trader.userId))
    .toMatchObject([{ update: { status: 'cancelled' } }]);
});

describe('the same request twice', () => {
  test('a double tap makes one order and one hold', async () => {
    const trader = await newTrader(standin);
    const replies = await Promise.all(Array.from({ length: 10 }, () => trader.send({}, 'K')));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await trader.cash()).toMatchObject({ onHold: '2000.15' });
  });

  test('a retry after a restart finds its order, and the key fits no other', async () => {
    const trader = await newTrader(standin);
    const { id } = await trader.send({}, 'K');
    await restart();
    expect(await trader.send({}, 'K')).toMatchObject({ id, status: 'open' });
    await expect(trader.send({ quantity: '200' }, 'K')).rejects.toMatchObject({ status: 409 });
    expect(await trader.api.settleKey({ params: { key: 'K' } })).toMatchObject({
      kind: 'order',
      id,
    });
    expect(atPlatform(trader.userId)).toHaveLength(1);
  });

  test('a request that arrives after its key was settled makes nothing', async () => {
    const trader = await newTrader(standin);
    expect(await trader.api.settleKey({ params: { key: 'K' } })).toEqual({ voided: true });
    await expect(trader.send({}, 'K')).rejects.toMatchObject({ status: 409, code: 'key_voided' });
  });
});

describe('two orders for the same money', () => {
  const outcomes = async (attempts: Promise<unknown>[]) =>
    (await Promise.allSettled(attempts))
      .map((result) => ('reason' in result ? result.reason.code : 'placed'))
      .sort();

  test('only one of two buys gets the cash', async () => {
    const trader = await newTrader(standin, { cashThb: '3000' });
    expect(await outcomes([trader.send(), trader.send()])).toEqual(['insufficient_cash', 'placed']);
  });

  test('shares cannot be sold twice', async () => {
    const trader = await newTrader(standin);
    await trader.trade('buy', '100', '20');
    const sell = () => trader.send({ side: 'sell' });
    expect(await outcomes([sell(), sell()])).toEqual(['insufficient_units', 'placed']);
  });
});

describe('the server stops', () => {
  test('after the hold: the next one sends the order', async () => {
    const trader = await newTrader(standin);
    await standin.backend.orders.stop();
    const order = await trader.send();
    expect(atPlatform(trader.userId)).toEqual([]);
    await restart();
    expect(await trader.latest(order)).toMatchObject({ status: 'open', held: '2000.15' });
  });

  test('after the hold: a cancel takes the unsent order back', async () => {
    const trader = await newTrader(standin);
    await standin.backend.orders.stop();
    expect(await trader.cancel(await trader.send())).toMatchObject({
      status: 'cancelled',
      held: '0.00',
    });
    await restart();
    expect(atPlatform(trader.userId)).toEqual([]);
  });

  test('after the send: the next one asks, and does not send again', async () => {
    const trader = await newTrader(standin);
    await setMode('lose_ack');
    const order = await trader.place();
    await restart();
    expect(await trader.latest(order)).toMatchObject({ status: 'open' });
    expect(atPlatform(trader.userId)).toHaveLength(1);
  });

  test('after a fill: the same fill again is booked and announced once', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    platform().fill({
      orderId: order.id,
      quantity: '100',
      price: '20',
      fillId: 'T1',
      lose: ['fill'],
    });
    await trader.fill(order, '100', '20', 'T1');
    await restart();
    expect(await trader.fill(order, '100', '20', 'T1')).toMatchObject({
      status: 'filled',
      filledQty: '100',
    });
    expect(await trader.cash()).toMatchObject({ available: '7999.85', onHold: '0.00' });
    expect(await trader.notices()).toHaveLength(1);
  });
});

test('while the database is away orders get a 503, and fills are booked once it is back', async () => {
  const trader = await newTrader(standin);
  const order = await trader.place();
  databaseIsDown = true;
  await expect(trader.send({}, 'K')).rejects.toMatchObject({ status: 503 });
  platform().fill({ orderId: order.id, quantity: '100', price: '20' });
  expect(await trader.latest(order)).toMatchObject({ status: 'open' });
  databaseIsDown = false;
  expect(await trader.latest(order)).toMatchObject({ status: 'filled' });
  expect(await trader.send({}, 'K')).toMatchObject({ status: 'submitted' });
});
