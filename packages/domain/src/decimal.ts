import Big from 'big.js';

export type Decimal = Big;

/** Rules take decimals as they come from the wire or SQL too, so callers need not convert. */
export type Numeric = Decimal | string;

// A constructor of our own, so that no other user of big.js can change these settings.
const Exact = Big();
Exact.DP = 20;
// The wire and SQL take plain digits: never print an exponent.
Exact.NE = -1e6;
Exact.PE = 1e6;

export function dec(value: Numeric | number): Decimal {
  return typeof value === 'object' && value.constructor === Exact ? value : new Exact(value);
}

export const ZERO = dec(0);
export const ONE = dec(1);

export const minOf = (a: Decimal, b: Decimal): Decimal => (a.lte(b) ? a : b);
export const maxOf = (a: Decimal, b: Decimal): Decimal => (a.gte(b) ? a : b);

export function sumOf(values: readonly Numeric[]): Decimal {
  return values.reduce<Decimal>((total, value) => total.plus(value), ZERO);
}

export function roundHalfUp(value: Numeric, decimals: number): Decimal {
  return dec(value).round(decimals, Big.roundHalfUp);
}

export function truncate(value: Numeric, decimals: number): Decimal {
  return dec(value).round(decimals, Big.roundDown);
}

/** To the satang or cent, half up. */
export function roundMoney(value: Numeric): Decimal {
  return roundHalfUp(value, 2);
}

/** Trailing zeros do not count: 20.50 has one. */
export function decimalPlaces(value: Decimal): number {
  return Math.max(0, value.c.length - value.e - 1);
}

/** `part` in percentage points of `whole`, to two places; null when there is no whole. */
export function percentOf(part: Numeric, whole: Numeric): Decimal | null {
  return ZERO.eq(whole) ? null : roundHalfUp(dec(part).times(100).div(whole), 2);
}
