import { newTrader, startStandin, type Standin } from '@sft/cli/testing';
import { dec } from '@sft/domain';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';

let standin: Standin;
beforeAll(async () => void (standin = await startStandin()));
afterAll(() => standin.close());
afterEach(async () => expect(await standin.sandbox.getAudit()).toEqual({ violations: [] }));

const blank = (symbol: string) => ({
  instrumentId: standin.idOf(symbol),
  quantity: null,
  limitPrice: null,
  acceptRisk: true,
});
const fund = (symbol: string) => ({ ...blank(symbol), type: 'amount' as const });
const moveTo = (now: string) => standin.sandbox.moveClock({ body: { now } });

test('a fund purchase moves exactly its amount, for units cut at four places', async () => {
  const trader = await newTrader(standin);
  const order = await trader.place({ ...fund('PIN-SET50-RMF'), amount: '1,000' });
  expect(order).toMatchObject({ status: 'open', navDate: '2027-01-06', held: '1000.00' });
  expect(await trader.fill(order, '80.9998', '12.3457')).toMatchObject({
    status: 'filled',
    avgPrice: '12.3457',
  });
  expect(await trader.cash()).toMatchObject({ available: '9000.00', onHold: '0.00' });
  expect(await trader.holding('PIN-SET50-RMF')).toMatchObject({ quantity: '80.9998' });
});

test("a fund's fee comes on top of the amount", async () => {
  const trader = await newTrader(standin);
  const order = await trader.place({ ...fund('PIN-SET50-A'), amount: '1000' });
  expect(await trader.fill(order, '80.9998', '12.3457')).toMatchObject({
    fee: '10.00',
    spent: '1010.00',
  });
});

test('a fund sale by amount holds every free unit until it is priced', async () => {
  const trader = await newTrader(standin);
  const terms = fund('PIN-SET50-RMF');
  await trader.fill(await trader.place({ ...terms, amount: '4000' }), '200', '20');
  const sale = await trader.place({ ...terms, side: 'sell', amount: '1000' });
  expect(sale).toMatchObject({ quantity: null, heldQty: '200' });
  expect(await trader.fill(sale, '40', '25')).toMatchObject({
    status: 'filled',
    proceeds: '1000.00',
    heldQty: '0',
  });

  const rest = await trader.place({ ...terms, side: 'sell', sellAll: true });
  expect(await trader.fill(rest, '160', '25')).toMatchObject({
    status: 'filled',
    proceeds: '4000.00',
  });
  expect(await trader.holding('PIN-SET50-RMF')).toBeUndefined();
});

test('a fund purchase that an operator resolves is booked as a fill would be, and once', async () => {
  const trader = await newTrader(standin);
  const order = await trader.place({ ...fund('PIN-SET50-A'), amount: '1000' });
  await trader.resolve(order, [{ fillId: 'F1', quantity: dec('80.9998'), price: dec('12.3457') }]);
  expect(await trader.latest(order)).toMatchObject({ status: 'filled', fee: '10.00' });

  await trader.fill(order, '80.9998', '12.3457', 'F1');
  expect(await trader.cash()).toMatchObject({ available: '8990.00', onHold: '0.00' });
  expect(await trader.holding('PIN-SET50-A')).toMatchObject({
    quantity: '80.9998',
    cost: '1000.00',
  });
});

test('a bond is bought by face value, with its accrued interest on top', async () => {
  const trader = await newTrader(standin, { cashThb: '200000' });
  const order = await trader.place({
    ...blank('GOV316A'),
    faceValue: '100,000',
    limitPrice: '1000',
  });
  expect(order.quantity).toBe('100');
  expect(Number(order.held) - Number(order.fee)).toBeGreaterThan(100_000);
  expect(await trader.fill(order, '100', '1000')).toMatchObject({
    status: 'filled',
    spent: order.held,
  });
  expect(await trader.holding('GOV316A')).toMatchObject({ cost: '100000.00' });
  expect((await trader.api.listNotifications({ query: {} })).items).toMatchObject([
    { body: '฿100,000 face value filled at an average of ฿1,000.00' },
  ]);
});

test('a crypto market buy of a fraction is sent with a worst price 3% away', async () => {
  const trader = await newTrader(standin);
  const order = await trader.place({ ...blank('BTC'), type: 'market', quantity: '0.001' });
  expect(standin.simulator.platform.order(order.id)?.place.limitPrice).toBe('3090000');
  expect(await trader.fill(order, '0.001', '3000000')).toMatchObject({
    spent: '3007.50',
    limitPrice: null,
  });
});

test('a Hong Kong order is paid in dollars at the rate of its placing', async () => {
  const trader = await newTrader(standin, { cashUsd: '2000' });
  await standin.sandbox.setRate({ body: { currency: 'HKD', rateThb: '4.5' } });
  const order = await trader.place({ ...blank('1810'), quantity: '200', limitPrice: '40' });
  expect(order).toMatchObject({ currency: 'HKD', cashCurrency: 'USD', held: '1002.50' });
  await standin.sandbox.setRate({ body: { currency: 'HKD', rateThb: '9' } });
  expect(await trader.fill(order, '200', '40')).toMatchObject({ spent: '1002.50' });
  expect(await trader.holding('1810')).toMatchObject({ cost: '8000.00', costThb: '36000.00' });
});

test('after the cut-off a fund order takes the next NAV', async () => {
  await moveTo('2027-01-06T16:00:00+07:00');
  const trader = await newTrader(standin);
  expect(await trader.place({ ...fund('PIN-SET50-A'), amount: '1000' })).toMatchObject({
    navDate: '2027-01-07',
  });
});

test('a US stock keeps the baht cost of its purchase when the rate falls', async () => {
  await moveTo('2027-01-06T23:00:00+07:00');
  const trader = await newTrader(standin, { cashUsd: '500' });
  const order = await trader.place({ ...blank('AAPL'), quantity: '1', limitPrice: '100' });
  expect(await trader.fill(order, '1', '100')).toMatchObject({
    fxRate: '36',
    settlementDate: '2027-01-07',
  });
  await standin.sandbox.setRate({ body: { currency: 'USD', rateThb: '33' } });
  expect(await trader.holding('AAPL')).toMatchObject({
    costThb: '3600.00',
    marketValueThb: '3300.00',
  });
});
