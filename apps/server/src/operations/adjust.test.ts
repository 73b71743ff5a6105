import { randomUUID } from 'node:crypto';
import { startStandin } from '@sft/cli/testing';
import { dec } from '@sft/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';

let standin;
let ptt;
beforeEach(async () => {
  standin = await startStandin();
  ptt = standin.backend.catalog.get(standin.idOf('PTT'));
});
afterEach(async () => {
  const { violations } = await standin.sandbox.getAudit();
  await standin.close();
  expect(violations).toEqual([]);
});

const adjust = (correction, posting) =>
  standin.backend.operations.adjust(
    { instrument: ptt, ...correction },
    { reference: randomUUID(), reason: 'Notice', by: { operator: 'test' }, ...posting },
  );

async function holderOf(quantity) {
  const investor = await standin.newInvestor({ cashThb: '100000' });
  const order = await investor.order({ instrumentId: ptt.id, quantity, limitPrice: '20' });
  await standin.sandbox.sendFill({
    body: { orderId: order.id, quantity, price: '20', fillId: order.id },
  });
  return investor;
}

const availableOf = async (investor) => Number((await investor.cash()).available);
const holdingOf = async ({ api }) => (await api.getPortfolio()).holdings[0];
const nextDay = () => standin.sandbox.moveClock({ body: { now: '2027-01-07T09:00:00+07:00' } });
const dividend = { kind: 'dividend', perUnit: dec('0.8'), taxRate: dec('0.1') };
const split = (newUnits, oldUnits) => ({
  kind: 'split',
  newUnits: dec(newUnits),
  oldUnits: dec(oldUnits),
  closeBefore: dec(20),
});

test('a dividend reaches every holder once, however often its reference is posted', async () => {
  const [small, large] = [await holderOf('100'), await holderOf('300')];
  expect((await adjust(dividend, { reference: 'D1', dryRun: true })).books).toHaveLength(2);
  expect(await availableOf(small)).toBe(97_999.85);

  const outcomes = await Promise.all([1, 2].map(() => adjust(dividend, { reference: 'D1' })));
  expect(outcomes.map(({ outcome }) => outcome).sort()).toEqual(['already_posted', 'posted']);
  expect([await availableOf(small), await availableOf(large)]).toEqual([98_071.85, 94_215.55]);
  await expect(adjust({ ...dividend, perUnit: dec(1) }, { reference: 'D1' })).rejects.toThrow(
    'different correction',
  );
});

test('a dividend for an earlier day goes to those who held the shares then', async () => {
  const early = await holderOf('100');
  await standin.sandbox.moveClock({ body: { now: '2027-01-07T10:30:00+07:00' } });
  await holderOf('100');
  const { books } = await adjust({ ...dividend, heldOn: '2027-01-06' });
  expect(books.map(({ userId }) => userId)).toEqual([early.userId]);
});

test('a 10-for-1 split waits for the new price, keeps the total cost and shows no gain or loss', async () => {
  const investor = await holderOf('100');
  await nextDay();
  const before = await investor.api.getPortfolio();
  await expect(adjust(split(10, 1))).rejects.toThrow('still quoted at 20');

  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '2', previousClose: '2' } });
  await adjust(split(10, 1));
  const after = await investor.api.getPortfolio();
  expect([after.holdings[0].quantity, after.holdings[0].avgCost].map(Number)).toEqual([1000, 2]);
  expect([after.totalThb, Number(after.dayChangeThb)]).toEqual([before.totalThb, 0]);
});

test('what a reverse split leaves under one lot can be closed out', async () => {
  const investor = await holderOf('400');
  await nextDay();
  await standin.sandbox.sendQuote({ body: { symbol: 'PTT', price: '60', previousClose: '60' } });
  await adjust(split(1, 3));
  const cash = await availableOf(investor);
  await adjust({ kind: 'odd_lot', perUnit: dec(60) });
  expect(Number((await holdingOf(investor)).quantity)).toBe(100);
  expect((await availableOf(investor)) - cash).toBeCloseTo(2000, 2);
});

test('a delisting waits for live orders, then leaves no holding behind', async () => {
  const investor = await holderOf('100');
  const sale = await investor.order({
    instrumentId: ptt.id,
    side: 'sell',
    quantity: '100',
    limitPrice: '21',
  });
  const delisting = { kind: 'delisting', perUnit: dec('1.5') };
  await expect(adjust(delisting)).rejects.toThrow('1 live orders');

  await investor.api.cancelOrder({ params: { id: sale.id } });
  await standin.settle();
  await adjust(delisting);
  expect([await holdingOf(investor), await availableOf(investor)]).toEqual([undefined, 98_149.85]);
});

test('an adjustment that would make a balance negative posts nothing and keeps its reference free', async () => {
  const investor = await holderOf('100');
  const { userId } = investor;
  const cash = (amount) =>
    adjust({ kind: 'cash', userId, currency: 'THB', amount: dec(amount) }, { reference: 'C1' });
  await expect(cash('-97999.86')).rejects.toThrow('negative');
  await expect(adjust({ kind: 'units', userId, units: dec(-101) })).rejects.toThrow('negative');
  await cash('-97999.85');
  expect([await availableOf(investor), Number((await holdingOf(investor)).quantity)]).toEqual([
    0, 100,
  ]);
});
