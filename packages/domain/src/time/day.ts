/** A calendar day with no time zone, as `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const BUDDHIST_ERA_OFFSET = 543;

export function dayFromUtcMs(utcMs: number): Day {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function utcMsOfDay(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`);
}

/** `month` counts from 1. Out-of-range parts roll over, so day 0 is the end of the month before. */
export function makeDay(year: number, month: number, dayOfMonth: number): Day {
  return dayFromUtcMs(Date.UTC(year, month - 1, dayOfMonth));
}

export function dayParts(day: Day): { year: number; month: number; dayOfMonth: number } {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function addDays(day: Day, count: number): Day {
  return dayFromUtcMs(utcMsOfDay(day) + count * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (utcMsOfDay(to) - utcMsOfDay(from)) / DAY_MS;
}

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(day: Day, count: number): Day {
  const { year, month, dayOfMonth } = dayParts(day);
  const lastDay = dayParts(makeDay(year, month + count + 1, 0)).dayOfMonth;
  return makeDay(year, month + count, Math.min(dayOfMonth, lastDay));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(utcMsOfDay(day)).getUTCDay();
}

export function isWeekend(day: Day): boolean {
  return weekdayOf(day) % 6 === 0;
}

export function weekdayOnOrAfter(day: Day, weekday: number): Day {
  return addDays(day, (weekday - weekdayOf(day) + 7) % 7);
}

export function ageOn(birthDay: Day, today: Day): number {
  const years = dayParts(today).year - dayParts(birthDay).year;
  return today.slice(5) < birthDay.slice(5) ? years - 1 : years;
}
