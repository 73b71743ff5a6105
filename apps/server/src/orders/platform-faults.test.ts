import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import type { PLATFORM_MODES } from '@sft/contract';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());
afterEach(async () => {
  await setMode('normal');
  expect(await standin.sandbox.getAudit()).toEqual({ violations: [] });
});

const platform = () => standin.simulator.platform;
const setMode = (mode: (typeof PLATFORM_MODES)[number]) =>
  standin.sandbox.setPlatformMode({ body: { mode } });
const atPlatform = (userId: string) =>
  platform()
    .orders()
    .filter(({ place }) => place.account === userId);

async function wait(seconds: number) {
  const now = new Date(standin.backend.clock.now().getTime() + seconds * 1000).toISOString();
  await standin.sandbox.moveClock({ body: { now } });
}

describe('an operator ends an order', () => {
  const stillRecalled = (order) =>
    standin.backend.database.query('select from orders where id = $1 and cancel_requested', [
      order.id,
    ]);

  test.each(['normal', 'unreachable', 'lose_order', 'lose_ack'] as const)(
    'while the platform is %s: it is cancelled there too',
    async (mode) => {
      const trader = await newTrader(standin);
      const order = await trader.place();
      expect(await trader.latest(order)).toMatchObject({ status: 'open' });
      await setMode(mode);
      await trader.resolve(order);
      await wait(2);
      expect(await trader.latest(order)).toMatchObject({
        status: 'cancelled',
        cancelRequested: false,
      });
      await setMode('normal');
      // Only a lost message may wait for the server to ask again.
      if (mode.startsWith('lose')) await wait(6);
      await expect
        .poll(() => atPlatform(trader.userId))
        .toMatchObject([{ update: { status: 'cancelled' } }]);
      await expect.poll(() => stillRecalled(order)).toEqual([]);
      expect(await trader.cash()).toMatchObject({ available: '10000.00', onHold: '0.00' });
      expect(await trader.notices()).toMatchObject([{ title: 'Buy PTT: cancelled' }]);
    },
  );

  test('that the platform never had: it is asked after until its send-by time', async () => {
    const trader = await newTrader(standin);
    await setMode('lose_order');
    const order = await trader.place();
    await trader.resolve(order);
    await setMode('normal');
    await wait(6);
    expect(await stillRecalled(order)).toHaveLength(1);
    await wait(30);
    expect(await stillRecalled(order)).toEqual([]);
  });
});

describe('the platform fails', () => {
  test.each(['slow', 'lose_ack'] as const)(
    '%s: the order is pending with its hold, then open',
    async (mode) => {
      const trader = await newTrader(standin);
      await setMode(mode);
      const order = await trader.place();
      expect(order).toMatchObject({ status: 'submitted', pending: true, held: '2000.15' });
      await setMode('normal');
      expect(await trader.latest(order)).toMatchObject({ status: 'open', pending: false });
      expect(atPlatform(trader.userId)).toHaveLength(1);
    },
  );

  test.each([
    ['unreachable', /could not reach/],
    ['refuse', /refused/],
  ] as const)('%s: the order is rejected with the reason, and released', async (mode, reason) => {
    const trader = await newTrader(standin);
    await setMode(mode);
    expect(await trader.place()).toMatchObject({
      status: 'rejected',
      rejectReason: expect.stringMatching(reason),
    });
    expect(await trader.cash()).toMatchObject({ available: '10000.00', onHold: '0.00' });
    expect(await trader.notices()).toMatchObject([{ type: 'fill', title: 'Buy PTT: rejected' }]);
  });

  test('a lost order stays pending until its send-by time, and is then rejected', async () => {
    const trader = await newTrader(standin);
    await setMode('lose_order');
    const order = await trader.place();
    await setMode('normal');
    await wait(30);
    expect(await trader.latest(order)).toMatchObject({ pending: true, held: '2000.15' });
    await wait(5);
    expect(await trader.latest(order)).toMatchObject({ status: 'rejected', held: '0.00' });
  });

  test('an order that may have left keeps its hold for as long as the platform cannot be asked', async () => {
    const trader = await newTrader(standin);
    await setMode('lose_ack');
    const order = await trader.place();
    await setMode('unreachable');
    await wait(120);
    expect(await trader.latest(order)).toMatchObject({ pending: true, held: '2000.15' });
  });

  test('connected but silent: the order is kept until the platform speaks again', async () => {
    const trader = await newTrader(standin);
    platform().setMode('silent');
    const { id } = await trader.send();
    await expect.poll(() => standin.backend.database.query('select from outbox')).toEqual([]);
    expect(await trader.api.getOrder({ params: { id } })).toMatchObject({
      pending: true,
      held: '2000.15',
    });
    platform().setMode('normal');
    await wait(31);
    const status = atPlatform(trader.userId).length > 0 ? 'open' : 'rejected';
    expect(await trader.latest({ id })).toMatchObject({ status });
  });
});

