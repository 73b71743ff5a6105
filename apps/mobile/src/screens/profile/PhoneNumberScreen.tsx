import { phoneInput, type OtpSent } from '@sft/contract';
import { formatPhone } from '@sft/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { requestPhoneChange, useKyc } from '@/api/hooks/kyc';
import { useMe } from '@/api/hooks/me';
import { checkPin, useRequestContactCode } from '@/api/hooks/security';
import { ConfirmationSheet } from '@/components/confirmation';
import { CodeEntry, useFormCheck, usePinRequest } from '@/components/identity';
import {
  Button,
  DetailRow,
  FailureBanner,
  Field,
  Header,
  Loaded,
  Panel,
  Screen,
  Text,
  useBackKey,
} from '@/components/ui';
import { useT } from '@/i18n';
import { ChangeReview, latestChange } from './ChangeReview';

export function PhoneNumberScreen() {
  const t = useT();
  const current = useMe().data?.phone;
  const kyc = useKyc();
  const [typed, setTyped] = useState('');
  const [proof, setProof] = useState<{ pin: string; sent: OtpSent }>();
  const form = useFormCheck(phoneInput, typed);
  const sender = useRequestContactCode();
  const request = usePinRequest(async (pin) => {
    await checkPin(pin);
    return { pin, sent: await sender.mutateAsync(typed) };
  }, setProof);
  const submit = useMutation({
    mutationFn: requestPhoneChange,
    onSuccess: () => setProof(undefined),
    gcTime: 0,
  });
  const change = latestChange(kyc.data, 'phone_change');
  const mayChange = kyc.data !== undefined && change?.status !== 'pending' && !proof;
  const start = () => form.attempt() && request.start();
  const backToForm = () => setProof(undefined);
  useBackKey(proof !== undefined, backToForm);

  return (
    <Screen
      header={<Header title={t('kyc.phone')} onBack={proof && backToForm} />}
      footer={mayChange && <Button label={t('kyc.sendCode')} busy={request.busy} onPress={start} />}
    >
      <Panel className="py-2">
        <DetailRow figure label={t('profile.currentPhone')} value={formatPhone(current ?? '')} />
      </Panel>
      <Loaded query={kyc}>{() => <ChangeReview change={change} />}</Loaded>
      {mayChange && (
        <>
          <Text tone="ink-quiet">{t('profile.changeNeedsReview')}</Text>
          <Field
            label={t('profile.newPhone')}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={start}
            error={form.errorOf()}
            inputMode="tel"
            autoComplete="tel"
          />
          <FailureBanner error={request.error} />
        </>
      )}
      {proof && (
        <CodeEntry
          sent={proof.sent}
          sender={sender}
          busy={submit.isPending}
          error={submit.error}
          onFilled={(code) => submit.mutate({ phone: proof.sent.to, code, pin: proof.pin })}
        />
      )}
      <ConfirmationSheet request={request} summary={t('profile.newPhone')} />
    </Screen>
  );
}
