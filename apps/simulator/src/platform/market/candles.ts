import type { PlatformCandleInterval } from '@sft/contract/protocols';
import { type Calendar, type Day, instantAt, MINUTE_MS, previousTradingDay } from '@sft/domain';
import { noise } from '../noise';
import type { Instrument } from './instrument';
import { type Bar, extendBar, flatBar } from './tape';

const INTERVAL_MINUTES = { '5m': 5, '30m': 30, '1h': 60, '1d': Infinity };
const SAMPLE_MS = 100_000;
const SAMPLES_PER_PAST_CANDLE = 8;

interface Slot {
  from: number;
  to: number;
  day: Day;
}

export interface History {
  calendar: Calendar;
  today: Day;
  now: number;
  /** What the curve gives for a time before the tape. */
  valueAt(at: number): number;
  /** Puts a value on the price grid, which costs far more than finding the value. */
  priceOf(value: number): string;
  /** Units traded in a usual minute. */
  volumePerMinute: number;
}

function slotsOn(calendar: Calendar, day: Day, interval: PlatformCandleInterval): Slot[] {
  const time = (minute: number) => instantAt(day, minute, calendar.zone).getTime();
  const step = INTERVAL_MINUTES[interval];
  const slots: Slot[] = [];
  for (const session of calendar.sessionsOn(day)) {
    const last = slots.at(-1);
    // The closing auction belongs to the candle before it, and a day's sessions to one daily candle.
    if (last && (session.phase === 'pre_close' || interval === '1d')) last.to = time(session.to);
    else if (session.phase === 'open') {
      for (let minute = session.from; minute < session.to; minute += step) {
        slots.push({ day, from: time(minute), to: time(Math.min(minute + step, session.to)) });
      }
    }
  }
  return slots;
}

function latestSlots(history: History, interval: PlatformCandleInterval, limit: number): Slot[] {
  const { calendar, today, now } = history;
  let slots = slotsOn(calendar, today, interval).filter((slot) => slot.from <= now);
  for (let day = today; slots.length < limit;) {
    day = previousTradingDay(calendar, day);
    slots = [...slotsOn(calendar, day, interval), ...slots];
  }
  return slots.slice(-limit);
}

/** The part of a slot that lies before the tape, drawn from the curve. */
function drawnBar(instrument: Instrument, history: History, slot: Slot): Bar | undefined {
  const until = Math.min(slot.to, instrument.tape.from, history.now);
  if (until <= slot.from) return undefined;
  // Today is sampled alike at every interval, so that its high and low agree with the statistics.
  const coarseMs = slot.day === history.today ? 0 : (until - slot.from) / SAMPLES_PER_PAST_CANDLE;
  const stepMs = Math.max(SAMPLE_MS, coarseMs);
  const first = history.valueAt(slot.from);
  let [highest, lowest, last, volume] = [first, first, first, 0];
  for (let at = slot.from; at < until; at += stepMs) {
    const spanMs = Math.min(stepMs, until - at);
    const bustle = 0.2 + 2.4 * noise(instrument.noiseKey, Math.floor(at / SAMPLE_MS)) ** 2;
    volume += (history.volumePerMinute * bustle * spanMs) / MINUTE_MS;
    last = history.valueAt(at + spanMs);
    highest = Math.max(highest, last);
    lowest = Math.min(lowest, last);
  }
  const { priceOf } = history;
  const prices = {
    open: priceOf(first),
    high: priceOf(highest),
    low: priceOf(lowest),
    close: priceOf(last),
  };
  return { at: slot.from, ...prices, volume };
}

/** The latest candles: the curve's history, then what the tape recorded. */
export function latestBars(
  instrument: Instrument,
  history: History,
  interval: PlatformCandleInterval,
  limit: number,
): Bar[] {
  const { bars: recorded, from: tapeFrom } = instrument.tape;
  const slots = latestSlots(history, interval, limit);
  let next = recorded.findIndex((bar) => bar.at >= (slots[0]?.from ?? 0));
  if (next < 0) next = recorded.length;
  let close = recorded[next - 1]?.close ?? history.priceOf(history.valueAt(tapeFrom));

  return slots.map((slot, index) => {
    const until = slots[index + 1]?.from ?? Infinity;
    let bar = drawnBar(instrument, history, slot);
    for (let part = recorded[next]; part && part.at < until; part = recorded[++next]) {
      if (bar) extendBar(bar, part);
      else bar = { ...part, at: slot.from };
    }
    bar ??= flatBar(slot.from, close);
    close = bar.close;
    return bar;
  });
}

/** Today's candle, or nothing before the first session opens. */
export function todaysBar(instrument: Instrument, history: History): Bar | undefined {
  const hasOpened = slotsOn(history.calendar, history.today, '1d').some(
    (slot) => slot.from <= history.now,
  );
  return hasOpened ? latestBars(instrument, history, '1d', 1)[0] : undefined;
}
