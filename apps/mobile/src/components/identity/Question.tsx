import { ANSWER_SCORES, type AnswerScore } from '@sft/contract';
import { View } from 'react-native';
import { RadioCard, Text } from '@/components/ui';
import { useT } from '@/i18n';

const NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

interface QuestionProps {
  index: number;
  answer: AnswerScore | null | undefined;
  onAnswer: (answer: AnswerScore) => void;
}

export function Question({ index, answer, onAnswer }: QuestionProps) {
  const t = useT();
  const number = NUMBERS[index] ?? NUMBERS[0];
  const wording = t(`kyc.q${number}`);
  return (
    <>
      <View className="gap-1 py-2">
        <Text variant="label" tone="brand-ink">
          {t('kyc.questionCount', { number, count: NUMBERS.length })}
        </Text>
        <Text variant="sheet-title" aria-live="polite">
          {wording}
        </Text>
      </View>
      <View role="radiogroup" aria-label={wording} className="gap-item">
        {ANSWER_SCORES.map((score) => (
          <RadioCard
            key={score}
            title={t(`kyc.q${number}_${score}`)}
            selected={answer === score}
            onPress={() => onAnswer(score)}
          />
        ))}
      </View>
    </>
  );
}
