import { isStockClass } from '../asset-class';
import type { TickTable } from '../prices/ticks';
import type { InstrumentTerms } from './instrument-terms';

/** What a venue's reference data says of one instrument. */
interface Reference {
  lotSize: string | null;
  tickSize: string | null;
}

/** An exchange changes a stock's lot by notice, so its word comes before the catalog's. */
export function withVenueLot<Instrument extends InstrumentTerms>(
  instrument: Instrument,
  reference?: Reference,
): Instrument {
  const lotSize = Number(reference?.lotSize ?? instrument.lotSize);
  const differs = lotSize !== instrument.lotSize && isStockClass(instrument.assetClass);
  return differs ? { ...instrument, lotSize } : instrument;
}

/** An instrument with a tick of its own, such as an ETF, is off its market's table. */
export function withVenueTick(ticks: TickTable | null | undefined, reference?: Reference) {
  return reference?.tickSize ? [{ from: '0', tick: reference.tickSize }] : ticks;
}
