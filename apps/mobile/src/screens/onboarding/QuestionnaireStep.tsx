import { useState } from 'react';
import { Question } from '@/components/identity';
import { Button } from '@/components/ui';
import { useT } from '@/i18n';
import { StepScreen } from './StepScreen';
import type { StepProps } from './wizard';

export function QuestionnaireStep({ wizard }: StepProps) {
  const t = useT();
  const { answers } = wizard.draft;
  const [index, setIndex] = useState(() => Math.max(0, answers.indexOf(null)));
  const isLast = index === answers.length - 1;
  return (
    <StepScreen
      wizard={wizard}
      onBack={index > 0 ? () => setIndex(index - 1) : undefined}
      footer={
        <Button
          label={t('ui.continue')}
          disabled={!answers[index]}
          onPress={isLast ? wizard.next : () => setIndex(index + 1)}
        />
      }
    >
      <Question
        index={index}
        answer={answers[index]}
        onAnswer={(answer) =>
          wizard.choose({ answers: answers.map((old, at) => (at === index ? answer : old)) })
        }
      />
    </StepScreen>
  );
}
