import { bankAccountInput } from '@sft/contract';
import { BankAccountFields, PageTitle, useFormCheck } from '@/components/identity';
import { Button } from '@/components/ui';
import { useT } from '@/i18n';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

export function BankStep({ wizard }: StepProps) {
  const t = useT();
  const form = useFormCheck(bankAccountInput, wizard.draft.bank);
  return (
    <StepScreen
      wizard={wizard}
      footer={<Button label={t('ui.continue')} onPress={() => form.attempt() && wizard.next()} />}
    >
      <PageTitle title={t('onboarding.bankTitle')} hint={t('onboarding.bankHint')} />
      <BankAccountFields
        value={wizard.draft.bank}
        onChange={(bank) => wizard.type({ bank })}
        errorOf={form.errorOf}
      />
    </StepScreen>
  );
}
