import { ApiFailure } from '@sft/client';
import { KYC_IMAGE_KINDS, type OnboardingStep } from '@sft/contract';
import {
  findBank,
  formatDate,
  formatNationalId,
  parseDate,
  scoreSuitability,
  withoutSeparators,
} from '@sft/domain';
import type { ReactNode } from 'react';
import { useSubmitKyc } from '@/api/hooks/kyc';
import { PageTitle, riskLevelName } from '@/components/identity';
import { Banner, Button, DetailRow, Panel, Section } from '@/components/ui';
import { useFailureText, useLanguage, useT } from '@/i18n';
import { ReviewerNote } from './ReviewerNote';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

/** Where each part of the application that the server may refuse is put right. */
const STEP_OF_FIELD: Record<string, OnboardingStep> = {
  details: 'details',
  phone: 'details',
  consent: 'details',
  images: 'photos',
  answers: 'questionnaire',
  bank: 'bank',
  pin: 'pin',
};

function stepAtFault(error: unknown): OnboardingStep | undefined {
  const [field = ''] = error instanceof ApiFailure ? Object.keys(error.fields) : [];
  return STEP_OF_FIELD[field.split('.')[0] ?? ''];
}

function Part({
  wizard,
  step,
  title,
  children,
}: StepProps & { step: OnboardingStep; title: string; children: ReactNode }) {
  const t = useT();
  return (
    <Section title={title} action={{ label: t('ui.edit'), onPress: () => wizard.amend(step) }}>
      <Panel className="py-2" testID={`review-${step}`}>
        {children}
      </Panel>
    </Section>
  );
}

export function ReviewStep({ wizard }: StepProps) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const submit = useSubmitKyc();
  const { details, answers, bank } = wizard.draft;
  const birthDate = parseDate(details.birthDate);
  const level = scoreSuitability(answers)?.riskLevel;
  const missing = t('onboarding.missing');
  const faulty = stepAtFault(submit.error);
  return (
    <StepScreen
      wizard={wizard}
      footer={
        <>
          {submit.error && (
            <Banner
              tone="loss"
              message={failureText(submit.error)}
              action={faulty && { label: t('ui.edit'), onPress: () => wizard.amend(faulty) }}
            />
          )}
          <Button
            label={t('onboarding.submit')}
            busy={submit.isPending}
            onPress={() => submit.mutate(wizard.draft)}
          />
        </>
      }
    >
      <PageTitle title={t('onboarding.reviewTitle')} hint={t('onboarding.reviewHint')} />
      <ReviewerNote kyc={wizard.kyc} />
      <Part wizard={wizard} step="details" title={t('onboarding.detailsTitle')}>
        <DetailRow
          label={t('onboarding.name')}
          value={`${details.firstName.trim()} ${details.lastName.trim()}`}
        />
        <DetailRow
          figure
          label={t('kyc.nationalId')}
          value={formatNationalId(withoutSeparators(details.nationalId))}
        />
        <DetailRow
          label={t('onboarding.birthDate')}
          value={birthDate.ok ? formatDate(birthDate.value, language) : details.birthDate}
        />
        <DetailRow label={t('onboarding.address')} value={details.address} />
      </Part>
      <Part wizard={wizard} step="photos" title={t('onboarding.photos')}>
        {KYC_IMAGE_KINDS.map((kind) => (
          <DetailRow
            key={kind}
            label={t(`onboarding.${kind}`)}
            value={wizard.kyc.uploadedImages.includes(kind) ? t('onboarding.photoAdded') : missing}
          />
        ))}
      </Part>
      <Part wizard={wizard} step="questionnaire" title={t('onboarding.riskProfile')}>
        <DetailRow
          label={level ? t('kyc.levelOutOf', { level }) : t('kyc.riskLevel')}
          value={level ? riskLevelName(t, level) : missing}
        />
      </Part>
      <Part wizard={wizard} step="bank" title={t('onboarding.bankAccount')}>
        <DetailRow
          label={t('kyc.bank')}
          value={findBank(bank.bankCode)?.name[language] ?? missing}
        />
        <DetailRow
          figure
          label={t('kyc.accountNumber')}
          value={withoutSeparators(bank.accountNumber)}
        />
      </Part>
    </StepScreen>
  );
}
