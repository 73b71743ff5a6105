import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { AnswerScore } from '@sft/contract';
import { CRYPTO_MIN_RISK_LEVEL, SUITABILITY_QUESTION_COUNT } from '@sft/domain';
import { useState } from 'react';
import { useRetakeQuestionnaire } from '@/api/hooks/security';
import { FailureBanner, PageTitle, Question, RiskCard } from '@/components/identity';
import { Button, ConfirmSheet, Header, Screen, StepBar } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';

export function RiskRetakeScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const [answers, setAnswers] = useState<AnswerScore[]>([]);
  const [index, setIndex] = useState(0);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const retake = useRetakeQuestionnaire();
  const level = retake.data?.riskLevel;
  usePreventRemove(answers.length > 0 && !level, ({ data }) => setLeaving(data.action));

  if (level) {
    return (
      <Screen
        header={<Header leading="close" />}
        footer={<Button label={t('ui.done')} onPress={goBack} />}
      >
        <PageTitle
          title={t('profile.resultTitle')}
          hint={t('profile.resultMessage', { level: CRYPTO_MIN_RISK_LEVEL })}
        />
        <RiskCard level={level} />
      </Screen>
    );
  }

  const [number, count] = [index + 1, SUITABILITY_QUESTION_COUNT];
  return (
    <Screen
      header={
        <>
          <Header
            title={t('profile.questionnaire')}
            onBack={index > 0 ? () => setIndex(index - 1) : goBack}
          />
          <StepBar
            count={count}
            filled={number}
            label={t('kyc.questionCount', { number, count })}
            className="px-gutter pb-2"
          />
        </>
      }
      footer={
        <>
          <FailureBanner error={retake.error} />
          <Button
            label={t(number < count ? 'ui.continue' : 'profile.seeResult')}
            disabled={!answers[index]}
            busy={retake.isPending}
            onPress={() => (number < count ? setIndex(number) : retake.mutate(answers))}
          />
        </>
      }
    >
      <Question
        index={index}
        answer={answers[index]}
        onAnswer={(answer) =>
          setAnswers([...answers.slice(0, index), answer, ...answers.slice(number)])
        }
      />
      <ConfirmSheet
        open={leaving !== undefined}
        onClose={() => setLeaving(undefined)}
        title={t('profile.discardTitle')}
        message={t('profile.discardMessage')}
        confirmLabel={t('profile.discard')}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
      />
    </Screen>
  );
}
