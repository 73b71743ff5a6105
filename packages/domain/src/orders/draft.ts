import type { Calendar, MarketPhase } from '../calendars/calendar';
import type { Numeric } from '../decimal';
import type { TickTable } from '../prices/ticks';
import type { OrderType, Side } from './class-rules';
import type { FxRates } from './fx';
import type { InstrumentTerms } from './instrument-terms';

/** An order as the investor wrote it. A fund is sold by `amount`, or by `quantity` for everything. */
export interface OrderDraft {
  side: Side;
  type: OrderType;
  quantity?: Numeric | null;
  amount?: Numeric | null;
  limitPrice?: Numeric | null;
  /** The "I understand" for an instrument above the investor's risk level. */
  acceptRisk?: boolean | null;
}

/** The market in one instrument. Where the venue gave no ticks or band, our own tables apply. */
export interface MarketFacts {
  phase: MarketPhase;
  calendar: Calendar;
  /** The last price or NAV. */
  price?: Numeric | null;
  previousClose?: Numeric | null;
  bestBid?: Numeric | null;
  bestOffer?: Numeric | null;
  ceiling?: Numeric | null;
  floor?: Numeric | null;
  ticks?: TickTable | null;
  signs?: readonly string[];
  halted?: boolean;
  rates?: FxRates;
}

/** What is free in the book that the order draws on. */
export interface FreeBalances {
  /** In the paying currency. */
  cash: Numeric;
  units: Numeric;
}

export interface TradeFacts {
  instrument: InstrumentTerms;
  market: MarketFacts;
  balances: FreeBalances;
  now: Date;
}
