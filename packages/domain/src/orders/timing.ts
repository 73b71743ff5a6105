import type { AssetClass } from '../asset-class';
import {
  addBusinessDays,
  type Calendar,
  isTradingDay,
  type MarketPhase,
  nextPhaseStart,
  nextTradingDay,
} from '../calendars/calendar';
import type { Day } from '../time/day';
import { localTime, minuteOf } from '../time/zone';
import {
  canSendIn,
  CLASS_RULES,
  isTypeOffered,
  ORDER_TYPES,
  type OrderType,
  type Side,
} from './class-rules';
import type { InstrumentTerms } from './instrument-terms';

export const DEFAULT_CUT_OFF = '15:30';

/** The types that the ticket offers now, the default first. */
export function orderTypesFor(assetClass: AssetClass, phase: MarketPhase): OrderType[] {
  return ORDER_TYPES.filter((type) => isTypeOffered(assetClass, type, phase));
}

/** When a queued order will go out; null if it goes now. `phase` is the venue's word. */
export function queuedUntil(
  order: { assetClass: AssetClass; type: OrderType },
  market: { calendar: Calendar; phase: MarketPhase },
  now: Date,
): Date | null {
  if (canSendIn(order.assetClass, order.type, market.phase)) return null;
  const phases = CLASS_RULES[order.assetClass].phasesByType[order.type] ?? [];
  // A calendar without auctions still needs a time at which the order is checked again.
  return (
    nextPhaseStart(market.calendar, phases, now) ?? nextPhaseStart(market.calendar, ['open'], now)
  );
}

export function cutOffOf(fund: Pick<InstrumentTerms, 'cutOff' | 'sellCutOff'>, side: Side): string {
  return (side === 'sell' ? fund.sellCutOff : null) ?? fund.cutOff ?? DEFAULT_CUT_OFF;
}

/** The day whose NAV a fund order gets. From the cut-off minute on, that is the next one. */
export function navDateFor(calendar: Calendar, cutOff: string, now: Date): Day {
  const { day, minute } = localTime(now, calendar.zone);
  return isTradingDay(calendar, day) && minute < minuteOf(cutOff)
    ? day
    : nextTradingDay(calendar, day);
}

export function settlementDateFor(
  instrument: Pick<InstrumentTerms, 'assetClass' | 'settlementDays'>,
  calendar: Calendar,
  tradeDay: Day,
): Day {
  const days = instrument.settlementDays ?? CLASS_RULES[instrument.assetClass].settlementDays;
  return addBusinessDays(calendar, tradeDay, days);
}
