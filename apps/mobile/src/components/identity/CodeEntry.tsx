import type { OtpSent } from '@sft/contract';
import { formatPhone } from '@sft/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { SandboxCode } from '@/components/finance';
import { Button, OtpEntry, Text } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useSecondsUntil } from '@/shell/use-seconds-until';

interface CodeEntryProps {
  sent: OtpSent;
  /** The mutation that sent the code; it is called again for a new one. */
  sender: { mutate: (to: string) => void; isPending: boolean; error: unknown; submittedAt: number };
  onFilled: (code: string) => void;
  busy?: boolean;
  error?: unknown;
}

/** Where the code went, its six boxes, and a way to ask for another. */
export function CodeEntry({ sent, sender, onFilled, busy, error }: CodeEntryProps) {
  const t = useT();
  const failureText = useFailureText();
  const [code, setCode] = useState('');
  const [submitted, setSubmitted] = useState('');
  const seconds = useSecondsUntil(sender.submittedAt + sent.resendAfterSeconds * 1000);
  const failure = sender.error ?? error;

  function submit(filled: string) {
    setCode('');
    if (busy) return;
    setSubmitted(filled);
    onFilled(filled);
  }

  return (
    <View className="gap-4">
      <View accessible>
        <Text tone="ink-quiet">{t('kyc.codeSent')}</Text>
        <Text variant="row">{formatPhone(sent.to)}</Text>
      </View>
      <OtpEntry
        label={t('kyc.code')}
        value={busy ? submitted : code}
        onChange={setCode}
        onFilled={submit}
        error={failure ? failureText(failure) : undefined}
      />
      <SandboxCode key={sender.submittedAt} to={sent.to} onUse={submit} />
      {seconds > 0 ? (
        <Text tone="ink-quiet" className="py-2.5 text-center">
          {t('kyc.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          variant="text"
          size="small"
          label={t('kyc.resend')}
          busy={sender.isPending || busy}
          onPress={() => sender.mutate(sent.to)}
        />
      )}
    </View>
  );
}
