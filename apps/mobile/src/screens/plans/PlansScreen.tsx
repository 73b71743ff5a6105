import { View } from 'react-native';
import { refreshSubjects } from '@/api/cache';
import { useMe } from '@/api/hooks/me';
import { usePlanModels, usePlans } from '@/api/hooks/plans';
import { ConnectionBanner } from '@/components/finance';
import { EmptyState, Loaded, Screen, Section, Skeleton } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { TabHeader } from '@/navigation/TabHeader';
import { Models, Themes } from './Offers';
import { PlanCard } from './PlanCard';
import { ShowMore } from './ShowMore';

type PlansQuery = ReturnType<typeof usePlans>;

const hasPlans = ({ data }: PlansQuery) => Boolean(data?.pages[0]?.items.length);

function PlanList({ title, query }: { title: string; query: PlansQuery }) {
  return (
    <Section title={title}>
      <View className="gap-2">
        {query.data?.pages
          .flatMap(({ items }) => items)
          .map((plan) => (
            <PlanCard key={plan.id} plan={plan} />
          ))}
        <ShowMore query={query} />
      </View>
    </Section>
  );
}

function NoPlans() {
  const t = useT();
  const navigation = useAppNavigation();
  const userLevel = useMe().data?.riskLevel ?? 1;
  const model = usePlanModels().data?.items.findLast(({ riskLevel }) => riskLevel <= userLevel);
  return (
    <EmptyState
      drawing="plans"
      title={t('plans.emptyTitle')}
      message={t('plans.emptyMessage')}
      action={
        model && {
          label: t('plans.emptyAction'),
          onPress: () => navigation.navigate('StartPlan', { modelId: model.id }),
        }
      }
    />
  );
}

export function PlansScreen() {
  const t = useT();
  const live = usePlans('live');
  const closed = usePlans('closed');
  return (
    <Screen
      inTabs
      header={<TabHeader title={t('plans.title')} />}
      onRefresh={() => refreshSubjects('plans', 'plan-models', 'content')}
    >
      <ConnectionBanner />
      <Loaded query={live} skeleton={<Skeleton className="h-36 rounded-panel" />}>
        {() => (hasPlans(live) ? <PlanList title={t('plans.yours')} query={live} /> : <NoPlans />)}
      </Loaded>
      {/* When the server cannot be reached, one retry is enough. */}
      {(live.data || !live.error) && (
        <>
          <Models />
          <Themes />
        </>
      )}
      {hasPlans(closed) && <PlanList title={t('plans.closedPlans')} query={closed} />}
    </Screen>
  );
}
