import type { Language } from '@sft/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

export const usePreferences = create<{ language: Language }>()(
  persist(
    (): { language: Language } => ({ language: navigator.language.startsWith('en') ? 'en' : 'th' }),
    {
      name: 'console-preferences',
    },
  ),
);
