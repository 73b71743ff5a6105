import type { ReactNode } from 'react';
import { View } from 'react-native';

/** On a tablet or a desktop browser the app keeps the width of a large phone. */
export function PhoneColumn({ children }: { children: ReactNode }) {
  return (
    <View className="flex-1 items-center bg-well">
      <View className="w-full max-w-[460px] flex-1 overflow-hidden bg-page">{children}</View>
    </View>
  );
}
