import {
  type AssetClass,
  type Calendar,
  type Day,
  type MarketPhase,
  nextPhaseChange,
  phaseAt,
  previousTradingDay,
  type TickTable,
  tickTableFor,
  tradingDayAt,
  tradingHours,
} from '@sft/domain';

/** What the calendar says from one phase change to the next. */
export interface MarketDay {
  day: Day;
  phase: MarketPhase;
  ticks: TickTable;
  previousCloseAt: number;
  closesAt: number;
  changesAt: number;
}

export function marketDayAt(assetClass: AssetClass, calendar: Calendar, now: number): MarketDay {
  const instant = new Date(now);
  const day = tradingDayAt(calendar, instant);
  return {
    day,
    phase: phaseAt(calendar, instant),
    ticks: tickTableFor(assetClass, day),
    previousCloseAt: tradingHours(calendar, previousTradingDay(calendar, day)).closesAt.getTime(),
    closesAt: tradingHours(calendar, day).closesAt.getTime(),
    changesAt: nextPhaseChange(calendar, instant).getTime(),
  };
}

export const isCallPhase = (phase: MarketPhase) => phase === 'pre_open' || phase === 'pre_close';
