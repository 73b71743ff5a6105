import { plainText } from '@sft/domain';
import { clsx } from 'clsx';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { Figure } from './Figure';
import { SheetAwareInput } from './SheetAwareInput';

const LENGTH = 6;

const digitsOf = (text: string) => plainText(text).replace(/\D/g, '').slice(0, LENGTH);

const styles = StyleSheet.create({
  // iOS sends no touches to a view that is wholly clear.
  cover: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent', fontSize: 16 },
});

interface OtpEntryProps {
  label: string;
  /** Pass it to clear or fill the boxes from outside. */
  value?: string;
  onChange?: (code: string) => void;
  onFilled?: (code: string) => void;
  error?: string | null;
}

/** Six boxes under one real input, so that paste, SMS autofill and screen readers all work. */
export function OtpEntry({ label, value, onChange, onFilled, error }: OtpEntryProps) {
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  const code = value ?? typed;

  function change(text: string) {
    const next = digitsOf(text);
    if (next === code) return;
    setTyped(next);
    onChange?.(next);
    if (next.length === LENGTH) onFilled?.(next);
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row justify-between gap-2">
          {Array.from({ length: LENGTH }, (_, index) => {
            const current = focused && index === Math.min(code.length, LENGTH - 1);
            return (
              <View
                key={index}
                className={clsx(
                  'min-h-16 max-w-14 flex-1 items-center justify-center rounded-field bg-well',
                  current ? 'border-2' : 'border',
                  error ? 'border-loss' : current ? 'border-action' : 'border-edge',
                )}
              >
                <Figure size="key">{code[index] ?? ''}</Figure>
              </View>
            );
          })}
        </View>
        <SheetAwareInput
          aria-label={label}
          value={code}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          style={styles.cover}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
