import {
  type Day,
  DAY_MS,
  dayFromUtcMs,
  makeDay,
  MINUTE_MS,
  utcMsOfDay,
  weekdayOnOrAfter,
} from './day';

/** The zones of our markets. Their rules are spelt out because `Intl` is slow and uneven on Hermes. */
export type Zone = 'Asia/Bangkok' | 'Asia/Hong_Kong' | 'America/New_York';

export const BANGKOK: Zone = 'Asia/Bangkok';

const HOUR_MS = 60 * MINUTE_MS;

/** Daylight time runs from 02:00 on March's second Sunday to 02:00 on November's first. */
function newYorkOffsetMs(utcMs: number): number {
  const year = new Date(utcMs).getUTCFullYear();
  const startMs = utcMsOfDay(weekdayOnOrAfter(makeDay(year, 3, 8), 0)) + 7 * HOUR_MS;
  const endMs = utcMsOfDay(weekdayOnOrAfter(makeDay(year, 11, 1), 0)) + 6 * HOUR_MS;
  return (utcMs >= startMs && utcMs < endMs ? -4 : -5) * HOUR_MS;
}

function offsetMs(zone: Zone, utcMs: number): number {
  if (zone === 'America/New_York') return newYorkOffsetMs(utcMs);
  return (zone === BANGKOK ? 7 : 8) * HOUR_MS;
}

export interface LocalTime {
  day: Day;
  /** Whole minutes since local midnight. */
  minute: number;
}

export function localTime(instant: Date, zone: Zone = BANGKOK): LocalTime {
  const localMs = instant.getTime() + offsetMs(zone, instant.getTime());
  return { day: dayFromUtcMs(localMs), minute: Math.floor((localMs % DAY_MS) / MINUTE_MS) };
}

export function bangkokDay(instant: Date): Day {
  return localTime(instant).day;
}

/** The instant at which a zone's clocks show `minute` minutes past midnight on `day`. */
export function instantAt(day: Day, minute = 0, zone: Zone = BANGKOK): Date {
  const localMs = utcMsOfDay(day) + minute * MINUTE_MS;
  return new Date(localMs - offsetMs(zone, localMs - offsetMs(zone, localMs)));
}

/** `'15:30'` is 930. */
export function minuteOf(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}
