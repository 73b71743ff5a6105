import { ArrowClockwiseIcon, CheckCircleIcon, IdentificationCardIcon } from '@phosphor-icons/react';
import { caseStatusSchema, type CaseStatus } from '@sft/contract';
import { formatDateTime } from '@sft/domain';
import { useState } from 'react';
import { useKycCases } from '../../api/kyc';
import { useLanguage, useT } from '../../i18n';
import { Workspace } from '../../layout/Workspace';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { CaseReview } from './CaseReview';

export function KycQueue({ caseId }: { caseId?: string }) {
  const t = useT();
  const language = useLanguage();
  const [status, setStatus] = useState<CaseStatus>('pending');
  const cases = useKycCases(status);
  const next = cases.data?.pages[0]?.items.find(
    (item) => item.status === 'pending' && item.id !== caseId,
  );

  return (
    <Workspace
      screen="kyc"
      itemOpen={caseId !== undefined}
      action={
        <Button
          icon={ArrowClockwiseIcon}
          aria-label={t('console.refresh')}
          busy={cases.isRefetching}
          onClick={() => void cases.refetch()}
        />
      }
      filter={
        <Choice
          label={t('console.status')}
          value={status}
          onChange={setStatus}
          options={caseStatusSchema.options.map((value) => ({
            value,
            label: t(`console.case_${value}`),
          }))}
        />
      }
      list={
        <PagedList
          query={cases}
          screen="kyc"
          openId={caseId}
          describe={(item) => ({
            title: item.name,
            detail: formatDateTime(item.submittedAt, language),
            badge: (
              <Badge tone={item.kind === 'opening' ? 'neutral' : 'link'}>
                {t(`console.case_${item.kind}`)}
              </Badge>
            ),
          })}
          empty={
            <EmptyState
              icon={CheckCircleIcon}
              title={t(status === 'pending' ? 'console.queueClear' : 'console.noCases')}
              message={t(status === 'pending' ? 'console.queueClearHint' : 'console.noCasesHint')}
            />
          }
        />
      }
    >
      {caseId ? (
        <CaseReview key={caseId} caseId={caseId} nextCaseId={next?.id} />
      ) : (
        <EmptyState
          icon={IdentificationCardIcon}
          title={t('console.chooseCase')}
          message={t('console.chooseCaseHint')}
        />
      )}
    </Workspace>
  );
}
