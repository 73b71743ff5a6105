import { clsx } from 'clsx';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';
import { useT } from '@/i18n';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** A unit, after the value. */
  suffix?: string;
  /** Hides the text, and offers to show it. */
  secret?: boolean;
}

export function Field({ label, error, hint, suffix, secret, className, ...input }: FieldProps) {
  const t = useT();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label" tone="ink-soft">
        {label}
      </Text>
      <View
        className={clsx(
          'min-h-14 flex-row items-center gap-2 rounded-field border pl-4',
          secret ? 'pr-1' : 'pr-4',
          error ? 'border-loss' : focused ? 'border-action' : 'border-edge',
          focused ? 'bg-page' : 'bg-well',
        )}
      >
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={secret && !revealed}
          autoCapitalize={secret ? 'none' : undefined}
          autoCorrect={false}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix ? <Text tone="ink-quiet">{suffix}</Text> : null}
        {secret && (
          <IconButton
            variant="plain"
            tone="ink-quiet"
            icon={revealed ? EyeSlashIcon : EyeIcon}
            label={t(revealed ? 'ui.conceal' : 'ui.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="note" tone="ink-quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
