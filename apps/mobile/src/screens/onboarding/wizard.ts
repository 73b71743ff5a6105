import {
  ONBOARDING_STEPS,
  type KycDraft,
  type KycState,
  type OnboardingStep,
  type User,
} from '@sft/contract';
import { useState } from 'react';
import { useGoBack } from '@/navigation/hooks';
import { useDraft } from './use-draft';

export type Wizard = ReturnType<typeof useWizard>;

export interface StepProps {
  wizard: Wizard;
}

export function useWizard(saved: KycDraft, kyc: KycState, user: User) {
  const form = useDraft(saved);
  const goBack = useGoBack();
  /** A step opened from the review leads back to it. */
  const [amending, setAmending] = useState(false);
  const step = form.draft.step === 'pin' && user.hasPin ? 'review' : form.draft.step;
  const steps = ONBOARDING_STEPS.filter((each) => each !== 'pin' || !user.hasPin);

  async function leave() {
    // A failed save is on screen, so leaving after it is the user's informed choice.
    if (form.saveError || (await form.save())) goBack();
  }

  function move(by: 1 | -1) {
    const target = amending ? 'review' : steps[steps.indexOf(step) + by];
    setAmending(false);
    if (target) form.choose({ step: target });
    else void leave();
  }

  return {
    ...form,
    kyc,
    user,
    step,
    leave,
    next: () => move(1),
    back: () => move(-1),
    amend(target: OnboardingStep) {
      setAmending(true);
      form.choose({ step: target });
    },
  };
}
