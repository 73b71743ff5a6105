import { clsx } from 'clsx';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: a button by default, 44 points high, dimmed while pressed. */
export function Tap({ className, ...rest }: PressableProps) {
  return (
    <Pressable role="button" className={clsx('min-h-tap active:opacity-60', className)} {...rest} />
  );
}
