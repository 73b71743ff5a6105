import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkPlan,
  dec,
  needsRebalance,
  nextPlanDate,
  planMinimum,
  planPurchases,
  planSales,
  roundMoney,
  sumOf,
} from '..';
import { factsFor, SEEDED } from '../../testing/facts';

const fund = (weight, value, terms) => ({
  weight: String(weight),
  value: dec(value),
  instrument: { assetClass: 'fund', ...terms },
});
const amounts = (orders) => orders.map(({ amount }) => amount && String(amount));

test('a plan begun on the 31st runs on the last day of shorter months, and then on the 31st again', () => {
  const dates = ['2027-12-31'];
  while (dates.length < 5) dates.push(nextPlanDate('2027-12-31', dates.at(-1)));
  expect(dates.slice(1)).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
  expect(nextPlanDate('2027-01-31', '2027-06-15')).toBe('2027-06-30');
});

test.each([
  [6490, false],
  [6500, false],
  [6510, true],
  [5490, true],
])('%i of 10,000 against a target of 60%% needs a rebalance: %s', (value, needed) => {
  expect(needsRebalance([fund(60, value), fund(40, 10_000 - value)])).toBe(needed);
});

test('a rebalance sells only what new cash cannot put right, and all of a dropped fund', () => {
  const funds = [fund(60, 7000), fund(40, 3000)];
  expect(amounts(planSales(funds, '0'))).toEqual(['1000']);
  expect(amounts(planSales(funds, '1000'))).toEqual(['400']);
  expect(amounts(planSales(funds, '2000'))).toEqual([]);
  expect(amounts(planSales([fund(1, 100), fund(0, 5, { minAmount: '500' })], '0'))).toEqual([null]);
});

test('cash goes to the funds under their targets, to the last satang', () => {
  expect(amounts(planPurchases([fund(1, 0), fund(1, 0), fund(1, 0)], '1000'))).toEqual([
    '333.33',
    '333.33',
    '333.34',
  ]);
  expect(amounts(planPurchases([fund(60, 7000), fund(40, 3000)], '500'))).toEqual(['500']);
  expect(planPurchases([fund(1, 0, { minAmount: '500' })], '499')).toEqual([]);
});

test("any amount from a plan's minimum buys every fund, and never overspends", () => {
  const funds = fc.array(
    fc
      .tuple(
        fc.integer({ min: 1, max: 60 }),
        fc.constantFrom('1', '500', '1000'),
        fc.constantFrom('0', '0.0107'),
      )
      .map(([weight, minAmount, feeRate]) => fund(weight, 0, { minAmount, feeRate })),
    { minLength: 1, maxLength: 6 },
  );
  const holds = (targets, extraSatang) => {
    const cash = planMinimum(targets).plus(dec(extraSatang).div(100));
    const orders = planPurchases(targets, cash);
    const costs = orders.map((order) =>
      order.amount.plus(roundMoney(order.amount.times(order.fund.instrument.feeRate))),
    );
    expect(orders).toHaveLength(targets.length);
    expect(sumOf(costs).lte(cash)).toBe(true);
  };
  fc.assert(fc.property(funds, fc.nat(500), holds), { ...SEEDED, numRuns: 100 });
});

test.each([
  [undefined, {}, {}],
  ['below_minimum', { initialAmount: '999.99' }, {}],
  ['below_minimum', { monthlyAmount: '99' }, {}],
  ['insufficient_cash', { initialAmount: '10000.01' }, {}],
  ['kyc_pending', {}, { kycStatus: 'pending' }],
  ['risk_ack_required', {}, { riskLevel: 2 }],
  [undefined, { acceptRisk: true }, { riskLevel: 2 }],
  ['disclosure_required', {}, { disclosureAcked: false }],
])('starting a plan gets %s with %j and %j', (code, draft, investor) => {
  const offer = { riskLevel: 3, minAmount: '1000', minMonthlyAmount: '100', available: true };
  const facts = { ...factsFor('fund', { investor }), offer, cash: '10000' };
  expect(checkPlan({ initialAmount: '1000', ...draft }, facts)?.code).toBe(code);
});
