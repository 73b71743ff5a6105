import {
  type Calendar,
  type Day,
  type Decimal,
  DEFAULT_CUT_OFF,
  floorToTick,
  instantAt,
  maxOf,
  minOf,
  minuteOf,
  previousTradingDay,
  type PriceBand,
  tickAt,
  type TickTable,
  tradingDayAt,
} from '@sft/domain';
import type { PriceCurve } from './price-curve';
import type { Tape } from './tape';

export interface VenueListing {
  symbol: string;
  lotSize: number;
  /** The close before the simulator first starts. */
  price: string;
  /** A fund's dealing cut-off, as `HH:MM` in Bangkok. */
  cutOff?: string | null;
}

export interface Instrument {
  listing: VenueListing;
  noiseKey: number;
  curve: PriceCurve;
  /** Quantities are multiples of this. */
  quantityStep: Decimal;
  price: string;
  previousClose: string;
  /** A script set the coming day's previous close while the market was shut. */
  closeIsScripted: boolean;
  band: PriceBand | null;
  signs: string[];
  tape: Tape;
}

const HALTING_SIGNS = ['H', 'SP', 'P'];

export const isHalted = ({ signs }: Instrument) =>
  signs.some((sign) => HALTING_SIGNS.includes(sign));

/** The valid price at or just under a fair value. */
export function onGrid(ticks: TickTable, value: number, band: PriceBand | null = null): Decimal {
  const price = maxOf(floorToTick(ticks, value.toFixed(6)), tickAt(ticks, '0'));
  return band ? minOf(maxOf(price, band.floor), band.ceiling) : price;
}

/** About `value` worth of an instrument, and at least its smallest quantity. */
export function quantityWorth(instrument: Instrument, value: number): Decimal {
  const steps = value / Number(instrument.price) / instrument.quantityStep.toNumber();
  const rounded = Math.max(1, Math.round(Number(steps.toPrecision(4))));
  return instrument.quantityStep.times(rounded);
}

export function cutOffOn({ cutOff }: VenueListing, day: Day): number {
  return instantAt(day, minuteOf(cutOff ?? DEFAULT_CUT_OFF)).getTime();
}

/** The cut-off whose NAV is a fund's price at `at`. */
export function lastCutOff(listing: VenueListing, calendar: Calendar, at: number): number {
  const day = tradingDayAt(calendar, new Date(at));
  const today = cutOffOn(listing, day);
  return today <= at ? today : cutOffOn(listing, previousTradingDay(calendar, day));
}