describe('news comes out of order', () => {
  test('a fill before its acknowledgement is booked, and the late acknowledgement undoes nothing', async () => {
    const trader = await newTrader(standin);
    await setMode('slow');
    const order = await trader.place({ quantity: '300' });
    expect(await trader.fill(order, '100', '20')).toMatchObject({
      status: 'partially_filled',
      pending: false,
    });
    await setMode('normal');
    expect(await trader.latest(order)).toMatchObject({
      status: 'partially_filled',
      held: '4000.30',
    });
  });

  test('"filled" before its fill frees no cash', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place({ quantity: '400', limitPrice: '20.50' });
    platform().fill({
      orderId: order.id,
      quantity: '400',
      price: '20.50',
      fillId: 'T1',
      lose: ['fill'],
    });
    expect(await trader.latest(order)).toMatchObject({ status: 'open', held: '8200.61' });
    await expect(trader.withdraw('10000')).rejects.toMatchObject({ status: 422 });
    expect(await trader.fill(order, '400', '20.50', 'T1')).toMatchObject({ status: 'filled' });
    expect(await trader.cash()).toMatchObject({ available: '1799.39', owed: '0.00' });
  });

  test('a fill that a report counts and that never comes is asked for', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    platform().fill({ orderId: order.id, quantity: '100', price: '20', lose: ['fill'] });
    await wait(5);
    expect(await trader.latest(order)).toMatchObject({ status: 'filled' });
  });
});

describe('a fill crosses a request', () => {
  test.each([
    ['300', 'filled', '3999.55'],
    ['100', 'cancelled', '7999.85'],
  ])('%s of 300 fill before the cancel: %s', async (filledQty, status, available) => {
    const trader = await newTrader(standin);
    const order = await trader.place({ quantity: '300' });
    await setMode('slow');
    expect(await trader.cancel(order)).toMatchObject({
      status: 'open',
      cancelRequested: true,
      held: '6000.45',
    });
    await trader.fill(order, filledQty, '20');
    await setMode('normal');
    expect(await trader.latest(order)).toMatchObject({ status, filledQty, cancelRequested: false });
    expect(await trader.cash()).toMatchObject({ available, onHold: '0.00' });
  });

  test('an amend holds the larger quantity at the higher price until it is answered', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place({ quantity: '300' });
    await setMode('slow');
    const change = { quantity: '400', limitPrice: '19' };
    expect(await trader.amend(order, change)).toMatchObject({
      pendingAmend: change,
      held: '8000.60',
    });
    await expect(trader.amend(order, { quantity: '200' })).rejects.toMatchObject({
      code: 'amend_in_progress',
    });
    await trader.fill(order, '200', '20');
    await setMode('normal');
    expect(await trader.latest(order)).toMatchObject({
      ...change,
      pendingAmend: null,
      held: '3800.28',
    });
    expect(await trader.fill(order, '200', '19')).toMatchObject({
      status: 'filled',
      spent: '7800.58',
    });
  });

  test('a later fill does not stand in for one that was lost before an amend', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place({ quantity: '300' });
    const lost = { orderId: order.id, quantity: '100', price: '20', fillId: 'lost' };
    platform().fill({ ...lost, lose: ['fill', 'order_update'] });
    await trader.amend(order, { limitPrice: '19' });
    platform().fill({ ...lost, price: '19', fillId: 'later', lose: ['order_update'] });
    await standin.settle();
    // The order can still cost 5,800.43, which leaves 4,199.57.
    await expect(trader.withdraw('4199.58')).rejects.toMatchObject({ status: 422 });
    await wait(6);
    expect(await trader.latest(order)).toMatchObject({
      limitPrice: '19',
      pendingAmend: null,
      filledQty: '200',
      held: '1900.14',
    });
  });

  test.each(['refuse', 'lose_order', 'unreachable'] as const)(
    '%s: a failed amend leaves the order as it was',
    async (mode) => {
      const trader = await newTrader(standin);
      const order = await trader.place();
      await setMode(mode);
      await trader.amend(order, { quantity: '200' });
      await wait(31);
      expect(await trader.latest(order)).toMatchObject({
        quantity: '100',
        pendingAmend: null,
        held: '2000.15',
      });
      expect((await trader.timeline(order)).at(-1)).toBe('amend_refused');
    },
  );

  test('a refused cancel leaves the order open, and can be tried again', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    await setMode('refuse');
    expect(await trader.cancel(order)).toMatchObject({
      status: 'open',
      cancelRequested: false,
      held: '2000.15',
    });
    await setMode('normal');
    expect(await trader.cancel(order)).toMatchObject({ status: 'cancelled' });
  });

  test.each(['lose_order', 'unreachable'] as const)(
    '%s: a cancel that never arrived is sent again',
    async (mode) => {
      const trader = await newTrader(standin);
      const order = await trader.place();
      await setMode(mode);
      const asked = await trader.cancel(order);
      expect(await trader.cancel(order)).toEqual({
        ...asked,
        status: 'open',
        cancelRequested: true,
      });
      await setMode('normal');
      expect(await trader.latest(order)).toMatchObject({ status: 'cancelled', held: '0.00' });
    },
  );
});

