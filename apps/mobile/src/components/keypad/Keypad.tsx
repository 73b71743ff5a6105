import { clsx } from 'clsx';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { FingerprintIcon } from 'phosphor-react-native/src/icons/Fingerprint';
import { memo, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Figure, Icon } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useT } from '@/i18n';
import { DIGITS, type KeypadKey } from './typed-number';
import { useKeyboardKeys } from './use-keyboard-keys';

interface KeypadProps {
  onKey: (key: KeypadKey) => void;
  /** Puts a decimal point at the bottom left. */
  decimal?: boolean;
  /** Puts a fingerprint there instead. */
  onBiometrics?: () => void;
  /** Lower keys, for a screen with much else to show. */
  compact?: boolean;
  disabled?: boolean;
  testID?: string;
}

const SHORT_SCREEN = 760;

export const Keypad = memo(function Keypad(props: KeypadProps) {
  const { onKey, decimal, onBiometrics, compact, disabled, testID = 'keypad' } = props;
  const t = useT();
  const isShort = useWindowDimensions().height < SHORT_SCREEN;
  const height = isShort ? (compact ? 'h-tap' : 'h-12') : compact ? 'h-12' : 'h-16';
  const shared = { height, disabled };
  useKeyboardKeys((key) => disabled || onKey(key));

  const character = (key: KeypadKey, label: string = key) => (
    <Key key={key} label={label} onPress={() => onKey(key)} {...shared}>
      <Figure size="key" allowFontScaling={false} className="select-none">
        {key}
      </Figure>
    </Key>
  );

  return (
    <View testID={testID} className={clsx('flex-row flex-wrap', disabled && 'opacity-40')}>
      {DIGITS.slice(0, 9).map((digit) => character(digit))}
      {decimal ? (
        character('.', t('confirm.decimalPoint'))
      ) : onBiometrics ? (
        <Key label={t('confirm.useBiometrics')} onPress={onBiometrics} {...shared}>
          <Icon icon={FingerprintIcon} size={28} />
        </Key>
      ) : (
        <View className="w-1/3" />
      )}
      {character('0')}
      <Key
        label={t('confirm.deleteDigit')}
        onPress={() => onKey('delete')}
        onLongPress={() => onKey('clear')}
        {...shared}
      >
        <Icon icon={BackspaceIcon} size={26} />
      </Key>
    </View>
  );
});

interface KeyProps {
  label: string;
  height: string;
  disabled?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

function Key({ label, height, onPress, ...rest }: KeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx('w-1/3 items-center justify-center rounded-pill active:bg-well', height)}
      onPress={() => {
        haptics.press();
        onPress();
      }}
      {...rest}
    />
  );
}
