import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { isOnTick, priceBand, tickTableFor } from '..';

function tradingDays(file) {
  return parse(readFileSync(join(process.env.REAL_DATA_DIR, file)), { columns: true }).map(
    (row) => ({
      ...row,
      ticks: tickTableFor('th_stock', row.date.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3')),
    }),
  );
}

test('every price that SET printed in a year is on the grid of its date', () => {
  const days = tradingDays('set_daily_ohlc_2016-10_2017-10.csv');
  const offGrid = days.filter(({ ticks, open, high, low, close }) =>
    [open, high, low, close].some((price) => !isOnTick(ticks, price)),
  );
  expect(days).toHaveLength(6708);
  expect(offGrid).toEqual([]);
});

test("our band matches the days on which stocks hit SET's ceiling or floor", () => {
  const fits = {
    high_at_ceiling: ({ high }, { ceiling }) => ceiling.eq(high),
    low_at_floor: ({ low }, { floor }) => floor.eq(low),
    outside: ({ high, low }, { ceiling, floor }) => ceiling.lt(high) || floor.gt(low),
  };
  const matched = { high_at_ceiling: 0, low_at_floor: 0, outside: 0 };
  for (const day of tradingDays('set_limit_days_2015_2016.csv')) {
    if (fits[day.label](day, priceBand(day.ticks, day.prev_close))) matched[day.label]++;
  }
  expect(matched).toEqual({ high_at_ceiling: 291, low_at_floor: 64, outside: 44 });
});
