import { randomUUID } from 'node:crypto';
import { startStandin } from '@sft/cli/testing';
import { dec } from '@sft/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';

let standin;
beforeEach(async () => void (standin = await startStandin()));
afterEach(async () => {
  const { violations } = await standin.sandbox.getAudit();
  await standin.close();
  expect(violations).toEqual([]);
});

async function trade(investor, side, symbol, quantity, price) {
  const { id } = await investor.order({
    instrumentId: standin.idOf(symbol),
    side,
    quantity,
    limitPrice: price,
  });
  await standin.sandbox.sendFill({ body: { orderId: id, quantity, price, fillId: randomUUID() } });
}
const quote = (symbol, price, previousClose) =>
  standin.sandbox.sendQuote({ body: { symbol, price, previousClose } });
const moveTo = (time) => standin.sandbox.moveClock({ body: { now: `${time}:00+07:00` } });

async function holderSinceYesterday() {
  const investor = await standin.newInvestor();
  await trade(investor, 'buy', 'PTT', '100', '19');
  await moveTo('2027-01-07T10:30');
  await quote('PTT', '21', '20');
  return investor;
}

test('cash on hold counts in the total', async () => {
  const investor = await standin.newInvestor();
  await investor.order({ instrumentId: standin.idOf('PTT'), quantity: '100', limitPrice: '20' });
  expect(await investor.api.getPortfolio()).toMatchObject({
    totalThb: '10000.00',
    dayChangeThb: '0.00',
    holdings: [],
    cash: [
      { currency: 'THB', available: '7999.85', onHold: '2000.15' },
      { currency: 'USD', available: '0.00' },
    ],
    allocation: [{ slice: 'cash', percent: '100.00' }],
  });
});

test("shares held overnight change from the previous close, not the day's open", async () => {
  const investor = await holderSinceYesterday();
  await quote('PTT', '20.50');
  expect(await investor.api.getPortfolio()).toMatchObject({
    dayChangeThb: '50.00',
    gainThb: '150.00',
    totalThb: '10149.86',
  });
});

test('shares bought today change from what was paid', async () => {
  const investor = await standin.newInvestor();
  await trade(investor, 'buy', 'PTT', '100', '22');
  await quote('PTT', '22.50');
  expect((await investor.api.getPortfolio()).dayChangeThb).toBe('50.00');
});

test('shares sold today keep their change, though the holding is gone', async () => {
  const investor = await holderSinceYesterday();
  await trade(investor, 'sell', 'PTT', '100', '22');
  await quote('PTT', '22.50');
  expect(await investor.api.getPortfolio()).toMatchObject({ dayChangeThb: '200.00', holdings: [] });
});

test("a US holding keeps its cost at the old rate, and its day is New York's", async () => {
  const investor = await standin.newInvestor({ cashThb: '0', cashUsd: '100.10' });
  await moveTo('2027-01-06T23:00');
  const order = {
    instrumentId: standin.idOf('AAPL'),
    quantity: '1',
    limitPrice: '100',
    acceptRisk: true,
  };
  const { id } = await investor.order(order);
  await standin.sandbox.sendFill({
    body: { orderId: id, quantity: '1', price: '100', fillId: 'a' },
  });
  await moveTo('2027-01-07T11:00');
  await quote('AAPL', '100', '90');
  await standin.sandbox.setRate({ body: { currency: 'USD', rateThb: '33' } });
  expect(await investor.api.getPortfolio()).toMatchObject({
    totalThb: '3300.00',
    dayChangeThb: '0.00',
    holdings: [{ costThb: '3600.00', marketValueThb: '3300.00', gainThb: '-300.00' }],
  });
});

test('a frozen price still values the holding, marked stale', async () => {
  const investor = await holderSinceYesterday();
  standin.options.clock.moveTo(new Date('2027-01-07T10:32:00+07:00'));
  expect(await investor.api.getPortfolio()).toMatchObject({
    stale: true,
    holdings: [{ marketValueThb: '2100.00', stale: true }],
  });
});

test('the statement gives fees, realised gains and settlement dates, by page and by day', async () => {
  const investor = await standin.newInvestor();
  await trade(investor, 'buy', 'PTT', '300', '20');
  await trade(investor, 'buy', 'PTT', '100', '24');
  await moveTo('2027-01-08T10:30');
  await trade(investor, 'sell', 'PTT', '100', '25');
  const { api } = investor;

  expect((await api.getPortfolio()).holdings).toMatchObject([{ quantity: '300', avgCost: '21' }]);
  const first = await api.listStatement({ query: { limit: 2 } });
  expect(first.items).toMatchObject([
    {
      side: 'sell',
      value: '2500.00',
      fee: '0.19',
      cash: '2499.81',
      realisedGain: '400.00',
      settlementDate: '2027-01-12',
      settled: false,
    },
    { side: 'buy', value: '2400.00', cash: '-2400.18', realisedGain: null, settled: true },
  ]);
  expect(await api.listStatement({ query: { limit: 2, cursor: first.nextCursor } })).toMatchObject({
    items: [{ quantity: '300' }],
    nextCursor: null,
  });
  expect((await api.listStatement({ query: { to: '2027-01-06' } })).items).toHaveLength(2);
  expect(
    (await api.listStatement({ query: { from: '2027-01-08', to: '2027-01-08' } })).items,
  ).toHaveLength(1);
  expect((await (await standin.newInvestor()).api.listStatement()).items).toEqual([]);
});

test('a split between a purchase and a sale makes no gain, and takes its place in the statement', async () => {
  const investor = await holderSinceYesterday();
  await trade(investor, 'buy', 'PTT', '100', '20');
  await quote('PTT', '2', '2');
  const instrument = standin.backend.catalog.get(standin.idOf('PTT'));
  await standin.backend.operations.adjust(
    { instrument, kind: 'split', newUnits: dec(10), oldUnits: dec(1), closeBefore: dec(20) },
    { reference: 'S1', reason: 'Par change', by: { operator: 'test' } },
  );
  await trade(investor, 'sell', 'PTT', '500', '2');
  expect(await investor.api.getPortfolio()).toMatchObject({
    dayChangeThb: '0.00',
    holdings: [{ quantity: '1500', avgCost: '1.95' }],
  });

  const lines = [];
  let cursor;
  do {
    const page = await investor.api.listStatement({ query: { limit: 1, cursor } });
    lines.push(...page.items.map((line) => line.adjustment ?? line.side));
    cursor = page.nextCursor;
  } while (cursor);
  expect(lines).toEqual(['split', 'sell', 'buy', 'buy']);
});
