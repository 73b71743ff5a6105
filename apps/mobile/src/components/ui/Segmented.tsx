import { clsx } from 'clsx';
import { View } from 'react-native';
import type { ChoiceProps } from './Chip';
import { Tap } from './Tap';
import { Text } from './Text';

export function Segmented<Value extends string | number>(props: ChoiceProps<Value>) {
  const { label, options, value, onChange, className } = props;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-pill bg-well', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={selected}
            disabled={option.disabled}
            className={clsx('flex-1 p-1', option.disabled && 'opacity-40')}
            haptic
            onPress={() => onChange(option.value)}
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-pill px-2',
                selected && 'bg-action',
              )}
            >
              <Text variant="label" tone={selected ? 'on-action' : 'ink'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
