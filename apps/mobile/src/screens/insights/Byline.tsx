import type { InsightSummary } from '@sft/contract';
import { formatDate } from '@sft/domain';
import { View } from 'react-native';
import { Badge, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

export function Byline({ piece: { kind, sample, publishedAt } }: { piece: InsightSummary }) {
  const t = useT();
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Text variant="label" tone={kind === 'theme' ? 'brand-ink' : 'ink-soft'}>
        {t(`insights.${kind}`)}
      </Text>
      <Text variant="note" tone="ink-quiet" className="grow">
        {formatDate(publishedAt, language)}
      </Text>
      {sample && <Badge tone="caution" label={t('insights.sample')} />}
    </View>
  );
}
