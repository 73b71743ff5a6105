import { SandboxPin } from '@/components/finance';
import { PinPad } from '@/components/keypad';
import { Banner, Button, Sheet, Text } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { PinUnlock } from './PinUnlock';
import type { ConfirmedRequest } from './use-confirmation';

interface ConfirmationSheetProps {
  request: ConfirmedRequest;
  /** What is being confirmed, in one line. */
  summary?: string;
}

export function ConfirmationSheet({ request, summary }: ConfirmationSheetProps) {
  const t = useT();
  const failureText = useFailureText();
  const navigation = useAppNavigation();
  const { busy, sheet } = request;
  const { step } = sheet;

  function recoverPin() {
    sheet.close();
    navigation.navigate('Recovery');
  }

  return (
    <Sheet open={sheet.open} onClose={sheet.close} title={t(`confirm.title_${step.is}`)}>
      {step.is === 'pin' && <SandboxPin />}
      {step.is === 'pin' && (
        <PinPad
          prompt={step.unlocked ? t('confirm.unlocked') : summary}
          busy={busy}
          error={step.refusal && failureText(step.refusal)}
          onFilled={sheet.submitPin}
          onBiometrics={sheet.retryBiometrics}
        />
      )}
      {step.is === 'locked' && <PinUnlock onUnlocked={sheet.onUnlocked} />}
      {(step.is === 'pin' || step.is === 'locked') && (
        <Button
          label={t('confirm.forgotPin')}
          variant="text"
          size="small"
          disabled={busy}
          onPress={recoverPin}
        />
      )}
      {step.is === 'not_made' && (
        <>
          <Banner tone="caution" message={failureText(step.cause)} />
          <Text tone="ink-soft">{t('confirm.notMadeMessage')}</Text>
          <Button label={t('ui.retry')} busy={busy} onPress={request.start} />
        </>
      )}
      {step.is === 'unknown' && (
        <>
          <Text tone="ink-soft">{t('confirm.unknownMessage')}</Text>
          <Button label={t('confirm.checkAgain')} busy={busy} onPress={step.askAgain} />
        </>
      )}
    </Sheet>
  );
}
