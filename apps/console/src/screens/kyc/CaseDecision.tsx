import { ArrowRightIcon, CheckIcon, XIcon } from '@phosphor-icons/react';
import type { KycCase, KycDecision } from '@sft/contract';
import { formatDateTime } from '@sft/domain';
import { useState } from 'react';
import { useDecideCase } from '../../api/kyc';
import { fieldErrorsOf, useFailureText, useLanguage, useT } from '../../i18n';
import { goTo } from '../../layout/place';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { Question } from '../../ui/Question';

const BAR = 'sticky bottom-0 flex gap-item border-t border-rule bg-page px-6 py-4 xl:px-8';

export function CaseDecision({ kycCase, nextCaseId }: { kycCase: KycCase; nextCaseId?: string }) {
  const t = useT();
  const language = useLanguage();
  const failureText = useFailureText();
  const decide = useDecideCase(kycCase.id);
  const [asking, setAsking] = useState<KycDecision['decision']>();
  const [note, setNote] = useState('');
  const noteError = fieldErrorsOf(decide.error).note;
  const failure = decide.error && !noteError && (
    <Notice tone="loss">{failureText(decide.error)}</Notice>
  );
  const { status, name, reviewerName, reviewerNote, decidedAt } = kycCase;

  if (status !== 'pending') {
    const when = decidedAt ? formatDateTime(decidedAt, language) : '';
    const next = nextCaseId && (
      <Button variant="primary" icon={ArrowRightIcon} onClick={() => goTo('kyc', nextCaseId)}>
        {t('console.nextCase')}
      </Button>
    );
    return (
      <div className={`${BAR} flex-col`}>
        {failure}
        <Notice tone={status === 'approved' ? 'gain' : 'neutral'} action={next}>
          <p className="font-body-medium">
            {t(`console.${status}By`, { name: reviewerName ?? '', when })}
          </p>
          {reviewerNote && <p>{reviewerNote}</p>}
        </Notice>
      </div>
    );
  }

  function ask(decision: KycDecision['decision']) {
    decide.reset();
    setAsking(decision);
  }

  return (
    <div className={`${BAR} justify-end`}>
      <Button variant="caution" icon={XIcon} onClick={() => ask('reject')}>
        {t('console.reject')}
      </Button>
      <Button variant="primary" icon={CheckIcon} onClick={() => ask('approve')}>
        {t('console.approve')}
      </Button>
      {asking && (
        <Question
          title={t(`console.${asking}Title`, { name })}
          message={t(`console.${asking}Message`)}
          confirmLabel={t(`console.${asking}`)}
          danger={asking === 'reject'}
          busy={decide.isPending}
          onConfirm={() =>
            decide.mutate(asking === 'reject' ? { decision: asking, note } : { decision: asking })
          }
          onClose={() => setAsking(undefined)}
        >
          {asking === 'reject' && (
            <Field
              label={t('console.note')}
              rows={4}
              value={note}
              onChange={setNote}
              error={noteError}
            />
          )}
          {failure}
        </Question>
      )}
    </div>
  );
}
