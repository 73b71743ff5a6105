import { View } from 'react-native';
import { useSavePin } from '@/api/hooks/security';
import { NewPinPad, PageTitle } from '@/components/identity';
import { useT } from '@/i18n';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

/** The wizard moves on by itself once the user has a PIN. */
export function PinStep({ wizard }: StepProps) {
  const t = useT();
  const save = useSavePin();
  return (
    <StepScreen wizard={wizard}>
      <PageTitle title={t('onboarding.pinTitle')} hint={t('onboarding.pinHint')} />
      <View className="grow justify-end">
        <NewPinPad
          busy={save.isPending}
          error={save.error}
          onChosen={(newPin) => save.mutate({ newPin })}
        />
      </View>
    </StepScreen>
  );
}
