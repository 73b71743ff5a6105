import { withoutSeparators } from './digits';
import { accepted, type Parsed, refused } from './parsed';

/** The thirteenth digit of a Thai national ID, from its first twelve. */
export function nationalIdCheckDigit(digits: string): string {
  let weighted = 0;
  for (let index = 0; index < 12; index++) weighted += Number(digits[index]) * (13 - index);
  return String((11 - (weighted % 11)) % 10);
}

export function parseNationalId(typed: string): Parsed<string> {
  const digits = withoutSeparators(typed);
  if (digits === '') return refused('required');
  if (!/^\d{13}$/.test(digits)) return refused('national_id_length');
  const isIssuable = /^[1-8]/.test(digits) && digits[12] === nationalIdCheckDigit(digits);
  return isIssuable ? accepted(digits) : refused('invalid_national_id');
}

/** Grouped as on the card: 1-2345-67890-12-1. */
export function formatNationalId(digits: string): string {
  return digits.replace(/^(\d)(\d{4})(\d{5})(\d{2})(\d)$/, '$1-$2-$3-$4-$5');
}
