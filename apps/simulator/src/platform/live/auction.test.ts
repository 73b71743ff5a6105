import { dec, sumOf, tickTableFor } from '@sft/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { auctionPrice } from './auction';
import { crossAt, rest } from './order-book';

const ticks = tickTableFor('th_stock', '2027-01-06');

function bookOf(buys, sells) {
  const book = { buy: [], sell: [] };
  for (const [side, orders] of Object.entries({ buy: buys, sell: sells })) {
    for (const [quantity, price] of orders) {
      rest(book, { side, price: price ? dec(price) : null, remaining: dec(quantity), order: null });
    }
  }
  return book;
}

// prettier-ignore
test.each([
  ['the most volume', [[100, 103], [300, 102]], [[100, 101], [300, 102]], 100, '102'],
  ['the least left over', [[200, 102], [100, 101.5]], [[200, 101]], 100, '102'],
  ['the highest when buyers are left', [[500, 103]], [[100, 101]], 100, '103'],
  ['the lowest when sellers are left', [[100, 103]], [[500, 101]], 105, '101'],
  ['the nearest to the last trade', [[100, 103]], [[100, 101]], 102.5, '102.5'],
  ['a tick beyond the boldest limit for an unmet ATO', [[500, null]], [[100, 101]], 100, '101.5'],
  ['the last trade for ATO orders alone', [[100, null]], [[100, null]], 102, '102'],
  ['no price when nothing crosses', [[100, 101]], [[100, 102]], 100, 'null'],
])('an auction takes %s', (_rule, buys, sells, last, price) => {
  expect(String(auctionPrice(bookOf(buys, sells), ticks, dec(last)))).toBe(price);
});

test('an auction leaves the book uncrossed, and loses no share', () => {
  const price = fc.integer({ min: 200, max: 210 }).map((halves) => halves / 2);
  const orders = fc.array(fc.tuple(fc.integer({ min: 1, max: 9 }), price), { maxLength: 8 });
  const total = (entries) => sumOf(entries.map(({ remaining }) => remaining));
  fc.assert(
    fc.property(orders, orders, (buys, sells) => {
      const book = bookOf(buys, sells);
      const before = [total(book.buy), total(book.sell)];
      const crossing = auctionPrice(book, ticks, dec(102));
      const traded = sumOf(
        (crossing ? crossAt(book, crossing) : []).map(({ quantity }) => quantity),
      );
      expect([total(book.buy).plus(traded), total(book.sell).plus(traded)].join()).toBe(
        before.join(),
      );
      if (book.buy[0] && book.sell[0]) expect(book.buy[0].price.lt(book.sell[0].price)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
