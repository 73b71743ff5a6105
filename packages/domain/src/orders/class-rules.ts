import type { AssetClass } from '../asset-class';
import type { MarketPhase } from '../calendars/calendar';
import { dec, type Decimal } from '../decimal';

export const ORDER_TYPES = ['limit', 'market', 'ato', 'atc', 'amount'] as const;
export type OrderType = (typeof ORDER_TYPES)[number];
export type Side = 'buy' | 'sell';

export interface ClassRules {
  /** What the investor types into the ticket. */
  entry: 'quantity' | 'amount' | 'face_value';
  /** The class's order types, the default first, each with the phases in which a venue takes it. */
  phasesByType: Partial<Record<OrderType, readonly MarketPhase[]>>;
  /** Zero means whole lots. */
  quantityDecimals: number;
  /** A fraction of the value, tax included. An instrument's own rate replaces it. */
  feeRate: Decimal;
  /** The line on which the fee is shown. */
  feeLine: 'commission' | 'regulatory';
  /** Whether the exchange sets a daily ceiling and floor. */
  hasPriceBand: boolean;
  /** Business days until a trade settles. An instrument's own figure replaces it. */
  settlementDays: number;
  /** For instruments that come without one. Each fund must be rated on its own. */
  defaultRiskLevel: number | null;
}

const THAI_REGULATORY_RATE = '0.00007';
const WITH_VAT = '1.07';

const CONTINUOUS = {
  entry: 'quantity',
  phasesByType: { limit: ['open'], market: ['open'] },
  quantityDecimals: 0,
  feeLine: 'commission',
  hasPriceBand: false,
} as const;

const FUND: ClassRules = {
  entry: 'amount',
  phasesByType: { amount: ['open'] },
  quantityDecimals: 4,
  feeRate: dec(0),
  feeLine: 'commission',
  hasPriceBand: false,
  settlementDays: 3,
  defaultRiskLevel: null,
};

export const CLASS_RULES: Record<AssetClass, ClassRules> = {
  th_stock: {
    entry: 'quantity',
    phasesByType: {
      limit: ['pre_open', 'open', 'pre_close'],
      market: ['open'],
      ato: ['pre_open'],
      atc: ['pre_close'],
    },
    quantityDecimals: 0,
    feeRate: dec(THAI_REGULATORY_RATE).times(WITH_VAT),
    feeLine: 'regulatory',
    hasPriceBand: true,
    settlementDays: 2,
    defaultRiskLevel: 5,
  },
  us_stock: { ...CONTINUOUS, feeRate: dec('0.001'), settlementDays: 1, defaultRiskLevel: 6 },
  hk_stock: { ...CONTINUOUS, feeRate: dec('0.0025'), settlementDays: 2, defaultRiskLevel: 6 },
  crypto: {
    ...CONTINUOUS,
    quantityDecimals: 8,
    feeRate: dec('0.0025'),
    settlementDays: 0,
    defaultRiskLevel: 8,
  },
  fund: FUND,
  tax_fund: FUND,
  offshore_fund: { ...FUND, settlementDays: 5 },
  bond: {
    ...CONTINUOUS,
    entry: 'face_value',
    feeRate: dec('0.001'),
    settlementDays: 2,
    defaultRiskLevel: 4,
  },
};

/** Whether the venue takes this type right now. If not, the order waits in the queue. */
export function canSendIn(assetClass: AssetClass, type: OrderType, phase: MarketPhase): boolean {
  return CLASS_RULES[assetClass].phasesByType[type]?.includes(phase) ?? false;
}

/** While the market pauses every type can be queued; while it trades, only those that it takes. */
export function isTypeOffered(
  assetClass: AssetClass,
  type: OrderType,
  phase: MarketPhase,
): boolean {
  const phases = CLASS_RULES[assetClass].phasesByType[type];
  if (!phases) return false;
  return phase === 'closed' || phase === 'intermission' || phases.includes(phase);
}
