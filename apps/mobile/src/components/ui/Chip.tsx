import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';
import { haptics } from '@/device/haptics';
import { Icon, type IconGlyph } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconGlyph;
  disabled?: boolean;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  className?: string;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  onPress: () => void;
  /** Leave it out for a chip that acts and holds no state. */
  selected?: boolean;
  role?: 'tab' | 'radio' | 'checkbox' | 'button';
  className?: string;
}

export function Chip({
  label,
  icon,
  selected,
  disabled,
  onPress,
  role = selected === undefined ? 'button' : 'checkbox',
  className,
}: ChipProps) {
  const tone = selected ? 'on-action' : 'ink';
  return (
    <Tap
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? selected : undefined}
      disabled={disabled}
      className={clsx('min-w-tap justify-center', disabled && 'opacity-40', className)}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-pill px-3.5 py-1',
          selected ? 'bg-action' : 'bg-well',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} size={15} weight={selected ? 'fill' : 'regular'} />}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Tap>
  );
}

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
      onPress={() => {
        haptics.tap();
        onPress();
      }}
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
