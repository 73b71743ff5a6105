import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { DIGITS, type KeypadKey } from './typed-number';

const THAI_DIGITS = '๑๒๓๔๕๖๗๘๙๐';

/** Keypads in the order they appeared: a PIN pad over an amount takes the keys from it. */
const keypads: object[] = [];

function keyOf({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): KeypadKey | undefined {
  if (ctrlKey || metaKey || altKey) return undefined;
  if (key === 'Backspace') return 'delete';
  if (key === '.') return key;
  return DIGITS.find((digit, index) => key === digit || key === THAI_DIGITS[index]);
}

/** Lets a computer's keyboard press the keypad in a browser. */
export function useKeyboardKeys(onKey: (key: KeypadKey) => void): void {
  const press = useEffectEvent(onKey);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listen = (event: KeyboardEvent) => {
      const key = keyOf(event);
      if (key && keypads.at(-1) === listen && !(event.target instanceof HTMLInputElement)) {
        press(key);
      }
    };
    keypads.push(listen);
    document.addEventListener('keydown', listen);
    return () => {
      keypads.splice(keypads.indexOf(listen), 1);
      document.removeEventListener('keydown', listen);
    };
  }, []);
}
