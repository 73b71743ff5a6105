import { expect, test } from 'vitest';
import { createPrices } from './prices';

test('a tick older than the last is ignored, and one older than a confirmation is not', () => {
  const ticks: string[] = [];
  const prices = createPrices({ onTick: (_id, price) => ticks.push(price), onChange() {} });
  prices.tick('a', '20', '20', 1000);
  prices.tick('a', '19', '20', 999);
  prices.confirm(['a'], 5000);
  prices.tick('a', '21', '20', 4000);
  expect(ticks).toEqual(['20', '21']);
  expect(prices.get('a')).toMatchObject({ price: '21', asOfMs: 5000 });
});
