import type { OtpSent } from '@sft/contract';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { useState } from 'react';
import { useRequestPinUnlock, useUnlockPin } from '@/api/hooks/pin-unlock';
import { CodeEntry } from '@/components/identity/CodeEntry';
import { Banner, Button, FieldError } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';

/** After five wrong PINs: a code to the account's phone lifts the lock. */
export function PinUnlock({ onUnlocked }: { onUnlocked: () => void }) {
  const t = useT();
  const failureText = useFailureText();
  const request = useRequestPinUnlock();
  const unlock = useUnlockPin();
  const [sent, setSent] = useState<OtpSent>();
  const sendCode = () => request.mutate(undefined, { onSuccess: setSent });

  if (sent) {
    return (
      <CodeEntry
        sent={sent}
        sender={{ ...request, mutate: sendCode }}
        busy={unlock.isPending}
        error={unlock.error}
        onFilled={(code) => unlock.mutate(code, { onSuccess: onUnlocked })}
      />
    );
  }
  return (
    <>
      <Banner tone="caution" icon={LockKeyIcon} message={t('confirm.lockedMessage')} />
      <FieldError message={request.error && failureText(request.error)} />
      <Button label={t('confirm.sendCode')} busy={request.isPending} onPress={sendCode} />
    </>
  );
}
