import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());
afterEach(async () => expect(await standin.sandbox.getAudit()).toEqual({ violations: [] }));

/** Days of January 2027 in Bangkok. The clock only goes forward, so each test has later ones. */
const instant = (day: number, time: string) =>
  new Date(`2027-01-${String(day).padStart(2, '0')}T${time}:00+07:00`).toISOString();
const moveTo = (day: number, time: string) =>
  standin.sandbox.moveClock({ body: { now: instant(day, time) } });
const quote = (price: string, previousClose?: string) =>
  standin.sandbox.sendQuote({ body: { symbol: 'PTT', price, previousClose } });

test('a day order expires at the close and releases what it had left', async () => {
  const trader = await newTrader(standin);
  const order = await trader.fill(await trader.place({ quantity: '300' }), '100', '20');
  await moveTo(6, '16:45');
  expect(await trader.latest(order)).toMatchObject({
    status: 'cancelled',
    filledQty: '100',
    reason: { code: 'order_expired' },
  });
  expect(await trader.cash()).toMatchObject({ available: '7999.85', onHold: '0.00' });
});

test('orders placed at night each go out in their own phase', async () => {
  await moveTo(6, '20:00');
  const trader = await newTrader(standin, { cashThb: '20000' });
  const orders = [await trader.place()];
  for (const type of ['ato', 'market', 'atc'] as const)
    orders.push(await trader.place({ type, limitPrice: null }));
  expect(orders).toMatchObject(
    ['09:30', '09:30', '10:00', '16:30'].map((time) => ({
      status: 'submitted',
      queued: true,
      pending: false,
      sendAt: instant(7, time),
    })),
  );
  const statuses = async () =>
    (await Promise.all(orders.map(trader.latest))).map(({ status }) => status);

  await moveTo(7, '09:30');
  expect(await statuses()).toEqual(['open', 'open', 'submitted', 'submitted']);
  await moveTo(7, '10:00');
  expect(await statuses()).toEqual(['open', 'open', 'open', 'submitted']);
  await moveTo(7, '16:30');
  expect((await statuses())[3]).toBe('open');
  expect(await trader.timeline(orders[0]!)).toEqual(['placed', 'queued', 'sent', 'accepted']);
});

test('a US order at 02:00 on Saturday in Bangkok goes out at once', async () => {
  await moveTo(9, '02:00');
  const trader = await newTrader(standin, { cashUsd: '500' });
  const order = await trader.place({
    instrumentId: standin.idOf('AAPL'),
    quantity: '1',
    limitPrice: '100',
    acceptRisk: true,
  });
  expect(order).toMatchObject({ status: 'open', queued: false });
});

test('queued orders cancelled as the session opens end cancelled everywhere', async () => {
  const trader = await newTrader(standin, { cashThb: '100000' });
  const orders = await Promise.all(Array.from({ length: 20 }, () => trader.send()));
  await Promise.all([
    moveTo(11, '09:30'),
    ...orders.map(({ id }) => trader.api.cancelOrder({ params: { id } })),
  ]);
  await standin.settle();
  expect((await trader.api.listOrders({ query: { state: 'open' } })).items).toEqual([]);
  expect(
    orders.filter(({ id }) => standin.simulator.platform.order(id)?.update.status === 'open'),
  ).toEqual([]);
  expect(await trader.cash()).toMatchObject({ available: '100000.00' });
});

test("a queued order is checked against the new day's band, and its hold worked out again", async () => {
  await moveTo(11, '20:00');
  const [limit, market, short] = [
    await newTrader(standin),
    await newTrader(standin),
    await newTrader(standin, { cashThb: '2700' }),
  ];
  const outside = await limit.place({ limitPrice: '15' });
  const dearer = await market.place({ type: 'market', limitPrice: null });
  const tooDear = await short.place({ type: 'market', limitPrice: null });
  await moveTo(12, '09:00');
  await quote('24', '24');
  await moveTo(12, '10:00');

  expect(await limit.latest(outside)).toMatchObject({
    status: 'rejected',
    reason: { code: 'price_band' },
    held: '0.00',
  });
  expect(standin.simulator.platform.order(outside.id)).toBeUndefined();
  expect(await market.latest(dearer)).toMatchObject({ status: 'open', held: '3120.23' });
  expect(await short.latest(tooDear)).toMatchObject({
    status: 'rejected',
    reason: { code: 'insufficient_cash' },
  });
  await quote('20', '20');
});

test('a queued order waits for the platform to open, and for the next session if it missed one', async () => {
  await moveTo(12, '20:00');
  const trader = await newTrader(standin);
  const order = await trader.place();
  await moveTo(13, '20:00');
  expect(await trader.latest(order)).toMatchObject({ queued: true, sendAt: instant(14, '09:30') });

  const { quotes } = standin.backend;
  const stillClosed = vi.spyOn(quotes, 'marketOf').mockReturnValue(quotes.marketOf('th_stock'));
  await moveTo(14, '09:30');
  expect(await trader.latest(order)).toMatchObject({ queued: true, sendAt: instant(14, '09:30') });
  stillClosed.mockRestore();
  await moveTo(14, '09:31');
  expect(await trader.latest(order)).toMatchObject({ status: 'open' });
});

test('a halted stock takes no order, but its orders can be cancelled', async () => {
  await moveTo(14, '11:00');
  const trader = await newTrader(standin);
  const order = await trader.place();
  await standin.sandbox.setSigns({ body: { symbol: 'PTT', signs: ['H'] } });
  await expect(trader.send()).rejects.toMatchObject({ code: 'trading_halted' });
  expect(await trader.cancel(order)).toMatchObject({ status: 'cancelled' });
});
