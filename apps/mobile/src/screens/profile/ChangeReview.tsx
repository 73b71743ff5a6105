import type { CaseKind, KycState, KycSubmission } from '@sft/contract';
import { formatDate } from '@sft/domain';
import { Banner } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';

export const latestChange = (kyc: KycState | undefined, kind: CaseKind) =>
  kyc?.submissions.find((submission) => submission.kind === kind);

/** How the latest request for a new phone or bank account stands. */
export function ChangeReview({ change }: { change: KycSubmission | undefined }) {
  const t = useT();
  const language = useLanguage();
  if (!change || change.status === 'approved') return null;
  if (change.status === 'rejected') {
    return (
      <Banner
        tone="loss"
        title={t('profile.changeRejected')}
        message={change.reviewerNote ?? undefined}
      />
    );
  }
  const date = formatDate(change.submittedAt, language);
  return (
    <Banner
      tone="caution"
      title={t('profile.changePending')}
      message={t('profile.changePendingSince', { date })}
    />
  );
}
