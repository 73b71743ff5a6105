import { formatDateTime } from '@sft/domain';
import { useKycCase } from '../../api/kyc';
import { useLanguage, useT } from '../../i18n';
import { Badge } from '../../ui/Badge';
import { Loaded } from '../../ui/Loaded';
import { CaseDecision } from './CaseDecision';
import { CaseFacts } from './CaseFacts';
import { CasePhoto } from './CasePhoto';

const STATUS_TONES = { pending: 'caution', approved: 'gain', rejected: 'loss' } as const;

export function CaseReview({ caseId, nextCaseId }: { caseId: string; nextCaseId?: string }) {
  const t = useT();
  const language = useLanguage();
  return (
    <Loaded query={useKycCase(caseId)}>
      {(kycCase) => (
        <article aria-label={kycCase.name} className="flex grow flex-col">
          <div className="flex w-full max-w-5xl grow flex-col gap-6 p-6 xl:px-8">
            <div>
              <div className="flex flex-wrap items-center gap-x-item">
                <h2 className="min-w-0 break-words font-body-strong text-title">{kycCase.name}</h2>
                <Badge tone={STATUS_TONES[kycCase.status]}>
                  {t(`console.case_${kycCase.status}`)}
                </Badge>
              </div>
              <p className="text-ink-quiet">
                {t('console.submitted', {
                  kind: t(`console.case_${kycCase.kind}`),
                  when: formatDateTime(kycCase.submittedAt, language),
                })}
              </p>
            </div>
            {kycCase.images.length > 0 && (
              <div className="grid gap-4 sm:grid-cols-2">
                {kycCase.images.map((kind) => (
                  <CasePhoto key={kind} caseId={caseId} kind={kind} />
                ))}
              </div>
            )}
            <CaseFacts kycCase={kycCase} />
          </div>
          <CaseDecision kycCase={kycCase} nextCaseId={nextCaseId} />
        </article>
      )}
    </Loaded>
  );
}
