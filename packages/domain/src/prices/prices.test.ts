import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  ASSET_CLASSES,
  ceilToTick,
  dec,
  floorToTick,
  isOnTick,
  priceBand,
  stepPrice,
  tickDown,
  tickTableFor,
  tickUp,
} from '..';
import { plain, SEEDED } from '../../testing/facts';

const before = tickTableFor('th_stock', '2026-11-13');
const today = tickTableFor('th_stock', '2026-11-16');

test.each([
  ['10.10', true, true],
  ['2.30', true, true],
  ['60.10', false, false],
  ['5.05', true, false],
  ['42.25', true, false],
  ['5.02', false, true],
  ['20.05', false, true],
])('%s is on the old grid: %s, and on the new: %s', (price, onOld, onNew) => {
  expect([isOnTick(before, price), isOnTick(today, price)]).toEqual([onOld, onNew]);
});

test.each([
  ['4.98', '6.45', '3.5'],
  ['46.25', '60', '32.5'],
  ['0.03', '0.04', '0.02'],
  ['0.01', '0.02', '0.01'],
])('a close of %s in 2016 gave a ceiling of %s and a floor of %s', (close, ceiling, floor) => {
  expect(plain(priceBand(before, close))).toEqual({ ceiling, floor });
});

test('a step across a boundary uses the tick of the side that it lands on', () => {
  expect(String(stepPrice(today, '25', -1))).toBe('24.95');
  expect(String(stepPrice(today, '24.95', 2))).toBe('25.1');
  expect(String(stepPrice(today, '0.02', -5))).toBe('0.01');
});

const tables = fc.constantFrom(
  before,
  ...ASSET_CLASSES.map((name) => tickTableFor(name, '2027-01-06')),
);
const prices = fc
  .tuple(fc.integer({ min: 2000, max: 99_999 }), fc.integer({ min: 1, max: 5 }))
  .map(([digits, places]) => dec(`${digits}e-${places}`));

test('rounding and stepping stay on the grid and skip no price', () => {
  const holds = (ticks, price) => {
    const [below, above] = [floorToTick(ticks, price), ceilToTick(ticks, price)];
    expect(isOnTick(ticks, below) && isOnTick(ticks, above)).toBe(true);
    expect(below.lte(price) && above.gte(price)).toBe(true);
    const next = tickUp(ticks, below);
    expect(next.gt(price) && isOnTick(ticks, next)).toBe(true);
    expect(String(tickDown(ticks, next))).toBe(String(below));
  };
  fc.assert(fc.property(tables, prices, holds), SEEDED);
});

test('the band is the widest pair of valid prices within 30%', () => {
  const holds = (price) => {
    const close = ceilToTick(today, price.plus('0.1'));
    const { ceiling, floor } = priceBand(today, close);
    expect(ceiling.lte(close.times('1.3')) && tickUp(today, ceiling).gt(close.times('1.3'))).toBe(
      true,
    );
    expect(floor.gte(close.times('0.7')) && tickDown(today, floor).lt(close.times('0.7'))).toBe(
      true,
    );
  };
  fc.assert(fc.property(prices, holds), SEEDED);
});
