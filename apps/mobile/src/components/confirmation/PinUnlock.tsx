import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState } from 'react';
import { View } from 'react-native';
import { useRequestPinUnlock, useUnlockPin } from '@/api/hooks/pin-unlock';
import { SandboxCode } from '@/components/finance';
import { Banner, Button, FieldError, OtpEntry, Text } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';

/** After five wrong PINs: a code to the account's phone lifts the lock. */
export function PinUnlock({ onUnlocked }: { onUnlocked: () => void }) {
  const t = useT();
  const failureText = useFailureText();
  const request = useRequestPinUnlock();
  const unlock = useUnlockPin();
  const [sentTo, setSentTo] = useState<string>();
  const [code, setCode] = useState('');

  const sendCode = () => request.mutate(undefined, { onSuccess: ({ to }) => setSentTo(to) });
  const submit = (filled: string) =>
    unlock.mutate(filled, { onSuccess: onUnlocked, onError: () => setCode('') });

  return (
    <View className="gap-4">
      {sentTo === undefined ? (
        <Banner tone="caution" icon={LockKeyIcon} message={t('confirm.lockedMessage')} />
      ) : (
        <>
          <Text tone="ink-soft">{t('confirm.codeSent', { last: sentTo.slice(-4) })}</Text>
          <OtpEntry
            label={t('confirm.codeLabel')}
            value={code}
            onChange={setCode}
            onFilled={submit}
            error={unlock.error && failureText(unlock.error)}
          />
          <SandboxCode key={request.submittedAt} to={sentTo} onUse={submit} />
        </>
      )}
      <FieldError message={request.error && failureText(request.error)} />
      <Button
        label={t(sentTo === undefined ? 'confirm.sendCode' : 'confirm.resendCode')}
        variant={sentTo === undefined ? 'primary' : 'secondary'}
        busy={request.isPending || unlock.isPending}
        onPress={sendCode}
      />
    </View>
  );
}
