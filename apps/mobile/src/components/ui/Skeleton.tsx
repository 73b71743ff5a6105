import { durationsMs } from '@sft/tokens';
import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useT } from '@/i18n';

function Pulse({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: durationsMs.pulse }), -1, true));
  }, [opacity]);
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** A grey block in the shape of what is coming. The class gives its size. */
export function Skeleton({ className }: { className: string }) {
  return (
    <Pulse>
      <View
        className={clsx('bg-well', !className.includes('rounded') && 'rounded-field', className)}
      />
    </Pulse>
  );
}

export function SkeletonRows({ count = 6 }: { count?: number }) {
  const t = useT();
  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')}>
      <Pulse>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="flex-row items-center gap-item py-3">
            <View className="h-11 w-11 rounded-pill bg-well" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-2/5 rounded-pill bg-well" />
              <View className="h-3 w-3/4 rounded-pill bg-well" />
            </View>
            <View className="h-4 w-16 rounded-pill bg-well" />
          </View>
        ))}
      </Pulse>
    </View>
  );
}
