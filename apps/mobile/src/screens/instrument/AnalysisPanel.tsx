import { ApiFailure } from '@sft/client';
import { formatDate, formatNumber, formatPercent } from '@sft/domain';
import { View } from 'react-native';
import { useAnalysis } from '@/api/hooks/instrument-detail';
import { Banner, Figure, Panel, Section, Skeleton, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

export function AnalysisPanel({ instrumentId }: { instrumentId: string }) {
  const t = useT();
  const language = useLanguage();
  const { data, error, isFetching, refetch } = useAnalysis(instrumentId);

  function content() {
    if (!data && isFetching) return <Skeleton className="h-36 w-full rounded-panel" />;
    if (error instanceof ApiFailure && error.status === 404) {
      return <Text tone="ink-quiet">{t('analytics.notCovered')}</Text>;
    }
    if (!data) {
      const retry = { label: t('ui.retry'), onPress: () => void refetch() };
      return <Banner message={t('analytics.down')} action={retry} />;
    }
    const figures = [
      ['analytics.pe', data.pe && formatNumber(data.pe)],
      ['analytics.pbv', data.pbv && formatNumber(data.pbv)],
      ['analytics.yield', data.dividendYield && formatPercent(data.dividendYield)],
    ] as const;
    return (
      <Panel className="gap-item" testID="analysis">
        <View className="flex-row gap-2">
          {figures.map(([name, value]) => (
            <View key={name} accessible className="flex-1">
              <Text variant="fine" tone="ink-quiet">
                {t(name)}
              </Text>
              <Figure>{value ?? '–'}</Figure>
            </View>
          ))}
        </View>
        <Text tone="ink-soft">{data.reading[language]}</Text>
        <Text variant="fine" tone="ink-quiet">
          {t('analytics.smallPrint', { date: formatDate(data.asOf, language) })}
        </Text>
      </Panel>
    );
  }

  return <Section title={t('analytics.title')}>{content()}</Section>;
}
