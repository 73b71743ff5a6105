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

test('a stock that trades without pause is still announced whole every 20 s', () => {
  const announcedAt = [];
  const onChange = (id) => announcedAt.push(prices.get(id).asOfMs);
  const prices = createPrices({ onTick() {}, onChange });
  for (let atMs = 0; atMs < 45_000; atMs += 1000) prices.tick('a', '21', '20', atMs);
  expect(announcedAt).toEqual([0, 20_000, 40_000]);
});
