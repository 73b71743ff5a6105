import { memo } from 'react';
import { View } from 'react-native';
import { Figure, Text } from '@/components/ui';
import type { Line } from './estimate-lines';

/** A close-set row for above the keypad. A tick draws again only the lines whose text it changes. */
export const SumLine = memo(function SumLine(props: Line & { strong?: boolean }) {
  const { id, label, value, words, strong } = props;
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
