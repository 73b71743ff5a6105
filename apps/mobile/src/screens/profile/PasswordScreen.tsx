import { newPasswordInput } from '@sft/contract';
import { useState } from 'react';
import { useMe } from '@/api/hooks/me';
import { savePassword } from '@/api/hooks/security';
import { ConfirmationSheet } from '@/components/confirmation';
import { NewPasswordField, useFormCheck, usePinRequest } from '@/components/identity';
import { Button, FailureBanner, Header, Screen, showToast, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useGoBack } from '@/navigation/hooks';

export function PasswordScreen() {
  const t = useT();
  const goBack = useGoBack();
  const title = t(useMe().data?.hasPassword ? 'profile.changePassword' : 'profile.setPassword');
  const [password, setPassword] = useState('');
  const form = useFormCheck(newPasswordInput, password);
  const request = usePinRequest(
    (pin) => savePassword(password, pin),
    () => {
      showToast(t('profile.passwordSaved'), 'success');
      goBack();
    },
  );
  const save = () => form.attempt() && request.start();
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label={t('ui.save')} busy={request.busy} onPress={save} />}
    >
      <Text tone="ink-quiet">{t('profile.passwordWhy')}</Text>
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={save}
        error={form.errorOf()}
      />
      <FailureBanner error={request.error} />
      <ConfirmationSheet request={request} summary={title} />
    </Screen>
  );
}
