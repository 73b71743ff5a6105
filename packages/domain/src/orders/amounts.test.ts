import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  accruedInterestPerUnit,
  applyFill,
  checkAmend,
  checkTrade,
  CLASS_RULES,
  cumulativeAmounts,
  dec,
  FINAL_STATUSES,
  isLive,
  LIVE_STATUSES,
  mostThatFits,
  nextStatus,
  NOTHING_FILLED,
  ORDER_STATUSES,
  remainingHold,
  stepQuantity,
  ZERO,
} from '..';
import { factsFor, limit, SEEDED } from '../../testing/facts';

const thai = {
  side: 'buy',
  feeRate: CLASS_RULES.th_stock.feeRate,
  payRate: '1',
  accruedPerUnit: '0',
};
const thaiBuy = (quantity, holdPrice) => ({ ...thai, quantity, holdPrice, amount: null });
const satang = (count) => dec(count).div(100);

test('the Thai fee is 0.00749% to the satang, as whole-number arithmetic gives it', () => {
  const agrees = (valueSatang) => {
    const { fee } = cumulativeAmounts(thai, {
      filledQty: '1',
      filledValue: satang(String(valueSatang)),
    });
    expect(fee.times(100).toFixed()).toBe(String((valueSatang * 749n + 5_000_000n) / 10_000_000n));
  };
  fc.assert(fc.property(fc.bigInt({ min: 0n, max: 10n ** 13n }), agrees), SEEDED);
});

const pricings = fc.record({
  feeRate: fc.constantFrom('0', '0.0000749', '0.0025'),
  payRate: fc.constantFrom('1', '0.12853471'),
  accruedPerUnit: fc.constantFrom('0', '2.191781'),
});
const fillsUnder = fc.array(
  fc.record({ quantity: fc.integer({ min: 1, max: 900 }), betterBy: fc.nat(40) }),
  { minLength: 1, maxLength: 12 },
);

test('however a buy is filled, its hold covers each fill and it costs what one fill would', () => {
  const holds = (pricing, limitSatang, fills) => {
    const quantity = String(fills.reduce((total, fill) => total + fill.quantity, 0));
    const terms = { ...thaiBuy(quantity, satang(limitSatang)), ...pricing };
    let progress = NOTHING_FILLED;
    let paid = ZERO;
    for (const fill of fills) {
      const heldBefore = remainingHold(terms, progress);
      const trade = { quantity: String(fill.quantity), price: satang(limitSatang - fill.betterBy) };
      progress = applyFill(terms, progress, trade);
      paid = paid.plus(progress.moved.total);
      expect(progress.moved.fee.gte(0)).toBe(true);
      expect(progress.moved.total.plus(remainingHold(terms, progress)).lte(heldBefore)).toBe(true);
    }
    expect(String(remainingHold(terms, progress))).toBe('0');
    expect(String(paid)).toBe(String(cumulativeAmounts(terms, progress).total));
  };
  fc.assert(fc.property(pricings, fc.integer({ min: 41, max: 99_999 }), fillsUnder, holds), SEEDED);
});

test('an amend crossed by a fill holds the larger quantity at the higher price', () => {
  const terms = thaiBuy('300', '20');
  const amend = { quantity: '400', limitPrice: '19' };
  expect(String(remainingHold(terms, NOTHING_FILLED, amend))).toBe('8000.6');
  const crossed = applyFill(terms, NOTHING_FILLED, { quantity: '200', price: '20' });
  expect(String(remainingHold(terms, crossed, amend))).toBe('4000.3');
  const done = applyFill(terms, crossed, { quantity: '200', price: '19' });
  expect(String(crossed.moved.total.plus(done.moved.total))).toBe('7800.58');
});

test.each([
  [undefined, '400', '19', '2000.15'],
  [undefined, '200', '20', '0'],
  ['insufficient_cash', '400', '20.05', '2000.15'],
  ['amend_below_filled', '100', '20', '0'],
  ['amend_unchanged', '300', '20.00', '0'],
  ['lot_size', '250', '20', '0'],
  ['tick_size', '300', '19.99', '0'],
])('%s for amending 300 at 20, a third filled, to %s at %s', (code, quantity, limitPrice, cash) => {
  const order = {
    ...thaiBuy('300', '20'),
    limitPrice: '20',
    filledQty: '100',
    filledValue: '2000',
  };
  const facts = factsFor('th_stock', { balances: { cash } });
  expect(checkAmend(order, { quantity, limitPrice }, facts).refusal?.code).toBe(code);
});