describe('fills and cancels that nobody expected', () => {
  test('fills made while disconnected are booked on reconnecting', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    await setMode('unreachable');
    expect(await trader.fill(order, '100', '20')).toMatchObject({ status: 'open' });
    await setMode('normal');
    expect(await trader.latest(order)).toMatchObject({ status: 'filled' });
  });

  test('an unannounced fill on a cancelled order is found and booked', async () => {
    const trader = await newTrader(standin);
    const order = await trader.cancel(await trader.place());
    platform().fill({
      orderId: order.id,
      quantity: '100',
      price: '20',
      lose: ['fill', 'order_update'],
    });
    await wait(60);
    expect(await trader.latest(order)).toMatchObject({ status: 'cancelled', filledQty: '100' });
    expect(await trader.cash()).toMatchObject({ available: '7999.85' });
    expect((await trader.notices())[0]?.title).toMatch(/late fill/);
  });

  test('an overfill beyond the cash is owed, blocks buys, and is repaid by the next sale', async () => {
    const trader = await newTrader(standin, { cashThb: '3000' });
    await trader.fill(await trader.place(), '200', '20');
    expect(await trader.cash()).toMatchObject({ available: '0.00', owed: '1000.30' });
    expect((await standin.sandbox.getAudit()).violations).not.toEqual([]);
    await expect(trader.send()).rejects.toMatchObject({ code: 'balance_owed' });
    await trader.trade('sell', '100', '20');
    expect(await trader.cash()).toMatchObject({ available: '999.55', owed: '0.00' });
  });

  test('an unasked cancel releases the hold and tells the investor', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    platform().cancel({ orderId: order.id });
    expect(await trader.latest(order)).toMatchObject({ status: 'cancelled', held: '0.00' });
    expect(await trader.notices()).toMatchObject([{ body: 'The market cancelled this order.' }]);
  });
});

describe('nonsense from the platform', () => {
  test("unknown orders, another venue's orders and bad quotes stop nothing and change nothing", async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    const at = standin.backend.clock.now().getTime();
    const fill = { type: 'fill', fillId: 'X', quantity: '100', price: '20', at };
    platform().emit(
      'th_stock',
      { ...fill, orderId: 'nobody' },
      { ...fill, orderId: trader.userId },
    );
    platform().emit('th_stock', { type: 'quote', symbol: 'PTT', price: '0', at }, 42);
    platform().emit('crypto', { ...fill, orderId: order.id });
    expect(await trader.latest(order)).toEqual(order);
    expect(await trader.place({ type: 'market', limitPrice: null })).toMatchObject({
      held: '2600.19',
    });
  });

  test('a malformed message may have been a fill, so the server asks', async () => {
    const trader = await newTrader(standin);
    const order = await trader.place();
    platform().fill({
      orderId: order.id,
      quantity: '100',
      price: '20',
      lose: ['fill', 'order_update'],
    });
    platform().emit('th_stock', { type: 'fill', orderId: order.id });
    expect(await trader.latest(order)).toMatchObject({ status: 'filled' });
  });
});
