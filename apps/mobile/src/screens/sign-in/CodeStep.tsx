import { OTP_LENGTH, type OtpSent } from '@sft/contract';
import { formatPhone } from '@sft/domain';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useCodeSignIn, useRequestCode } from '@/api/hooks/sign-in';
import { SandboxCode } from '@/components/finance';
import { Button, Header, OtpEntry, Screen, Text, useBackKey } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useFailureText, useT } from '@/i18n';

/** Counts by the clock, as timers stop while the user is away reading the code. */
function useCountdown(seconds: number): [secondsLeft: number, restart: () => void] {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsed = Math.max(0, Math.floor((now - startedAt) / 1000));
  return [Math.max(0, seconds - elapsed), () => setStartedAt(Date.now())];
}

export function CodeStep({ sent, onBack }: { sent: OtpSent; onBack: () => void }) {
  const t = useT();
  const failureText = useFailureText();
  const [code, setCode] = useState('');
  const [seconds, restart] = useCountdown(sent.resendAfterSeconds);
  const signIn = useCodeSignIn();
  const resend = useRequestCode();
  const error = signIn.error ?? resend.error;
  useBackKey(true, onBack);

  function submit(typed: string) {
    if (signIn.isPending) return;
    setCode(typed);
    resend.reset();
    signIn.mutate(
      { to: sent.to, code: typed },
      {
        onError() {
          haptics.error();
          setCode('');
        },
      },
    );
  }

  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={
        <>
          <Button
            label={t('signIn.signIn')}
            disabled={code.length < OTP_LENGTH}
            busy={signIn.isPending}
            onPress={() => submit(code)}
          />
          <Button
            variant="text"
            size="small"
            label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
            disabled={seconds > 0}
            busy={resend.isPending}
            onPress={() => {
              signIn.reset();
              resend.mutate(sent.to, { onSuccess: restart });
            }}
          />
        </>
      }
    >
      <View className="gap-1 py-2">
        <Text variant="title">{t('signIn.codeTitle')}</Text>
        <Text tone="ink-quiet">
          {t('signIn.codeSent', { to: sent.channel === 'sms' ? formatPhone(sent.to) : sent.to })}
        </Text>
      </View>
      <OtpEntry
        label={t('signIn.code')}
        value={code}
        onChange={setCode}
        onFilled={submit}
        error={error && failureText(error)}
      />
      <SandboxCode to={sent.to} onUse={submit} />
    </Screen>
  );
}
