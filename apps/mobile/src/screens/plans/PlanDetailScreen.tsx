import type { RoboPlan } from '@sft/contract';
import { usePlan } from '@/api/hooks/plans';
import { BalanceToggle } from '@/components/finance';
import { Banner, Header, Loaded, Screen, Skeleton } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { useParams } from '@/navigation/hooks';
import { PlanActions } from './PlanActions';
import { Allocation, Headline, History, Performance, Terms } from './PlanSections';

const SKELETON = (
  <>
    <Skeleton className="h-20 w-2/3" />
    <Skeleton className="h-40 rounded-panel" />
    <Skeleton className="h-40 rounded-panel" />
  </>
);

function noticeOf({ closing, status, trading }: RoboPlan) {
  if (closing) return 'plans.closingNotice';
  if (status === 'paused') return 'plans.pausedNotice';
  return trading ? 'plans.tradingNotice' : null;
}

export function PlanDetailScreen() {
  const t = useT();
  const language = useLanguage();
  const query = usePlan(useParams<'PlanDetail'>().planId);
  const { data } = query;
  const notice = data && noticeOf(data);
  return (
    <Screen
      header={
        <Header
          title={data?.name[language]}
          subtitle={data && t('plans.riskLevel', { level: data.riskLevel })}
          actions={data && <BalanceToggle />}
        />
      }
      footer={data && data.status !== 'closed' && !data.closing && <PlanActions plan={data} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query} skeleton={SKELETON}>
        {(plan) => (
          <>
            <Headline plan={plan} />
            {notice && <Banner message={t(notice)} />}
            <Performance plan={plan} />
            <Terms plan={plan} />
            {plan.status !== 'closed' && <Allocation plan={plan} />}
            <History plan={plan} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
