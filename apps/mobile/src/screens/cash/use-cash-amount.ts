import type { CashCurrency } from '@sft/contract';
import { checkWithdrawable, parseAmount } from '@sft/domain';
import { useState } from 'react';
import { useCash } from '@/api/hooks/cash';
import { useTypedNumber } from '@/components/keypad';
import { useLanguage } from '@/i18n';

/** An amount being typed. One that leaves the balance is checked by the server's own rule. */
export function useCashAmount({ leaving, initial }: { leaving: boolean; initial?: CashCurrency }) {
  const language = useLanguage();
  // The initial currency may come from a link.
  const [currency, setCurrency] = useState<CashCurrency>(initial === 'USD' ? 'USD' : 'THB');
  const typed = useTypedNumber({ decimals: 2 });
  const balance = useCash().data?.[currency];
  const parsed = parseAmount(typed.text);
  const stillTyping = !/[1-9]/.test(typed.text);
  const refusal = parsed.ok
    ? leaving && balance && checkWithdrawable(balance, parsed.value, language)
    : !stillTyping && parsed.refusal;

  return {
    currency,
    typed,
    withdrawable: leaving ? balance?.withdrawable : undefined,
    refusal: refusal || null,
    /** Null until it is fit to send. */
    value: parsed.ok && !refusal ? parsed.value.toFixed(2) : null,
    setCurrency(next: CashCurrency) {
      setCurrency(next);
      typed.clear();
    },
  };
}

export type CashAmount = ReturnType<typeof useCashAmount>;
