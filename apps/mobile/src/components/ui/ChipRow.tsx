import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { Chip, type ChipProps, type ChoiceProps } from './Chip';
import { Tap } from './Tap';
import { Text } from './Text';

function UnderlinedTab({ label, selected, disabled, onPress }: ChipProps) {
  return (
    <Tap
      role="tab"
      aria-selected={selected}
      disabled={disabled}
      className={clsx(
        'min-w-tap items-center justify-center border-b-2 px-1',
        selected ? 'border-brand' : 'border-transparent',
      )}
      haptic
      onPress={() => onPress()}
    >
      <Text variant="label" tone={selected ? 'ink' : 'ink-quiet'}>
        {label}
      </Text>
    </Tap>
  );
}

interface ChipRowProps<Value> extends ChoiceProps<Value> {
  /** A quieter look, for a second row of tabs. */
  underlined?: boolean;
}

/** Tabs as chips. They scroll sideways to the screen's edges, so give the row no side padding. */
export function ChipRow<Value extends string | number>(props: ChipRowProps<Value>) {
  const { label, options, value, onChange, underlined, className } = props;
  const Tab = underlined ? UnderlinedTab : Chip;
  return (
    <View className={clsx(underlined && 'border-b border-rule', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="tablist"
          aria-label={label}
          className={clsx('flex-row px-gutter', underlined ? 'gap-4' : 'gap-2')}
        >
          {options.map((option) => (
            <Tab
              key={option.value}
              role="tab"
              label={option.label}
              icon={option.icon}
              disabled={option.disabled}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
