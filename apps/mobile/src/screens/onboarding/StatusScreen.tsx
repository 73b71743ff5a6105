import type { KycState, User } from '@sft/contract';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleDashedIcon } from 'phosphor-react-native/src/icons/CircleDashed';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { View } from 'react-native';
import { refreshSubjects } from '@/api/cache';
import { useRetryMandate } from '@/api/hooks/kyc';
import { Banner, Button, FailureBanner, Header, Icon, Panel, Screen, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { ReviewerNote } from './ReviewerNote';
import { SelfReviewHint } from './SandboxHints';

const looks = {
  done: { icon: CheckCircleIcon, tone: 'gain', wash: 'bg-gain-wash' },
  working: { icon: HourglassMediumIcon, tone: 'caution', wash: 'bg-caution-wash' },
  failed: { icon: WarningCircleIcon, tone: 'loss', wash: 'bg-loss-wash' },
  waiting: { icon: CircleDashedIcon, tone: 'ink-quiet', wash: 'bg-well' },
} as const;

type Progress = keyof typeof looks;

const stages = {
  pending: { review: 'working', bank: 'waiting' },
  rejected: { review: 'failed', bank: 'waiting' },
  linking: { review: 'done', bank: 'working' },
  unlinked: { review: 'done', bank: 'failed' },
  ready: { review: 'done', bank: 'done' },
} as const;

function stageOf({ status, submissions }: KycState, { bankLink }: User): keyof typeof stages {
  if (status !== 'approved') return status === 'rejected' ? 'rejected' : 'pending';
  if (bankLink?.atsStatus === 'active') return 'ready';
  const changing = submissions.some(
    (each) => each.kind === 'bank_change' && each.status === 'pending',
  );
  return bankLink?.atsStatus === 'failed' && !changing ? 'unlinked' : 'linking';
}

function ProgressRow({ label, progress }: { label: string; progress: Progress }) {
  const t = useT();
  const { icon, tone } = looks[progress];
  return (
    <View accessible className="flex-row items-center gap-item py-2.5">
      <Icon
        icon={icon}
        tone={tone}
        size={22}
        weight={progress === 'waiting' ? 'regular' : 'fill'}
      />
      <Text variant="row" className="flex-1">
        {label}
      </Text>
      <Text variant="note" tone={tone}>
        {t(`onboarding.progress_${progress}`)}
      </Text>
    </View>
  );
}

export function StatusScreen({
  kyc,
  user,
  onCorrect,
}: {
  kyc: KycState;
  user: User;
  onCorrect: () => void;
}) {
  const t = useT();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const retry = useRetryMandate();
  const stage = stageOf(kyc, user);
  const { review, bank } = stages[stage];
  const { icon, tone, wash } = looks[review === 'done' ? bank : review];
  return (
    <Screen
      testID="onboarding-status"
      header={<Header leading="close" />}
      onRefresh={() => refreshSubjects('kyc', 'me')}
      footer={
        <>
          <FailureBanner error={retry.error} />
          {stage === 'rejected' && <Button label={t('onboarding.correct')} onPress={onCorrect} />}
          {stage === 'ready' && (
            <Button
              label={t('onboarding.fund')}
              onPress={() => navigation.replace('Transfer', { direction: 'deposit' })}
            />
          )}
          {stage === 'unlinked' && (
            <Button
              label={t('kyc.retryLink')}
              busy={retry.isPending}
              onPress={() => retry.mutate()}
            />
          )}
          {stage === 'unlinked' ? (
            <Button
              variant="secondary"
              label={t('onboarding.otherAccount')}
              onPress={() => navigation.navigate('BankAccount')}
            />
          ) : (
            <Button variant="secondary" label={t('onboarding.lookAround')} onPress={goBack} />
          )}
        </>
      }
    >
      <View className="items-center gap-2 pb-4 pt-6">
        <View className={`mb-2 h-24 w-24 items-center justify-center rounded-pill ${wash}`}>
          <Icon icon={icon} tone={tone} size={48} weight="fill" />
        </View>
        <Text variant="sheet-title" aria-live="polite" className="text-center">
          {t(`onboarding.${stage}Title`)}
        </Text>
        <Text tone="ink-quiet" className="text-center">
          {t(`onboarding.${stage}Message`)}
        </Text>
      </View>
      <ReviewerNote kyc={kyc} />
      {stage === 'unlinked' && user.bankLink && (
        <Banner
          tone="caution"
          message={t('kyc.linkFailedWhy', { account: user.bankLink.accountMasked })}
        />
      )}
      <Panel className="py-2">
        <ProgressRow label={t('onboarding.stageSubmitted')} progress="done" />
        <ProgressRow label={t('onboarding.stageReview')} progress={review} />
        <ProgressRow label={t('onboarding.stageBank')} progress={bank} />
      </Panel>
      {stage === 'pending' && <SelfReviewHint />}
    </Screen>
  );
}
