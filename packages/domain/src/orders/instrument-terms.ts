import type { AssetClass, Currency } from '../asset-class';
import { dec, type Decimal, maxOf, type Numeric } from '../decimal';
import type { Day } from '../time/day';
import { CLASS_RULES } from './class-rules';

/** What the rules need to know of an instrument. The API's `Instrument` fits it. */
export interface InstrumentTerms {
  assetClass: AssetClass;
  currency: Currency;
  riskLevel: number | null;
  lotSize: number;
  /** In the instrument's currency. */
  minAmount?: Numeric | null;
  feeRate?: Numeric | null;
  /** `HH:MM` in Bangkok. */
  cutOff?: string | null;
  sellCutOff?: string | null;
  settlementDays?: number | null;
  couponRate?: Numeric | null;
  couponsPerYear?: number | null;
  maturity?: Day | null;
  control?: 'normal' | 'sell_only' | 'off';
  /** False when no venue is connected for the class. */
  available?: boolean;
}

export function feeRateOf(instrument: Pick<InstrumentTerms, 'assetClass' | 'feeRate'>): Decimal {
  return dec(instrument.feeRate ?? CLASS_RULES[instrument.assetClass].feeRate);
}

/** The smallest difference between two valid quantities: a lot, or the last decimal place. */
export function quantityStep(instrument: Pick<InstrumentTerms, 'assetClass' | 'lotSize'>): Decimal {
  const { quantityDecimals } = CLASS_RULES[instrument.assetClass];
  return quantityDecimals === 0 ? dec(instrument.lotSize) : dec(`1e-${quantityDecimals}`);
}

/** Below this an order's value could round to nothing. */
const SMALLEST_ORDER = dec('0.10');

export function minimumOrderOf({ minAmount }: Pick<InstrumentTerms, 'minAmount'>): Decimal {
  return minAmount ? maxOf(dec(minAmount), SMALLEST_ORDER) : SMALLEST_ORDER;
}
