import { expect, test } from 'vitest';
import {
  addToPosition,
  averageCost,
  dec,
  NO_POSITION,
  takeFromPosition,
  valueHolding,
  withdrawableCash,
} from '..';
import { plain } from '../../testing/facts';

const bought = (...trades) =>
  trades
    .map(([quantity, price]) => ({ quantity: dec(quantity), cost: dec(price).times(quantity) }))
    .reduce((held, trade) => addToPosition(held, { ...trade, costThb: trade.cost }), NO_POSITION);

test('a sale leaves the weighted average as it was', () => {
  const held = bought([300, '20'], [100, '24']);
  const { left, removed } = takeFromPosition(held, '100');
  expect([averageCost(held), averageCost(left)].map(String)).toEqual(['21', '21']);
  expect(String(dec('2500').minus(removed.cost))).toBe('400');
});

test('selling everything, even in thirds, leaves no speck of cost', () => {
  let held = bought([100, '20'], [200, '20.10']);
  const costs = [1, 2, 3].map(() => {
    const { left, removed } = takeFromPosition(held, '100');
    held = left;
    return String(removed.cost);
  });
  expect(costs).toEqual(['2006.67', '2006.67', '2006.66']);
  expect(plain(held)).toEqual({ quantity: '0', cost: '0', costThb: '0' });
});

test.each([
  ['held since yesterday', '100', '20.50', '0', '0', '50'],
  ['bought today at 22', '100', '22.50', '100', '2200', '50'],
  ['sold today at 22', '0', '22.50', '-100', '-2200', '200'],
])('day change of 100 shares %s', (_story, quantity, price, netQuantity, netValue, change) => {
  const today = { netQuantity, netValue };
  const { dayChangeThb } = valueHolding({
    quantity,
    price,
    previousClose: '20',
    rateThb: '1',
    today,
  });
  expect(String(dayChangeThb)).toBe(change);
});

test('a foreign holding is valued at the current rate, which is no part of its day change', () => {
  const valued = valueHolding({ quantity: '1', price: '100', previousClose: '100', rateThb: '33' });
  expect(plain(valued)).toEqual({ marketValue: '100', marketValueThb: '3300', dayChangeThb: '0' });
});

test('unsettled proceeds cannot be withdrawn, even after some were spent', () => {
  expect(String(withdrawableCash('2500', '1999.85'))).toBe('500.15');
  expect(String(withdrawableCash('500', '1999.85'))).toBe('0');
});
