import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@sft/messages';
import type { ColorScheme } from '@sft/tokens';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface Preferences {
  language: Language;
  theme: ColorScheme | 'system';
  haptics: boolean;
  hideBalances: boolean;
}

/** Choices that belong to this phone. They outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
      theme: 'system',
      haptics: true,
      hideBalances: false,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
