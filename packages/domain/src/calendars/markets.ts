import type { AssetClass } from '../asset-class';
import { type Day, isWeekend } from '../time/day';
import { BANGKOK, minuteOf, type Zone } from '../time/zone';
import type { Calendar, MarketPhase, Session } from './calendar';
import {
  HONG_KONG_HALF_DAYS,
  HONG_KONG_HOLIDAYS,
  THAI_HOLIDAYS,
  US_HALF_DAYS,
  US_HOLIDAYS,
} from './holidays';

interface Schedule {
  zone: Zone;
  sessions: readonly Session[];
  /** Absent for a market that never closes, weekends included. */
  holidays?: ReadonlySet<Day>;
  halfDays?: { days: ReadonlySet<Day>; sessions: readonly Session[] };
}

function session(phase: MarketPhase, from: string, to: string): Session {
  return { phase, from: minuteOf(from), to: minuteOf(to) };
}

const ALL_DAY = [session('open', '00:00', '24:00')];
const HONG_KONG_MORNING = session('open', '09:30', '12:00');

/** Funds take orders all business day; each fund's cut-off then decides which NAV they get. */
const FUND_DEALING: Schedule = { zone: BANGKOK, sessions: ALL_DAY, holidays: THAI_HOLIDAYS };

const SCHEDULES: Record<AssetClass, Schedule> = {
  th_stock: {
    zone: BANGKOK,
    holidays: THAI_HOLIDAYS,
    // SET ends each call at a random moment in its last five minutes; these are the latest ends.
    sessions: [
      session('pre_open', '09:30', '10:00'),
      session('open', '10:00', '12:30'),
      session('intermission', '12:30', '13:30'),
      session('pre_open', '13:30', '14:00'),
      session('open', '14:00', '16:30'),
      session('pre_close', '16:30', '16:40'),
    ],
  },
  us_stock: {
    zone: 'America/New_York',
    holidays: US_HOLIDAYS,
    sessions: [session('open', '09:30', '16:00')],
    halfDays: { days: US_HALF_DAYS, sessions: [session('open', '09:30', '13:00')] },
  },
  hk_stock: {
    zone: 'Asia/Hong_Kong',
    holidays: HONG_KONG_HOLIDAYS,
    sessions: [
      HONG_KONG_MORNING,
      session('intermission', '12:00', '13:00'),
      session('open', '13:00', '16:00'),
    ],
    halfDays: { days: HONG_KONG_HALF_DAYS, sessions: [HONG_KONG_MORNING] },
  },
  crypto: { zone: BANGKOK, sessions: ALL_DAY },
  fund: FUND_DEALING,
  tax_fund: FUND_DEALING,
  offshore_fund: FUND_DEALING,
  bond: { zone: BANGKOK, holidays: THAI_HOLIDAYS, sessions: [session('open', '09:00', '16:00')] },
};

export interface CalendarOptions {
  /** Closures that the built-in tables do not know. */
  extraHolidays?: Iterable<Day>;
  /** One long session every day, as in the sandbox. Settlement still counts real business days. */
  alwaysOpen?: boolean;
}

/** Build it once and keep it: it copies `extraHolidays`. */
export function calendarFor(assetClass: AssetClass, options: CalendarOptions = {}): Calendar {
  const { zone, sessions, holidays, halfDays } = SCHEDULES[assetClass];
  const extraHolidays = new Set(options.extraHolidays);
  const isBusinessDay = (day: Day) =>
    !extraHolidays.has(day) && !(holidays && (holidays.has(day) || isWeekend(day)));

  return {
    zone,
    isBusinessDay,
    sessionsOn(day) {
      if (options.alwaysOpen) return extraHolidays.has(day) ? [] : ALL_DAY;
      if (!isBusinessDay(day)) return [];
      return halfDays?.days.has(day) ? halfDays.sessions : sessions;
    },
  };
}
