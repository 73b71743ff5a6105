import { useCash } from '@/api/hooks/cash';
import { usePlanOffer } from '@/api/hooks/plans';
import { EmptyState, Header, Loaded, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { useParams } from '@/navigation/hooks';
import { StartPlanForm } from './StartPlanForm';

export function StartPlanScreen() {
  const t = useT();
  const { modelId, themeId } = useParams<'StartPlan'>();
  const query = usePlanOffer({ modelId, themeId });
  const cash = useCash();
  if (query.data && cash.data) {
    const choice = themeId ? { themeId } : { modelId };
    return <StartPlanForm offer={query.data} cash={cash.data.THB.available} choice={choice} />;
  }
  return (
    <Screen header={<Header leading="close" />}>
      <Loaded<unknown> query={query.data ? cash : query}>
        {() => <EmptyState drawing="plans" title={t('refusal.unknown_plan')} />}
      </Loaded>
    </Screen>
  );
}
