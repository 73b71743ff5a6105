import { newPinInput, refusalOfIssue } from '@sft/contract';
import { useState } from 'react';
import { PinPad } from '@/components/keypad';
import { useFailureText, useT } from '@/i18n';

interface NewPinPadProps {
  /** The PIN is allowed, and was entered the same way twice. */
  onChosen: (pin: string) => void;
  busy?: boolean;
  error?: unknown;
}

export function NewPinPad({ onChosen, busy, error }: NewPinPadProps) {
  const t = useT();
  const failureText = useFailureText();
  const [first, setFirst] = useState<string>();
  const [problem, setProblem] = useState<string>();

  function enter(pin: string) {
    if (first === undefined) {
      const issue = newPinInput.safeParse(pin).error?.issues[0];
      setProblem(issue && failureText(refusalOfIssue(issue)));
      if (!issue) setFirst(pin);
      return;
    }
    setFirst(undefined);
    if (pin === first) onChosen(pin);
    else setProblem(t('kyc.pinsDiffer'));
  }

  const failure = error && first === undefined ? failureText(error) : undefined;
  return (
    <PinPad
      prompt={t(first === undefined && !busy ? 'kyc.choosePin' : 'kyc.repeatPin')}
      error={problem ?? failure}
      busy={busy}
      onFilled={enter}
    />
  );
}
