import type { InsightKind, InsightSummary } from '@sft/contract';
import { useState } from 'react';
import { useInsights } from '@/api/hooks/insights';
import { EmptyState, Header, PagedList, Screen, Segmented, Tap, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useOpenTab } from '@/navigation/hooks';
import { Byline } from './Byline';

function InsightCard({ piece }: { piece: InsightSummary }) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <Tap
      className="mb-item gap-1.5 rounded-panel bg-well p-4"
      onPress={() => navigation.navigate('Article', { articleId: piece.id })}
    >
      <Byline piece={piece} />
      <Text variant="section" numberOfLines={2}>
        {piece.title[language]}
      </Text>
      <Text variant="note" tone="ink-soft" numberOfLines={3}>
        {piece.summary[language]}
      </Text>
      {piece.instruments.length > 0 && (
        <Text variant="tag" tone="ink-quiet" numberOfLines={1}>
          {piece.instruments.map(({ symbol }) => symbol).join('  ·  ')}
        </Text>
      )}
    </Tap>
  );
}

export function InsightsScreen() {
  const t = useT();
  const openTab = useOpenTab();
  const [kind, setKind] = useState<InsightKind | 'all'>('all');
  return (
    <Screen scroll={false} header={<Header title={t('insights.title')} />}>
      <Segmented
        label={t('insights.filter')}
        className="mx-gutter mb-4 mt-2"
        value={kind}
        onChange={setKind}
        options={[
          { value: 'all', label: t('insights.all') },
          { value: 'article', label: t('insights.articles') },
          { value: 'theme', label: t('insights.themes') },
        ]}
      />
      <PagedList
        query={useInsights(kind === 'all' ? undefined : kind)}
        keyOf={({ id }) => id}
        renderItem={(piece) => <InsightCard piece={piece} />}
        empty={
          <EmptyState
            drawing="articles"
            title={t('insights.emptyTitle')}
            message={t('insights.emptyMessage')}
            action={{ label: t('insights.explore'), onPress: () => openTab('Explore') }}
          />
        }
      />
    </Screen>
  );
}
