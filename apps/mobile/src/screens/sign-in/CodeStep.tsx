import type { OtpSent } from '@sft/contract';
import { useCodeSignIn, type useRequestCode } from '@/api/hooks/sign-in';
import { CodeEntry } from '@/components/identity';
import { Header, Screen, Text, useBackKey } from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useT } from '@/i18n';

interface CodeStepProps {
  sent: OtpSent;
  sender: ReturnType<typeof useRequestCode>;
  onBack: () => void;
}

export function CodeStep({ sent, sender, onBack }: CodeStepProps) {
  const t = useT();
  const signIn = useCodeSignIn();
  useBackKey(true, onBack);
  return (
    <Screen header={<Header onBack={onBack} />}>
      <Text variant="title" className="-mb-3">
        {t('signIn.codeTitle')}
      </Text>
      <CodeEntry
        sent={sent}
        sender={sender}
        busy={signIn.isPending}
        error={signIn.error}
        onFilled={(code) => signIn.mutate({ to: sent.to, code }, { onError: haptics.error })}
      />
    </Screen>
  );
}
