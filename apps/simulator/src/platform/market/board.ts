import type {
  FromPlatform,
  PlatformCandleInterval,
  PlatformMessage,
} from '@sft/contract/protocols';
import { type AssetClass, type Calendar, CLASS_RULES, dec, priceBand } from '@sft/domain';
import { noiseKey } from '../noise';
import { VENUE_KINDS } from '../venue-kinds';
import { type History, latestBars, todaysBar } from './candles';
import { type Instrument, isHalted, lastCutOff, onGrid, type VenueListing } from './instrument';
import { marketDayAt } from './market-day';
import { createPriceCurve, type CurvePins } from './price-curve';
import { recordTrade } from './tape';

export interface Broadcast {
  toAll(message: FromPlatform): void;
  toQuoteSubscribers(message: FromPlatform): void;
  toBookSubscribers(symbol: string, message: FromPlatform): void;
}

interface BoardOptions {
  assetClass: AssetClass;
  listings: readonly VenueListing[];
  calendar: Calendar;
  seed: number;
  now(): number;
  /** A live market's prices follow their curves; a scripted one's stay where they were put. */
  isLive: boolean;
  pins: CurvePins;
  broadcast: Broadcast;
}

export type Board = ReturnType<typeof createBoard>;

/** A venue's public face: its phase, and each instrument's price, limits, signs and history. */
export function createBoard(options: BoardOptions) {
  const { assetClass, calendar, now, isLive, broadcast } = options;
  const kind = VENUE_KINDS[assetClass];
  const { hasPriceBand, quantityDecimals } = CLASS_RULES[assetClass];
  const startedAt = now();
  let today = marketDayAt(assetClass, calendar, startedAt);
  let tradeCount = 0;
  const instruments = new Map(options.listings.map((listing) => [listing.symbol, list(listing)]));

  function list(listing: VenueListing): Instrument {
    const key = noiseKey(options.seed, listing.symbol);
    const pins = {
      from: pricedAt(listing, options.pins.from),
      to: pricedAt(listing, options.pins.to),
    };
    const instrument: Instrument = {
      listing,
      noiseKey: key,
      curve: createPriceCurve(key, Number(listing.price), kind.volatility, pins),
      quantityStep: dec(quantityDecimals > 0 ? `1e-${quantityDecimals}` : listing.lotSize),
      price: listing.price,
      previousClose: listing.price,
      closeIsScripted: false,
      band: null,
      signs: [],
      tape: { from: startedAt, bars: [], trades: [] },
    };
    if (isLive) followCurve(instrument, curvePrice(instrument, today.previousCloseAt));
    else setPreviousClose(instrument, listing.price);
    return instrument;
  }

  function pricedAt(listing: VenueListing, at: number) {
    return kind.dealing === 'nav' ? lastCutOff(listing, calendar, at) : at;
  }

  function valueAt({ curve, listing }: Instrument, at: number): number {
    return curve(pricedAt(listing, at));
  }

  function priceOf(value: number): string {
    return onGrid(today.ticks, value).toString();
  }

  function curvePrice(instrument: Instrument, at: number): string {
    return priceOf(valueAt(instrument, at));
  }

  function setPreviousClose(instrument: Instrument, price: string) {
    instrument.previousClose = price;
    instrument.band = hasPriceBand ? priceBand(today.ticks, price) : null;
  }

  function followCurve(instrument: Instrument, previousClose: string) {
    setPreviousClose(instrument, previousClose);
    const hasOpened = today.phase !== 'pre_open' || todaysBar(instrument, history(instrument));
    instrument.price = hasOpened
      ? curvePrice(instrument, Math.min(now(), today.closesAt))
      : previousClose;
  }

  function history(instrument: Instrument): History {
    return {
      calendar,
      today: today.day,
      now: now(),
      valueAt: (at) => valueAt(instrument, at),
      priceOf,
      volumePerMinute: kind.orderValue / 2 / Number(instrument.listing.price),
    };
  }

  function volumeText({ quantityStep }: Instrument, volume: number): string {
    const exact = dec(volume.toFixed(8));
    return exact.minus(exact.mod(quantityStep)).toString();
  }

  const marketState = (): PlatformMessage<'market_state'> => ({
    type: 'market_state',
    phase: today.phase,
    tradingDate: today.day,
    at: now(),
  });

  const quote = (instrument: Instrument): PlatformMessage<'quote'> => ({
    type: 'quote',
    symbol: instrument.listing.symbol,
    price: instrument.price,
    previousClose: instrument.previousClose,
    at: now(),
  });

  const reference = (instrument: Instrument): PlatformMessage<'reference'> => ({
    type: 'reference',
    symbol: instrument.listing.symbol,
    lotSize: String(instrument.listing.lotSize),
    ceiling: instrument.band?.ceiling.toString() ?? null,
    floor: instrument.band?.floor.toString() ?? null,
    tickSize: null,
    signs: instrument.signs,
    halted: isHalted(instrument),
  });

  /** A scripted close, or the last trade. After days away, a live market takes the curve's. */
  function startDay(instrument: Instrument, missedTheClose: boolean) {
    if (isLive && missedTheClose) {
      instrument.tape = { from: now(), bars: [], trades: [] };
      followCurve(instrument, curvePrice(instrument, today.previousCloseAt));
    } else {
      const { closeIsScripted, previousClose, price } = instrument;
      setPreviousClose(instrument, closeIsScripted ? previousClose : price);
      instrument.tape.trades = [];
    }
    instrument.closeIsScripted = false;
    broadcast.toQuoteSubscribers(reference(instrument));
    broadcast.toQuoteSubscribers(quote(instrument));
  }

  return {
    assetClass,
    kind,
    calendar,
    instruments,
    today: () => today,
    marketState,
    curvePrice,

    /** Takes up the phase, and if need be the day, that the clock has reached. */
    enterPhase() {
      const before = today;
      today = marketDayAt(assetClass, calendar, now());
      if (today.day !== before.day) {
        const missedTheClose = today.previousCloseAt !== before.closesAt;
        for (const instrument of instruments.values()) startDay(instrument, missedTheClose);
      }
      broadcast.toAll(marketState());
    },

    /** Moves the last price, and records a trade at it. */
    print(instrument: Instrument, price: string, quantity: string, side: 'buy' | 'sell' | null) {
      const { symbol } = instrument.listing;
      const at = now();
      const tradeId = `${startedAt.toString(36)}-${++tradeCount}`;
      const trade = { type: 'trade', symbol, tradeId, price, quantity, side, at } as const;
      instrument.price = price;
      recordTrade(instrument.tape, trade, Math.min(at, today.closesAt - 1));
      broadcast.toQuoteSubscribers(quote(instrument));
      broadcast.toBookSubscribers(symbol, trade);
    },

    scriptPreviousClose(instrument: Instrument, price: string) {
      setPreviousClose(instrument, price);
      instrument.closeIsScripted = today.phase === 'closed';
      broadcast.toQuoteSubscribers(reference(instrument));
    },

    setSigns(instrument: Instrument, signs: string[]) {
      instrument.signs = signs;
      broadcast.toQuoteSubscribers(reference(instrument));
    },

    snapshot(symbols?: string[]) {
      const chosen = symbols?.flatMap((symbol) => instruments.get(symbol) ?? []) ?? [
        ...instruments.values(),
      ];
      return {
        market: marketState(),
        ticks: today.ticks.map(({ from, tick }) => ({ from: String(from), tick: String(tick) })),
        references: chosen.map(reference),
        quotes: chosen.map(quote),
      };
    },

    statistics(instrument: Instrument): PlatformMessage<'statistics'> {
      const bar = todaysBar(instrument, history(instrument));
      return {
        type: 'statistics',
        symbol: instrument.listing.symbol,
        open: bar?.open ?? null,
        high: bar?.high ?? null,
        low: bar?.low ?? null,
        volume: volumeText(instrument, bar?.volume ?? 0),
        at: now(),
      };
    },

    candles(instrument: Instrument, interval: PlatformCandleInterval, limit: number) {
      return latestBars(instrument, history(instrument), interval, limit).map((bar) => ({
        ...bar,
        volume: volumeText(instrument, bar.volume),
      }));
    },
  };
}
