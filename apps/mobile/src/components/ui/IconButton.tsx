import type { ColorName } from '@sft/tokens';
import { clsx } from 'clsx';
import { View, type PressableProps } from 'react-native';
import { Icon, type IconGlyph, type IconWeight } from './Icon';
import { Tap } from './Tap';

const fills = { well: 'bg-well', dark: 'bg-action', plain: '' };

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconGlyph;
  /** Read aloud in place of the icon. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof fills;
  tone?: ColorName;
  weight?: IconWeight;
  /** A mark for something new; say what in the label too. */
  dot?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'well',
  tone = variant === 'dark' ? 'on-action' : 'ink',
  weight,
  dot,
  className,
  ...rest
}: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      className={clsx(
        'h-tap w-tap items-center justify-center rounded-pill',
        fills[variant],
        rest.disabled && 'opacity-30',
        className,
      )}
      haptic
      onPress={() => onPress()}
      {...rest}
    >
      <Icon icon={icon} tone={tone} size={22} weight={weight} />
      {dot && (
        <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-pill border-2 border-page bg-brand" />
      )}
    </Tap>
  );
}
