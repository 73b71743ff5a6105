import { ApiFailure } from '@sft/client';
import type { Insight } from '@sft/contract';
import { View } from 'react-native';
import { useInsight } from '@/api/hooks/insights';
import { useInstrument } from '@/api/hooks/instruments';
import { InstrumentRow } from '@/components/finance';
import {
  Button,
  EmptyState,
  Header,
  Loaded,
  Screen,
  Section,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation, useParams } from '@/navigation/hooks';
import { ArticleBlock } from './ArticleBlock';
import { Byline } from './Byline';

function LinkedRow({ id }: { id: string }) {
  const { data, isPending } = useInstrument(id);
  if (data) return <InstrumentRow instrument={data} />;
  return isPending ? <SkeletonRows count={1} /> : null;
}

function Article({ piece }: { piece: Insight }) {
  const t = useT();
  const language = useLanguage();
  return (
    <>
      <View className="gap-1">
        <Byline piece={piece} />
        <Text variant="sheet-title">{piece.title[language]}</Text>
      </View>
      <View className="gap-item">
        {piece.body[language].map((block, index) => (
          <ArticleBlock key={index} block={block} />
        ))}
      </View>
      {piece.instrumentIds.length > 0 && (
        <Section title={t(piece.kind === 'theme' ? 'insights.themeFunds' : 'insights.related')}>
          {piece.instrumentIds.map((id) => (
            <LinkedRow key={id} id={id} />
          ))}
        </Section>
      )}
      <Text variant="fine" tone="ink-quiet">
        {t(piece.sample ? 'insights.sampleNote' : 'insights.riskNote')}
      </Text>
    </>
  );
}

export function ArticleScreen() {
  const t = useT();
  const navigation = useAppNavigation();
  const { articleId } = useParams<'Article'>();
  const query = useInsight(articleId);

  if (query.error instanceof ApiFailure && query.error.status === 404) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          drawing="articles"
          title={t('insights.goneTitle')}
          message={t('insights.goneMessage')}
          action={{ label: t('insights.seeAll'), onPress: () => navigation.popTo('Insights') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<Header />}
      footer={
        query.data?.kind === 'theme' && (
          <Button
            label={t(query.data.plan ? 'insights.startPlan' : 'insights.themeClosed')}
            disabled={!query.data.plan}
            onPress={() => navigation.navigate('StartPlan', { themeId: articleId })}
          />
        )
      }
    >
      <Loaded query={query}>{(piece) => <Article piece={piece} />}</Loaded>
    </Screen>
  );
}
