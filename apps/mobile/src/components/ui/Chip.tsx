import { clsx } from 'clsx';
import { View } from 'react-native';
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

export interface ChipProps extends Omit<Option<unknown>, 'value'> {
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
      haptic
      onPress={() => onPress()}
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
