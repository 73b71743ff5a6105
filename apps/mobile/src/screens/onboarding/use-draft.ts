import type { KycDraft } from '@sft/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { keepDraft, useSaveDraft } from '@/api/hooks/kyc';

const TYPING_PAUSE_MS = 600;

/** The form's state. A choice is saved at once, and typing when it pauses or the app is left. */
export function useDraft(saved: KycDraft) {
  const [draft, setDraft] = useState(saved);
  const unsent = useRef<KycDraft | undefined>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout> | undefined>(undefined);
  const { mutate, mutateAsync, error } = useSaveDraft();

  const flush = useCallback(() => {
    clearTimeout(timer.current);
    if (unsent.current) mutate(unsent.current);
    unsent.current = undefined;
  }, [mutate]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flush);
    return () => {
      subscription.remove();
      flush();
    };
  }, [flush]);

  function type(changes: Partial<KycDraft>) {
    const next = { ...draft, ...changes };
    setDraft(next);
    keepDraft(next);
    unsent.current = next;
    clearTimeout(timer.current);
    timer.current = setTimeout(flush, TYPING_PAUSE_MS);
  }

  return {
    draft,
    type,
    choose(changes: Partial<KycDraft>) {
      type(changes);
      flush();
    },
    saveError: error,
    /** Says whether the server now has the draft. */
    save: () =>
      mutateAsync(draft).then(
        () => true,
        () => false,
      ),
  };
}
