import { memo } from 'react';
import { View } from 'react-native';
import { Figure, Text } from '@/components/ui';
import type { Line } from './estimate-lines';

/** A close-set row for above the keypad. A tick draws again only the lines whose text it changes. */
export const SumLine = memo(function SumLine({ id, label, value, words, strong }: Line) {
  return (
    <View
      accessible
      testID={`line-${id}`}
      className="flex-row items-center justify-between gap-item"
    >
      <Text
        variant={strong ? 'row' : 'note'}
        tone={strong ? 'ink' : 'ink-quiet'}
        className="shrink"
      >
        {label}
      </Text>
      {words ? (
        <Text variant="label" tone="ink-soft" className="max-w-[65%] shrink-0 text-right">
          {value}
        </Text>
      ) : (
        <Figure
          className="shrink-0"
          size={strong ? 'row' : 'note'}
          tone={strong ? 'ink' : 'ink-soft'}
        >
          {value}
        </Figure>
      )}
    </View>
  );
});

/** Pinned above the keypad, so that they are in view on any phone. */
export function Totals({ lines }: { lines: readonly Line[] }) {
  return (
    <View className="-mt-2 border-t border-rule pt-2">
      {lines.map((line) => (
        <SumLine key={line.id} {...line} />
      ))}
    </View>
  );
}
