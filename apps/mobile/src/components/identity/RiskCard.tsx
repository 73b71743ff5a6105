import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StepBar, Text } from '@/components/ui';
import { useT, type Translate } from '@/i18n';
import { ThemeScope } from '@/theme';

const LEVELS = [1, 2, 3, 4, 5] as const;

export const riskLevelName = (t: Translate, level: number) =>
  t(`kyc.level${LEVELS[level - 1] ?? LEVELS[0]}`);

export function RiskCard({ level, children }: { level: number; children?: ReactNode }) {
  const t = useT();
  const outOf = t('kyc.levelOutOf', { level });
  return (
    <ThemeScope scheme="dark" className="">
      <View className="gap-item rounded-sheet bg-well p-5">
        <View>
          <View className="flex-row justify-between gap-item">
            <Text variant="note" tone="ink-quiet">
              {t('kyc.riskLevel')}
            </Text>
            <Text variant="label">{outOf}</Text>
          </View>
          <Text variant="sheet-title">{riskLevelName(t, level)}</Text>
        </View>
        <StepBar count={LEVELS.length} filled={level} label={outOf} />
        {children}
      </View>
    </ThemeScope>
  );
}
