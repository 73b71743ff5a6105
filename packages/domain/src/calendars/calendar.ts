import { addDays, type Day } from '../time/day';
import { instantAt, localTime, type Zone } from '../time/zone';

export const MARKET_PHASES = ['pre_open', 'open', 'intermission', 'pre_close', 'closed'] as const;
export type MarketPhase = (typeof MARKET_PHASES)[number];

/** Part of a trading day, in minutes since local midnight; `to` is excluded. */
export interface Session {
  phase: MarketPhase;
  from: number;
  to: number;
}

export interface Calendar {
  zone: Zone;
  /** In order and without gaps; empty when the market is shut all day. */
  sessionsOn(day: Day): readonly Session[];
  /** Whether money settles that day. */
  isBusinessDay(day: Day): boolean;
}

const LONGEST_CLOSURE_DAYS = 400;

function findDay(from: Day, step: 1 | -1, matches: (day: Day) => boolean): Day {
  for (let offset = 0; offset <= LONGEST_CLOSURE_DAYS; offset++) {
    const day = offset === 0 ? from : addDays(from, offset * step);
    if (matches(day)) return day;
  }
  throw new RangeError(`The calendar has no open day within a year of ${from}`);
}

export function isTradingDay(calendar: Calendar, day: Day): boolean {
  return calendar.sessionsOn(day).length > 0;
}

export function nextTradingDay(calendar: Calendar, after: Day): Day {
  return findDay(addDays(after, 1), 1, (day) => isTradingDay(calendar, day));
}

export function previousTradingDay(calendar: Calendar, before: Day): Day {
  return findDay(addDays(before, -1), -1, (day) => isTradingDay(calendar, day));
}

export function phaseAt(calendar: Calendar, now: Date): MarketPhase {
  const { day, minute } = localTime(now, calendar.zone);
  const session = calendar.sessionsOn(day).find(({ from, to }) => minute >= from && minute < to);
  return session?.phase ?? 'closed';
}

/** The market's own day: the latest that has begun. It lasts through the night and the weekend. */
export function tradingDayAt(calendar: Calendar, now: Date): Day {
  const { day, minute } = localTime(now, calendar.zone);
  const first = calendar.sessionsOn(day)[0];
  return first && minute >= first.from ? day : previousTradingDay(calendar, day);
}

/** When a trading day's first session starts and its last one ends. */
export function tradingHours(calendar: Calendar, day: Day): { opensAt: Date; closesAt: Date } {
  const sessions = calendar.sessionsOn(day);
  return {
    opensAt: instantAt(day, sessions[0]?.from, calendar.zone),
    closesAt: instantAt(day, sessions[sessions.length - 1]?.to, calendar.zone),
  };
}

/** When one of these phases next starts, after `now`. Null if the calendar has no such phase. */
export function nextPhaseStart(
  calendar: Calendar,
  phases: readonly MarketPhase[],
  now: Date,
): Date | null {
  const { day: today, minute } = localTime(now, calendar.zone);
  const startOn = (day: Day, after: number) => {
    const session = calendar
      .sessionsOn(day)
      .find(({ phase, from }) => from > after && phases.includes(phase));
    return session ? instantAt(day, session.from, calendar.zone) : null;
  };
  return startOn(today, minute) ?? startOn(nextTradingDay(calendar, today), -1);
}

/** The next session boundary after `now`. An always-open market has one at each midnight. */
export function nextPhaseChange(calendar: Calendar, now: Date): Date {
  const { day, minute } = localTime(now, calendar.zone);
  const boundary = calendar
    .sessionsOn(day)
    .flatMap(({ from, to }) => [from, to])
    .find((candidate) => candidate > minute);
  return boundary === undefined
    ? tradingHours(calendar, nextTradingDay(calendar, day)).opensAt
    : instantAt(day, boundary, calendar.zone);
}

export function addBusinessDays(calendar: Calendar, from: Day, count: number): Day {
  let day = from;
  for (let counted = 0; counted < count; counted++) {
    day = findDay(addDays(day, 1), 1, calendar.isBusinessDay);
  }
  return day;
}