test('a sale holds its unfilled shares, and an overfill holds nothing', () => {
  const sale = { ...thaiBuy('300', null), side: 'sell' };
  const after = (quantity) => applyFill(sale, NOTHING_FILLED, { quantity, price: '20' });
  expect(String(after('100').moved.total)).toBe('1999.85');
  expect(String(remainingHold(sale, after('100')))).toBe('200');
  expect(String(remainingHold(sale, after('400')))).toBe('0');
});

test('a fund purchase costs its whole amount, though its units are cut', () => {
  const terms = { ...thai, feeRate: '0', quantity: null, holdPrice: null, amount: '1000' };
  const filled = applyFill(terms, NOTHING_FILLED, {
    quantity: '0.8099',
    price: '1234.57',
    amount: '1000',
  });
  expect([filled.moved.total, remainingHold(terms, filled)].map(String)).toEqual(['1000', '0']);
});

test.each([
  ['2027-06-16', '18.1'],
  ['2027-06-17', '0'],
  ['2027-06-18', '0.1'],
])('on %s a 3.65% bond with June and December coupons has accrued %s', (day, accrued) => {
  const bond = { couponRate: '0.0365', maturity: '2030-06-17' };
  expect(String(accruedInterestPerUnit(bond, day))).toBe(accrued);
});

test.each([
  ['th_stock', limit('buy', null, '20'), 'quantity', '100'],
  ['th_stock', { side: 'buy', type: 'market' }, 'quantity', '100'],
  ['hk_stock', limit('buy', null, '40'), 'quantity', '100'],
  ['crypto', { side: 'buy', type: 'market' }, 'quantity', '0.00000001'],
  ['bond', limit('buy', null, '1012.5'), 'quantity', '1'],
  ['offshore_fund', { side: 'buy', type: 'amount' }, 'amount', '0.01'],
])(
  'the most that fits in %s passes the check, and a step more does not',
  (name, draft, field, step) => {
    const holds = (cashSatang) => {
      const facts = factsFor(name, { balances: { cash: satang(cashSatang) } });
      const most = mostThatFits(draft, facts);
      const refusalAt = (size) => checkTrade({ ...draft, [field]: size }, facts).refusal?.code;
      expect([refusalAt(most), refusalAt(most.plus(step))]).toEqual([
        undefined,
        'insufficient_cash',
      ]);
    };
    fc.assert(fc.property(fc.integer({ min: 300_000, max: 1e9 }), holds), {
      ...SEEDED,
      numRuns: 40,
    });
  },
);

test('shares of the most that fits, and steps, land on whole lots', () => {
  const facts = factsFor('th_stock', { balances: { units: '750' } });
  expect(String(mostThatFits(limit('buy', null, '20'), facts))).toBe('400');
  expect(String(mostThatFits(limit('buy', null, '20'), facts, '0.5'))).toBe('200');
  expect(String(mostThatFits(limit('sell', null, '20'), facts, '0.5'))).toBe('300');
  const stepped = [
    stepQuantity('150', '100', 1),
    stepQuantity('150', '100', -1),
    stepQuantity('100', '100', -1),
  ];
  expect(stepped.map(String)).toEqual(['200', '100', '100']);
});

test('nothing moves a finished order, and nothing moves a live one backwards', () => {
  expect(ORDER_STATUSES.filter(isLive)).toEqual(LIVE_STATUSES);
  for (const event of ['submit', 'acknowledge', 'fill_part', 'fill_all', 'cancel', 'reject']) {
    for (const status of FINAL_STATUSES) expect(nextStatus(status, event)).toBe(status);
  }
  expect(nextStatus('submitted', 'fill_part')).toBe('partially_filled');
  expect(nextStatus('partially_filled', 'acknowledge')).toBe('partially_filled');
  expect(nextStatus('partially_filled', 'reject')).toBe('cancelled');
});
