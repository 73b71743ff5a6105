import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { usePalette } from '@/theme';

/** Spins only for the user's own pull, not for a refetch in the background. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  const palette = usePalette();
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    await Promise.allSettled([onRefresh?.()]);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      tintColor={palette['ink-quiet']}
      colors={[palette.brand]}
      progressBackgroundColor={palette.raised}
    />
  );
}
