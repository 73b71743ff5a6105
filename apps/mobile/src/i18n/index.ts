import { ApiFailure } from '@sft/client';
import type { Refusal } from '@sft/domain';
import {
  isRefusalCode,
  refusalText,
  translate,
  type Language,
  type Translate,
} from '@sft/messages';
import { useCallback } from 'react';
import { usePreferences } from '@/stores/preferences';

export type { Translate };

export const useLanguage = (): Language => usePreferences((state) => state.language);

export function useT(): Translate {
  const language = useLanguage();
  return useCallback((key, params) => translate(language, key, params), [language]);
}

function isRefusal(value: unknown): value is Refusal {
  return typeof value === 'object' && value !== null && 'code' in value && 'params' in value;
}

function failureText(language: Language, failure: unknown): string {
  // A newer server may refuse with a code that this build has no words for.
  if (failure instanceof ApiFailure && !isRefusalCode(failure.code)) return failure.message;
  if (isRefusal(failure)) return refusalText(language, failure);
  return translate(language, 'refusal.internal');
}

/** Words for a failed call or a rule's refusal. */
export function useFailureText(): (failure: unknown) => string {
  const language = useLanguage();
  return useCallback((failure) => failureText(language, failure), [language]);
}
