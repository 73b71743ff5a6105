import type { AnswerScore } from '@sft/contract';
import { CRYPTO_MIN_RISK_LEVEL, SUITABILITY_QUESTION_COUNT } from '@sft/domain';
import { useState } from 'react';
import { useRetakeQuestionnaire } from '@/api/hooks/security';
import { PageTitle, Question, RiskCard } from '@/components/identity';
import {
  Button,
  FailureBanner,
  Header,
  LeaveGuard,
  Screen,
  StepBar,
  useBackKey,
} from '@/components/ui';
import { useT } from '@/i18n';
import { useGoBack } from '@/navigation/hooks';

export function RiskRetakeScreen() {
  const t = useT();
  const goBack = useGoBack();
  const [answers, setAnswers] = useState<AnswerScore[]>([]);
  const [index, setIndex] = useState(0);
  const retake = useRetakeQuestionnaire();
  const level = retake.data?.riskLevel;
  const previous = () => setIndex(index - 1);
  useBackKey(index > 0 && !level, previous);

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
          <Header title={t('profile.questionnaire')} onBack={index > 0 ? previous : goBack} />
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
      <LeaveGuard
        when={answers.length > 0}
        title={t('profile.discardTitle')}
        message={t('profile.discardMessage')}
      />
    </Screen>
  );
}
