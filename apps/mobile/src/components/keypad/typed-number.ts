import { formatNumber } from '@sft/domain';

export const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'] as const;

export type KeypadKey = (typeof DIGITS)[number] | '.' | 'delete' | 'clear';

const MAX_WHOLE_DIGITS = 12;

/** The text after one more key. A key that could not be part of the number changes nothing. */
export function typeKey(text: string, key: KeypadKey, decimals: number): string {
  if (key === 'clear') return '';
  if (key === 'delete') return text.slice(0, -1);
  const [whole = '', fraction] = text.split('.');
  if (key === '.') return decimals === 0 || fraction !== undefined ? text : `${whole || '0'}.`;
  if (fraction !== undefined) return fraction.length < decimals ? text + key : text;
  if (whole === '0') return key;
  return whole.length < MAX_WHOLE_DIGITS ? text + key : text;
}

/** Groups the thousands and leaves the rest as typed, so that "1500." keeps its point. */
export function groupTyped(text: string): string {
  return text.replace(/^\d+/, (whole) => formatNumber(whole, 0));
}
