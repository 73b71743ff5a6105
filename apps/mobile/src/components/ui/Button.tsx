import { durationsMs } from '@sft/tokens';
import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { haptics } from '@/device/haptics';
import { usePalette } from '@/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text, type Tone } from './Text';

const variants = {
  primary: { fill: 'bg-action', tone: 'on-action' },
  secondary: { fill: 'border border-rule bg-well', tone: 'ink' },
  danger: { fill: 'bg-loss', tone: 'on-action' },
  gain: { fill: 'bg-gain', tone: 'on-action' },
  text: { fill: '', tone: 'link' },
} satisfies Record<string, { fill: string; tone: Tone }>;

const sizes = { large: 'min-h-14 px-5 py-2', small: 'min-h-tap px-4 py-1.5' };

export interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  size?: keyof typeof sizes;
  icon?: IconGlyph;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled,
  ...rest
}: ButtonProps) {
  const { fill, tone } = variants[variant];
  const palette = usePalette();
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const scaleTo = (value: number) => scale.set(withTiming(value, { duration: durationsMs.press }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      onPressIn={() => scaleTo(0.97)}
      onPressOut={() => scaleTo(1)}
      onPress={() => {
        haptics.press();
        onPress();
      }}
      {...rest}
    >
      {({ pressed }) => (
        <Animated.View style={[pressStyle, { opacity: disabled ? 0.4 : pressed ? 0.85 : 1 }]}>
          <View
            className={clsx(
              'flex-row items-center justify-center gap-2 rounded-pill',
              sizes[size],
              fill,
            )}
          >
            {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
            {icon && !busy && <Icon icon={icon} tone={tone} size={18} weight="bold" />}
            <Text variant="row" tone={tone} className="shrink text-center">
              {label}
            </Text>
          </View>
        </Animated.View>
      )}
    </Pressable>
  );
}
