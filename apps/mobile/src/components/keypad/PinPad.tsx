import { PIN_LENGTH } from '@sft/contract';
import { clsx } from 'clsx';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { FieldError, Text, useAnnouncement } from '@/components/ui';
import { useT } from '@/i18n';
import { usePalette } from '@/theme';
import { Keypad } from './Keypad';
import type { KeypadKey } from './typed-number';

interface PinPadProps {
  /** Called on the last digit. The pad then forgets the PIN. */
  onFilled: (pin: string) => void;
  prompt?: string;
  error?: string | null;
  busy?: boolean;
  onBiometrics?: () => void;
}

const SHAKE_OFFSETS = [8, -8, 6, -6, 0];
const SHAKE_STEP_MS = 50;

export function PinPad({ onFilled, prompt, error, busy, onBiometrics }: PinPadProps) {
  const t = useT();
  const palette = usePalette();
  // A ref, so that two keys pressed within one frame both count.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (!error) return;
    const steps = SHAKE_OFFSETS.map((to) => withTiming(to, { duration: SHAKE_STEP_MS }));
    offset.set(withSequence(...steps));
  }, [error, offset]);

  function press(key: KeypadKey) {
    if (key === '.') return;
    const pin =
      key === 'clear' ? '' : key === 'delete' ? digits.current.slice(0, -1) : digits.current + key;
    const complete = pin.length === PIN_LENGTH;
    digits.current = complete ? '' : pin;
    setCount(digits.current.length);
    if (complete) onFilled(pin);
  }

  const filled = busy ? PIN_LENGTH : count;
  const progress = t('confirm.digitsEntered', { count: filled, length: PIN_LENGTH });
  useAnnouncement(count > 0 ? progress : null);
  const emptyDot = error && count === 0 ? 'border-loss' : 'border-edge';
  return (
    <View className="gap-3">
      {prompt ? (
        <Text tone="ink-quiet" className="text-center">
          {prompt}
        </Text>
      ) : null}
      <Animated.View style={shake}>
        <View
          accessible
          role="img"
          aria-label={progress}
          aria-live="polite"
          className="flex-row justify-center gap-5 pt-3"
        >
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-4 w-4 rounded-pill border-2',
                index < filled ? 'border-action bg-action' : emptyDot,
              )}
            />
          ))}
        </View>
      </Animated.View>
      <View className="min-h-8 items-center justify-center">
        {busy ? (
          <ActivityIndicator aria-label={t('ui.loading')} color={palette['ink-quiet']} />
        ) : (
          <FieldError message={error} />
        )}
      </View>
      <Keypad testID="pin-pad" onKey={press} onBiometrics={onBiometrics} disabled={busy} />
    </View>
  );
}
