import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';

interface RadioCardProps {
  title: string;
  hint?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function RadioCard({ title, hint, leading, selected, onPress }: RadioCardProps) {
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      className={clsx(
        'flex-row items-center gap-item rounded-panel border-2 px-4 py-3.5',
        selected ? 'border-action bg-page' : 'border-well bg-well',
      )}
      haptic
      onPress={() => onPress()}
    >
      {leading}
      <View className="flex-1">
        <Text variant="row">{title}</Text>
        {hint ? (
          <Text variant="note" tone="ink-quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center rounded-pill border-2',
          selected ? 'border-action' : 'border-edge',
        )}
      >
        {selected && <View className="h-3 w-3 rounded-pill bg-action" />}
      </View>
    </Tap>
  );
}
