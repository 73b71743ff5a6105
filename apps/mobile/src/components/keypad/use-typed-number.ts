import { useCallback, useState } from 'react';
import { typeKey, type KeypadKey } from './typed-number';

export interface TypedNumber {
  /** Plain digits, such as "1500.5". Empty until something is typed. */
  text: string;
  press: (key: KeypadKey) => void;
  /** Puts in a suggested number, which the next digit replaces. */
  set: (text: string) => void;
  clear: () => void;
}

export function useTypedNumber(options: { decimals: number; initial?: string }): TypedNumber {
  const { decimals, initial = '' } = options;
  const [{ text }, setEntry] = useState({ text: initial, suggested: true });

  const press = useCallback(
    (key: KeypadKey) =>
      setEntry((entry) => {
        const start = entry.suggested && key !== 'delete' ? '' : entry.text;
        return { text: typeKey(start, key, decimals), suggested: false };
      }),
    [decimals],
  );
  const set = useCallback((next: string) => setEntry({ text: next, suggested: true }), []);
  const clear = useCallback(() => set(''), [set]);

  return { text, press, set, clear };
}
