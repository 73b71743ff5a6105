import Big from 'big.js';

export type Decimal = Big;

// A constructor of our own, so that no other user of big.js can change these settings.
const Exact = Big();
Exact.DP = 20;
// The wire and SQL take plain digits: never print an exponent.
Exact.NE = -1e6;
Exact.PE = 1e6;

export function dec(value: string | number | Decimal): Decimal {
  return new Exact(value);
}

export const ZERO = dec(0);

export const minOf = (a: Decimal, b: Decimal): Decimal => (a.lte(b) ? a : b);
export const maxOf = (a: Decimal, b: Decimal): Decimal => (a.gte(b) ? a : b);
