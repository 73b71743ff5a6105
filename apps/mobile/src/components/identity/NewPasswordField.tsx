import { PASSWORD_MIN_LENGTH } from '@sft/contract';
import type { ComponentProps } from 'react';
import { Field } from '@/components/ui';
import { useT } from '@/i18n';

export function NewPasswordField(props: Omit<ComponentProps<typeof Field>, 'label'>) {
  const t = useT();
  return (
    <Field
      secret
      label={t('kyc.newPassword')}
      hint={t('kyc.passwordHint', { min: PASSWORD_MIN_LENGTH })}
      autoComplete="new-password"
      {...props}
    />
  );
}
