import { BUDDHIST_ERA_OFFSET, type Day, dayParts, makeDay } from '../time/day';
import { LONG_MONTHS, SHORT_MONTHS } from '../time/month-names';
import { plainText } from './digits';
import { accepted, type Parsed, refused } from './parsed';

const FIRST_BUDDHIST_YEAR = 2400;
const MAX_TYPED_LENGTH = 40;

const MONTH_BY_NAME = new Map(
  [SHORT_MONTHS.en, SHORT_MONTHS.th, LONG_MONTHS.en, LONG_MONTHS.th].flatMap((names) =>
    names.map((name, index) => [name.toLowerCase().replace(/\./g, ''), index + 1] as const),
  ),
);

/** Day, month and year as typed, in that order. */
function splitDate(text: string): string[] {
  const yearFirst = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/.exec(text);
  if (yearFirst) return yearFirst.slice(1).reverse();
  const dayFirst =
    /^(\d{2})(\d{2})(\d{4})$/.exec(text) ??
    /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d+)$/.exec(text) ??
    /^(\d{1,2})[-/ ]*([a-zก-๎.]+)[-/, ]*(?:[พค]\.?ศ\.? *)?(\d+)$/.exec(text);
  return dayFirst?.slice(1) ?? [];
}

/** Reads "29/02/2543", "29022000", "29 ก.พ. 2543" or "2000-02-29", in either era. */
export function parseDate(typed: string): Parsed<Day> {
  const text = plainText(typed).toLowerCase();
  if (text === '') return refused('required');
  const [dayText, monthText, yearText] = text.length > MAX_TYPED_LENGTH ? [] : splitDate(text);
  if (!dayText || !monthText || !yearText) return refused('invalid_date');
  // "43" could be 1943 or 2543.
  if (yearText.length !== 4) return refused('four_digit_year_required');

  const typedYear = Number(yearText);
  const year = typedYear >= FIRST_BUDDHIST_YEAR ? typedYear - BUDDHIST_ERA_OFFSET : typedYear;
  const month = MONTH_BY_NAME.get(monthText.replace(/\./g, '')) ?? Number(monthText);
  if (!(year >= 1900 && year < 2200 && month >= 1 && month <= 12)) return refused('invalid_date');

  const day = makeDay(year, month, Number(dayText));
  return dayParts(day).dayOfMonth === Number(dayText) ? accepted(day) : refused('invalid_date');
}
