import { ApiFailure } from '@sft/client';
import {
  isRefusalCode,
  refusalText,
  translate,
  type MessageKey,
  type MessageParams,
} from '@sft/messages';
import { usePreferences } from './stores/preferences';

export const useLanguage = () => usePreferences((state) => state.language);

export function useT() {
  const language = useLanguage();
  return (key: MessageKey, params?: MessageParams) => translate(language, key, params);
}

export function useFailureText() {
  const language = useLanguage();
  return (error: Error) => {
    if (!(error instanceof ApiFailure)) return translate(language, 'refusal.internal');
    return isRefusalCode(error.code) ? refusalText(language, error) : error.message;
  };
}

/** The server's message for each input at fault. */
export const fieldErrorsOf = (error: Error | null): Record<string, string | undefined> =>
  error instanceof ApiFailure ? error.fields : {};
