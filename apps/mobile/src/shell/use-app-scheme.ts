import { palettes, type ColorScheme } from '@sft/tokens';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences';

export function useAppScheme(): ColorScheme {
  const chosen = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  // The window behind the app shows during transitions and when the keyboard moves.
  useEffect(() => void setBackgroundColorAsync(palettes[scheme].page), [scheme]);
  return scheme;
}
