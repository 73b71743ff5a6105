import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';
import { haptics } from '@/device/haptics';

export interface TapProps extends PressableProps {
  /** Answers the press with a light vibration. */
  haptic?: boolean;
}

/** Anything that can be tapped: a button by default, 44 points high, dimmed while pressed. */
export function Tap({ haptic, onPress, className, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-tap active:opacity-60', className)}
      onPress={(event) => {
        if (haptic) haptics.tap();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}
