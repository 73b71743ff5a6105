import { usePlanOffer } from '@/api/hooks/plans';
import { EmptyState, Header, Loaded, Screen } from '@/components/ui';
import { useT } from '@/i18n';
import { useParams } from '@/navigation/hooks';
import { StartPlanForm } from './StartPlanForm';

export function StartPlanScreen() {
  const t = useT();
  const { modelId, themeId } = useParams<'StartPlan'>();
  const query = usePlanOffer({ modelId, themeId });
  if (query.data) {
    return <StartPlanForm offer={query.data} choice={themeId ? { themeId } : { modelId }} />;
  }
  return (
    <Screen header={<Header leading="close" />}>
      <Loaded query={query}>
        {() => <EmptyState drawing="plans" title={t('refusal.unknown_plan')} />}
      </Loaded>
    </Screen>
  );
}
