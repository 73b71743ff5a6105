import { View } from 'react-native';
import { useMe } from '@/api/hooks/me';
import { usePlanModels, useThemes } from '@/api/hooks/plans';
import { Loaded, Section, Text } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { OfferCard } from './OfferCard';
import { ShowMore } from './ShowMore';
import { WeightBar } from './WeightBar';

export function Models() {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const userLevel = useMe().data?.riskLevel;
  const query = usePlanModels();
  return (
    <Section title={t('plans.models')}>
      <Loaded query={query}>
        {({ items }) => (
          <View className="gap-2">
            {items.length === 0 && <Text tone="ink-quiet">{t('plans.noModels')}</Text>}
            {items.map((model) => (
              <OfferCard
                key={model.id}
                title={model.name[language]}
                terms={model}
                badge={model.riskLevel === userLevel ? t('plans.yourLevel') : undefined}
                onPress={() => navigation.navigate('StartPlan', { modelId: model.id })}
              >
                <WeightBar percents={model.funds.map(({ targetPercent }) => targetPercent)} />
              </OfferCard>
            ))}
          </View>
        )}
      </Loaded>
    </Section>
  );
}

export function Themes() {
  const t = useT();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const query = useThemes();
  const themes = query.data?.pages.flatMap(({ items }) => items);
  if (themes?.every(({ plan }) => !plan) && !query.hasNextPage) return null;
  return (
    <Section title={t('plans.themes')}>
      <Loaded query={query}>
        {() => (
          <View className="gap-2">
            {themes?.map(
              ({ id, title, summary, plan }) =>
                plan && (
                  <OfferCard
                    key={id}
                    title={title[language]}
                    terms={plan}
                    onPress={() => navigation.navigate('StartPlan', { themeId: id })}
                  >
                    <Text variant="note" tone="ink-soft" numberOfLines={2}>
                      {summary[language]}
                    </Text>
                  </OfferCard>
                ),
            )}
            <ShowMore query={query} />
          </View>
        )}
      </Loaded>
    </Section>
  );
}
