import { ONBOARDING_STEPS } from '@sft/contract';
import type { ReactNode } from 'react';
import { Banner, Button, Header, Screen, StepBar, useBackKey } from '@/components/ui';
import { useFailureText, useT } from '@/i18n';
import type { StepProps } from './wizard';

interface StepScreenProps extends StepProps {
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function StepScreen({ wizard, footer, onBack = wizard.back, children }: StepScreenProps) {
  const t = useT();
  const failureText = useFailureText();
  const [number, count] = [ONBOARDING_STEPS.indexOf(wizard.step) + 1, ONBOARDING_STEPS.length];
  const progress = t('onboarding.stepCount', { number, count });
  useBackKey(true, onBack);
  return (
    <Screen
      testID={`onboarding-${wizard.step}`}
      header={
        <>
          <Header
            title={`${number}/${count}`}
            onBack={onBack}
            actions={
              <Button
                variant="text"
                size="small"
                className="-mr-4"
                label={t('onboarding.leave')}
                onPress={() => void wizard.leave()}
              />
            }
          />
          <StepBar count={count} filled={number} label={progress} className="px-gutter pb-2" />
        </>
      }
      footer={
        <>
          {wizard.saveError && (
            <Banner
              tone="caution"
              title={t('onboarding.notSaved')}
              message={failureText(wizard.saveError)}
              action={{ label: t('ui.retry'), onPress: () => void wizard.save() }}
            />
          )}
          {footer}
        </>
      }
    >
      {children}
    </Screen>
  );
}
