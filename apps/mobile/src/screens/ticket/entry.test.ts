import { calendarFor, checkTrade } from '@sft/domain';
import {
  openingPrice,
  openingSize,
  sizeForShare,
  sizeOf,
  steppedPrice,
  steppedSize,
  typedValue,
} from './entry';

const factsOf = (assetClass, price, { lotSize = 1, cash = '10000', units = '0' } = {}) => ({
  instrument: { assetClass, lotSize, currency: 'THB', riskLevel: 5 },
  market: { phase: 'open', calendar: calendarFor(assetClass), price, previousClose: price },
  balances: { cash, units },
  now: new Date('2027-01-06T10:30:00+07:00'),
});
const stock = (balances) => factsOf('th_stock', '20', { lotSize: 100, ...balances });

test.each([
  ['a stock', 'buy', stock(), '100'],
  ['an odd lot left by a split', 'sell', stock({ units: '40' }), '40'],
  ['bitcoin', 'buy', factsOf('crypto', '3000000'), '0.0001'],
  ['a cheap coin', 'buy', factsOf('crypto', '7.5'), '100'],
  ['a bond, by face value', 'buy', factsOf('bond', '1010', { lotSize: 10 }), '10000'],
  ['a fund', 'buy', factsOf('fund', '12.3457'), ''],
])('the ticket for %s opens at a size that makes sense', (_, side, facts, size) => {
  expect(openingSize(side, facts)).toBe(size);
});

test('the opening limit is on the tick grid even when the last price is not', () => {
  expect(openingPrice(stock())).toBe('20.00');
  expect(openingPrice(factsOf('th_stock', '42.25'))).toBe('42.20');
  expect(openingPrice(factsOf('th_stock', undefined))).toBe('');
});

test.each([
  ['24.95', 1, '25.00'],
  ['25.00', 1, '25.10'],
  ['25.00', -1, '24.95'],
  ['20.03', 1, '20.05'],
  ['', 1, '20.00'],
])('the price %s steps by %d to %s', (text, direction, stepped) => {
  expect(steppedPrice(text, direction, stock())).toBe(stepped);
});

test.each([
  ['100', 1, '200'],
  ['150', 1, '200'],
  ['150', -1, '100'],
  ['100', -1, '100'],
  ['', 1, '100'],
])('the quantity %s steps by %d to %s', (text, direction, stepped) => {
  expect(steppedSize(text, direction, stock())).toBe(stepped);
});

test('a face value becomes units of par', () => {
  const bond = factsOf('bond', '1010');
  expect(sizeOf('25000', bond).quantity.toString()).toBe('25');
  expect(steppedSize('25000', 1, bond)).toBe('26000');
});

test('a number that is still being typed counts as far as it goes', () => {
  expect(typedValue('20.').toString()).toBe('20');
  expect(typedValue('0.')).toBeNull();
});

describe('shares of what is free', () => {
  const buy = { side: 'buy', type: 'limit', limitPrice: '20' };

  test('the most leaves room for the fee', () => {
    expect(sizeForShare('1', buy, stock())).toBe('400');
    expect(sizeForShare('1', buy, stock({ cash: '10000.75' }))).toBe('500');
  });

  test('the most of a market order passes the check of its larger hold', () => {
    const market = { side: 'buy', type: 'market' };
    const quantity = sizeForShare('1', market, stock());
    expect(quantity).toBe('300');
    expect(checkTrade({ ...market, quantity }, stock()).ok).toBe(true);
  });

  test('there is none when not even a lot fits', () => {
    expect(sizeForShare('0.25', buy, stock({ cash: '5000' }))).toBeNull();
  });

  test('half of a fund is an amount at the last NAV', () => {
    const fund = factsOf('fund', '12.3457', { units: '80.9998' });
    expect(sizeForShare('0.5', { side: 'sell', type: 'amount' }, fund)).toBe('499.99');
  });
});
