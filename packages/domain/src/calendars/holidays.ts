import type { Day } from '../time/day';

function daysOf(monthDaysByYear: Record<number, string>): ReadonlySet<Day> {
  return new Set(
    Object.entries(monthDaysByYear).flatMap(([year, monthDays]) =>
      monthDays.split(' ').map((monthDay) => `${year}-${monthDay}`),
    ),
  );
}

// Weekday closures as published. Closures announced later are added by the operator.

export const THAI_HOLIDAYS = daysOf({
  2025: '01-01 02-12 04-07 04-14 04-15 05-01 05-05 05-12 06-02 06-03 07-10 07-28 08-11 08-12 10-13 10-23 12-05 12-10 12-31',
  2026: '01-01 01-02 03-03 04-06 04-13 04-14 04-15 05-01 05-04 06-01 06-03 07-28 07-29 08-12 10-13 10-16 10-23 12-07 12-10 12-31',
  2027: '01-01 02-22 04-06 04-13 04-14 04-15 05-03 05-04 05-20 06-03 07-19 07-28 08-12 10-13 10-25 12-06 12-10 12-31',
});

export const US_HOLIDAYS = daysOf({
  2026: '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25',
  2027: '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24',
  2028: '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25',
});

export const US_HALF_DAYS = daysOf({ 2026: '11-27 12-24', 2027: '11-26', 2028: '07-03 11-24' });

export const HONG_KONG_HOLIDAYS = daysOf({
  2026: '01-01 02-17 02-18 02-19 04-03 04-06 04-07 05-01 05-25 06-19 07-01 10-01 10-19 12-25',
  2027: '01-01 02-08 02-09 03-26 03-29 04-05 05-13 06-09 07-01 09-16 10-01 10-08 12-27',
});

export const HONG_KONG_HALF_DAYS = daysOf({ 2026: '02-16 12-24 12-31', 2027: '02-05 12-24 12-31' });
