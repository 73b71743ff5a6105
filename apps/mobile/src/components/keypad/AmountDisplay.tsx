import { View } from 'react-native';
import { FieldError, Figure, Text, useAnnouncement } from '@/components/ui';
import { groupTyped } from './typed-number';

interface AmountDisplayProps {
  text: string;
  /** A currency sign. */
  prefix?: string;
  /** Above the figure. */
  label?: string;
  /** Below the figure. */
  unit?: string;
  error?: string | null;
}

export function AmountDisplay({ text, prefix = '', label, unit, error }: AmountDisplayProps) {
  const shown = prefix + groupTyped(text || '0');
  useAnnouncement(text && shown);
  return (
    <View className="items-center gap-1">
      {label ? (
        <Text variant="note" tone="ink-quiet" className="text-center">
          {label}
        </Text>
      ) : null}
      <Figure
        fit
        size="hero"
        tone={error ? 'loss' : text ? 'ink' : 'ink-quiet'}
        aria-live="polite"
        className="text-center"
        testID="amount"
      >
        {shown}
      </Figure>
      {unit ? (
        <Text variant="note" tone="ink-quiet" className="text-center">
          {unit}
        </Text>
      ) : null}
      <FieldError message={error} />
    </View>
  );
}
