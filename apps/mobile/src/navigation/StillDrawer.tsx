import { useDrawerProgress } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '@/theme';

const ARRIVED = 0.98;

/** The drawer slides even when the phone asks for less motion, so its panel is drawn only at rest. */
export function StillDrawer({ children }: { children: ReactNode }) {
  const progress = useDrawerProgress();
  const backgroundColor = usePalette().raised;
  const atRest = useAnimatedStyle(() => ({ opacity: progress.get() > ARRIVED ? 1 : 0 }));
  return <Animated.View style={[{ flex: 1, backgroundColor }, atRest]}>{children}</Animated.View>;
}
