import type { KycDraft, KycState, User } from '@sft/contract';
import { useState } from 'react';
import { useKyc } from '@/api/hooks/kyc';
import { useMe } from '@/api/hooks/me';
import { Header, Loaded, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { BankStep } from './BankStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PinStep } from './PinStep';
import { QuestionnaireStep } from './QuestionnaireStep';
import { ReviewStep } from './ReviewStep';
import { StatusScreen } from './StatusScreen';
import { useWizard } from './wizard';

const steps = {
  details: DetailsStep,
  photos: PhotosStep,
  questionnaire: QuestionnaireStep,
  bank: BankStep,
  pin: PinStep,
  review: ReviewStep,
};

function Application({ draft, kyc, user }: { draft: KycDraft; kyc: KycState; user: User }) {
  const wizard = useWizard(draft, kyc, user);
  const Step = steps[wizard.step];
  return <Step wizard={wizard} />;
}

export function OnboardingScreen() {
  const t = useT();
  const kycQuery = useKyc();
  const userQuery = useMe();
  const [kyc, user] = [kycQuery.data, userQuery.data];
  const [correcting, setCorrecting] = useState(false);
  // A second rejection starts at its note again.
  if (correcting && kyc?.status !== 'rejected') setCorrecting(false);

  if (!kyc || !user) {
    return (
      <Screen header={<Header title={t('onboarding.title')} />}>
        <Loaded<unknown> query={kyc ? userQuery : kycQuery}>{() => null}</Loaded>
      </Screen>
    );
  }
  return kyc.draft && (kyc.status === 'draft' || correcting) ? (
    <Application draft={kyc.draft} kyc={kyc} user={user} />
  ) : (
    <StatusScreen kyc={kyc} user={user} onCorrect={() => setCorrecting(true)} />
  );
}
