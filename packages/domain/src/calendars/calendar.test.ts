import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calendarFor,
  instantAt,
  isQuoteStale,
  localTime,
  navDateFor,
  nextPhaseChange,
  phaseAt,
  queuedUntil,
  settlementDateFor,
  tradingDayAt,
} from '..';
import { bangkok, SEEDED } from '../../testing/facts';

const set = calendarFor('th_stock');

test.each([
  ['th_stock', '2027-01-06 09:29', 'closed'],
  ['th_stock', '2027-01-06 09:30', 'pre_open'],
  ['th_stock', '2027-01-06 10:00', 'open'],
  ['th_stock', '2027-01-06 12:30', 'intermission'],
  ['th_stock', '2027-01-06 13:30', 'pre_open'],
  ['th_stock', '2027-01-06 16:29', 'open'],
  ['th_stock', '2027-01-06 16:30', 'pre_close'],
  ['th_stock', '2027-01-06 16:40', 'closed'],
  ['th_stock', '2027-04-13 11:00', 'closed'],
  ['us_stock', '2027-01-09 02:00', 'open'],
  ['us_stock', '2027-03-12 21:00', 'closed'],
  ['us_stock', '2027-03-15 21:00', 'open'],
  ['us_stock', '2027-01-18 23:00', 'closed'],
  ['us_stock', '2027-11-27 01:30', 'closed'],
  ['hk_stock', '2027-01-06 08:30', 'open'],
  ['hk_stock', '2027-01-06 11:30', 'intermission'],
  ['hk_stock', '2027-02-05 13:00', 'closed'],
  ['crypto', '2027-01-10 03:00', 'open'],
  ['bond', '2027-01-06 16:00', 'closed'],
])('%s at %s in Bangkok is %s', (assetClass, time, phase) => {
  expect(phaseAt(calendarFor(assetClass), bangkok(time))).toBe(phase);
});

test("our zone rules agree with the platform's time zone database", () => {
  const instants = fc.integer({ min: Date.UTC(2010, 0) / 1000, max: Date.UTC(2037, 0) / 1000 });
  for (const timeZone of ['America/New_York', 'Asia/Hong_Kong', 'Asia/Bangkok']) {
    const oracle = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const agrees = (seconds) => {
      const { day, minute } = localTime(new Date(seconds * 1000), timeZone);
      expect(oracle.format(instantAt(day, minute, timeZone))).toBe(oracle.format(seconds * 1000));
    };
    fc.assert(fc.property(instants, agrees), SEEDED);
  }
});

test.each([
  ['limit', '2027-01-06 10:30', null],
  ['limit', '2027-01-06 12:45', '2027-01-06 13:30'],
  ['market', '2027-01-06 12:45', '2027-01-06 14:00'],
  ['atc', '2027-01-06 12:45', '2027-01-06 16:30'],
  ['ato', '2027-01-08 18:00', '2027-01-11 09:30'],
  ['market', '2027-04-12 18:00', '2027-04-16 10:00'],
])('a Thai %s order at %s is queued until %s', (type, time, until) => {
  const now = bangkok(time);
  const market = { calendar: set, phase: phaseAt(set, now) };
  expect(queuedUntil({ assetClass: 'th_stock', type }, market, now)).toEqual(
    until && bangkok(until),
  );
});

test("a market's day lasts until its next one begins", () => {
  expect(tradingDayAt(set, bangkok('2027-01-11 09:29'))).toBe('2027-01-08');
  expect(tradingDayAt(set, bangkok('2027-01-11 09:30'))).toBe('2027-01-11');
  expect(tradingDayAt(calendarFor('us_stock'), bangkok('2027-01-09 02:00'))).toBe('2027-01-08');
});

test('the next change of phase skips the weekend', () => {
  expect(nextPhaseChange(set, bangkok('2027-01-08 16:30'))).toEqual(bangkok('2027-01-08 16:40'));
  expect(nextPhaseChange(set, bangkok('2027-01-08 16:40'))).toEqual(bangkok('2027-01-11 09:30'));
});

test('T+2 counts business days, without weekends, holidays or added closures', () => {
  const settles = (day, calendar = set) =>
    settlementDateFor({ assetClass: 'th_stock' }, calendar, day);
  expect(settles('2027-01-06')).toBe('2027-01-08');
  expect(settles('2027-01-07')).toBe('2027-01-11');
  expect(settles('2027-04-09')).toBe('2027-04-16');
  expect(settles('2027-01-06', calendarFor('th_stock', { extraHolidays: ['2027-01-07'] }))).toBe(
    '2027-01-11',
  );
});

test('the always-open calendar trades on a Sunday night and still settles on business days', () => {
  const sandbox = calendarFor('th_stock', { alwaysOpen: true });
  const now = bangkok('2027-01-10 23:59');
  expect(phaseAt(sandbox, now)).toBe('open');
  expect(nextPhaseChange(sandbox, now)).toEqual(bangkok('2027-01-11 00:00'));
  expect(settlementDateFor({ assetClass: 'th_stock' }, sandbox, '2027-01-10')).toBe('2027-01-12');
});

test.each([
  ['2027-01-08 15:29', '2027-01-08'],
  ['2027-01-08 15:30', '2027-01-11'],
  ['2027-01-09 09:00', '2027-01-11'],
])('a fund order at %s takes the NAV of %s', (time, day) => {
  expect(navDateFor(calendarFor('fund'), '15:30', bangkok(time))).toBe(day);
});

test('a frozen feed goes stale after a minute, but not over lunch, and a NAV never does', () => {
  const staleAt = (time, assetClass = 'th_stock') => {
    const now = bangkok(`2027-01-06 ${time}`);
    const phase = phaseAt(calendarFor(assetClass), now);
    return isQuoteStale({ asOf: bangkok('2027-01-06 10:15:00'), assetClass, phase }, now);
  };
  expect(['10:16:00', '10:16:01', '13:00:00'].map((time) => staleAt(time))).toEqual([
    false,
    true,
    false,
  ]);
  expect(staleAt('11:00:00', 'fund')).toBe(false);
});
