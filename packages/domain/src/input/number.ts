import { dec, type Decimal, decimalPlaces, ZERO } from '../decimal';
import type { Refusal } from '../refusal';
import { plainText } from './digits';
import { accepted, type Parsed, refused } from './parsed';

/** Commas count only between groups of three, so that "20,50" is never read as 2050. */
const NUMBER = /^[+-]?(?:(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+)$/;
const CURRENCY_MARKS = /^[฿$]\s*|(?<=\d)(?:\.-)?(?: ?(?:บาท|baht))?$/gi;
const MAX_TYPED_LENGTH = 40;
const LARGEST = dec('999999999999');

export interface NumberRules {
  maxDecimals?: number;
  allowZero?: boolean;
}

/** Why a quantity, price or amount is unusable, or null. */
export function checkNumber(
  value: Decimal,
  { maxDecimals = 8, allowZero }: NumberRules = {},
): Refusal | null {
  if (allowZero ? value.lt(ZERO) : value.lte(ZERO)) return { code: 'not_positive', params: {} };
  if (value.gt(LARGEST)) return { code: 'number_too_large', params: {} };
  if (decimalPlaces(value) <= maxDecimals) return null;
  return maxDecimals === 0
    ? { code: 'whole_number_required', params: {} }
    : { code: 'too_many_decimals', params: { max: maxDecimals } };
}

/** Reads a positive number as people type it: "1,000", "๑๐๐", " 20.50 ", "฿500", "500 บาท", "500.-". */
export function parseNumber(typed: string, rules: NumberRules = {}): Parsed<Decimal> {
  const text = plainText(typed).replace(CURRENCY_MARKS, '');
  if (text === '') return refused('required');
  if (text.length > MAX_TYPED_LENGTH) return refused('invalid_number');
  if (!NUMBER.test(text)) {
    return refused(/^[\d.]*,[\d.,]*$/.test(text) ? 'ambiguous_comma' : 'invalid_number');
  }
  const value = dec(text.replace(/[+,]/g, ''));
  const refusal = checkNumber(value, rules);
  return refusal ? { ok: false, refusal } : accepted(value);
}

/** A sum of money: positive, to the satang or cent. */
export function parseAmount(typed: string): Parsed<Decimal> {
  return parseNumber(typed, { maxDecimals: 2 });
}
