import type { KycState } from '@sft/contract';
import { Banner } from '@/components/ui';
import { useT } from '@/i18n';

export function ReviewerNote({ kyc }: { kyc: KycState }) {
  const t = useT();
  const note = kyc.submissions.find(({ kind }) => kind === 'opening')?.reviewerNote;
  return note ? <Banner tone="caution" title={t('kyc.reviewerNote')} message={note} /> : null;
}
