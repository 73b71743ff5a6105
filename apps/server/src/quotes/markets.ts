import type { MarketState } from '@sft/contract';
import type { PlatformMessage, PlatformTickStep } from '@sft/contract/protocols';
import {
  ASSET_CLASSES,
  type AssetClass,
  localTime,
  MINUTE_MS,
  nextPhaseStart,
  phaseAt,
  tradingDayAt,
  tradingHours,
} from '@sft/domain';
import type { Catalog } from '../catalog';
import type { Clock } from '../clock';
import type { Venues } from '../venues';

interface MarketsDeps {
  catalog: Catalog;
  clock: Clock;
  venues: Venues;
}

export interface Market {
  state: MarketState;
  /** When the current trading day began. */
  dayStartMs: number;
}

export type Markets = ReturnType<typeof createMarkets>;

/** Each market's phase: the venue's word while it is connected, and otherwise the calendar's. */
export function createMarkets(deps: MarketsDeps, onChange: (state: MarketState) => void) {
  const { catalog, clock, venues } = deps;
  const reported = new Map<AssetClass, PlatformMessage<'market_state'>>();
  const tickTables = new Map<AssetClass, PlatformTickStep[]>();
  const cached = new Map<AssetClass, Market & { minute: number }>();
  const announced = new Map<AssetClass, string>();

  function work(assetClass: AssetClass, now: Date): Market {
    const calendar = catalog.calendarOf(assetClass);
    const closedByOperator = calendar.extraHolidays.includes(localTime(now, calendar.zone).day);
    const venue = closedByOperator ? undefined : reported.get(assetClass);
    const phase = venue?.phase ?? phaseAt(calendar, now);
    const calendarDay = tradingDayAt(calendar, now);
    const nextOpen = phase === 'open' ? null : nextPhaseStart(calendar, ['open'], now);
    return {
      dayStartMs: tradingHours(calendar, calendarDay).opensAt.getTime(),
      state: {
        assetClass,
        phase,
        tradingDate: venue?.tradingDate ?? calendarDay,
        nextOpen: nextOpen?.toISOString() ?? null,
        available: venues.isConfigured(assetClass),
        connected: reported.has(assetClass),
        alwaysOpen: calendar.alwaysOpen,
        extraHolidays: calendar.extraHolidays,
        ticks: tickTables.get(assetClass) ?? [],
      },
    };
  }

  /** Every order and quote asks, and a calendar's answer holds for the whole minute. */
  function get(assetClass: AssetClass, now = clock.now()): Market {
    const minute = Math.floor(now.getTime() / MINUTE_MS);
    let market = cached.get(assetClass);
    if (market?.minute !== minute) {
      market = { ...work(assetClass, now), minute };
      cached.set(assetClass, market);
    }
    return market;
  }

  function announceChange(assetClass: AssetClass) {
    const { state } = get(assetClass);
    const text = JSON.stringify(state);
    if (announced.get(assetClass) === text) return;
    announced.set(assetClass, text);
    onChange(state);
  }

  function rework(assetClass: AssetClass) {
    cached.delete(assetClass);
    announceChange(assetClass);
  }
  catalog.onChange(() => ASSET_CLASSES.forEach(rework));

  return {
    get,
    announceChanges: () => ASSET_CLASSES.forEach(announceChange),
    report(
      assetClass: AssetClass,
      state: PlatformMessage<'market_state'>,
      ticks?: PlatformTickStep[],
    ) {
      reported.set(assetClass, state);
      if (ticks) tickTables.set(assetClass, ticks);
      rework(assetClass);
    },
    disconnect(assetClass: AssetClass) {
      reported.delete(assetClass);
      rework(assetClass);
    },
  };
}
