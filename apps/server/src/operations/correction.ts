import type { Instrument } from '@sft/contract';
import {
  CLASS_RULES,
  ONE,
  payCurrencyOf,
  quantityStep,
  roundMoney,
  takeFromPosition,
  toThb,
  truncate,
  ZERO,
  type CashCurrency,
  type Day,
  type Decimal,
  type Position,
} from '@sft/domain';

/** An operator's request that cannot be carried out. Nothing has been changed. */
export class OperationRefused extends Error {}

/** Amounts for each unit are in the currency that the instrument is paid in. */
export type HoldingCorrection = { instrument: Instrument; userId?: string } & (
  | { kind: 'units'; userId: string; units: Decimal; unitCost?: Decimal }
  | { kind: 'dividend' | 'coupon'; perUnit: Decimal; taxRate: Decimal; heldOn?: Day }
  | { kind: 'split'; newUnits: Decimal; oldUnits: Decimal; closeBefore: Decimal }
  | { kind: 'maturity' | 'delisting' | 'odd_lot'; perUnit: Decimal }
);

export type Correction =
  { kind: 'cash'; userId: string; currency: CashCurrency; amount: Decimal } | HoldingCorrection;

/** Signed changes to one book. */
export interface Effect {
  units: Decimal;
  cost: Decimal;
  costThb: Decimal;
  cash: Decimal;
}

const NO_EFFECT: Effect = { units: ZERO, cost: ZERO, costThb: ZERO, cash: ZERO };
/** A split that does not divide evenly keeps its fraction, so that no value is lost. */
const SPLIT_DECIMALS = 4;

export const currencyOf = (correction: Correction): CashCurrency =>
  correction.kind === 'cash' ? correction.currency : payCurrencyOf(correction.instrument.currency);

export const isIncome = (correction: Correction) =>
  correction.kind === 'dividend' || correction.kind === 'coupon';

function removing(position: Position, units: Decimal, perUnit = ZERO): Effect {
  const { cost, costThb } = takeFromPosition(position, units).removed;
  const cash = roundMoney(units.times(perUnit));
  return { units: units.neg(), cost: cost.neg(), costThb: costThb.neg(), cash };
}

/** What a correction does to one holder. `rateThb` is asked only to cost units that are added. */
export function effectOn(
  correction: Correction,
  position: Position,
  rateThb: () => Decimal,
): Effect {
  const { quantity } = position;
  switch (correction.kind) {
    case 'cash':
      return { ...NO_EFFECT, cash: correction.amount };
    case 'units': {
      const { units, unitCost } = correction;
      if (units.lt(ZERO)) return removing(position, units.neg());
      if (!unitCost) throw new OperationRefused('Units that are added need a cost for each.');
      const cost = roundMoney(units.times(unitCost));
      return { ...NO_EFFECT, units, cost, costThb: toThb(cost, rateThb()) };
    }
    case 'dividend':
    case 'coupon': {
      const net = quantity.times(correction.perUnit).times(ONE.minus(correction.taxRate));
      return { ...NO_EFFECT, cash: roundMoney(net) };
    }
    case 'split': {
      const { newUnits, oldUnits, instrument } = correction;
      const decimals = Math.max(
        SPLIT_DECIMALS,
        CLASS_RULES[instrument.assetClass].quantityDecimals,
      );
      const after = truncate(quantity.times(newUnits).div(oldUnits), decimals);
      return { ...NO_EFFECT, units: after.minus(quantity) };
    }
    case 'odd_lot':
      return removing(
        position,
        quantity.mod(quantityStep(correction.instrument)),
        correction.perUnit,
      );
    case 'maturity':
    case 'delisting':
      return removing(position, quantity, correction.perUnit);
  }
}
