import type { PlanOffer } from '@sft/contract';
import { formatMoney } from '@sft/domain';
import { View } from 'react-native';
import { useInsights } from '@/api/hooks/insights';
import { useMe } from '@/api/hooks/me';
import { usePlanModels } from '@/api/hooks/plans';
import { Loaded, Section, StepBar, Text } from '@/components/ui';
import { useLanguage, useT, type Translate } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { OfferCard } from './OfferCard';
import { ShowMore } from './ShowMore';

const RISK_LEVELS = 5;

const termsOf = (t: Translate, offer: Pick<PlanOffer, 'riskLevel' | 'minAmount'>) =>
  t('plans.offerTerms', { level: offer.riskLevel, amount: formatMoney(offer.minAmount, 'THB') });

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
                subtitle={termsOf(t, model)}
                badge={model.riskLevel === userLevel ? t('plans.yourLevel') : undefined}
                onPress={() => navigation.navigate('StartPlan', { modelId: model.id })}
              >
                <StepBar
                  count={RISK_LEVELS}
                  filled={model.riskLevel}
                  label={t('plans.riskLevel', { level: model.riskLevel })}
                />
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
  const query = useInsights('theme');
  const themes = query.data?.pages.flatMap(({ items }) => items);
  if (themes?.length === 0) return null;
  return (
    <Section title={t('plans.themes')}>
      <Loaded query={query}>
        {() => (
          <View className="gap-2">
            {themes?.map(({ id, title, summary, instruments, plan }) => (
              <OfferCard
                key={id}
                title={title[language]}
                subtitle={plan ? termsOf(t, plan) : t('insights.themeClosed')}
                onPress={() => navigation.navigate('StartPlan', { themeId: id })}
              >
                <Text variant="note" tone="ink-soft" numberOfLines={2}>
                  {summary[language]}
                </Text>
                <Text variant="tag" tone="ink-quiet" numberOfLines={1}>
                  {instruments.map(({ symbol }) => symbol).join(' · ')}
                </Text>
              </OfferCard>
            ))}
            <ShowMore query={query} />
          </View>
        )}
      </Loaded>
    </Section>
  );
}
