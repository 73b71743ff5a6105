import type { StaffInsight } from '@sft/contract';
import { useState } from 'react';
import type { EditorAction } from '../../api/content';
import { useT } from '../../i18n';
import type { Edit } from '../../stores/unsaved';
import { Button } from '../../ui/Button';
import { Question } from '../../ui/Question';

interface PieceActionsProps {
  saved: StaffInsight | null;
  edit: Edit;
  unsaved: boolean;
  running: EditorAction | undefined;
  onAct: (action: EditorAction) => void;
  onDiscard: () => void;
}

export function PieceActions({
  saved,
  edit,
  unsaved,
  running,
  onAct,
  onDiscard,
}: PieceActionsProps) {
  const t = useT();
  const [asking, setAsking] = useState<'publish' | 'withdraw' | 'discard'>();
  const live = saved?.status === 'published';
  const audience = edit.instruments.length > 0 ? 'Followers' : 'Everyone';
  const messages = {
    publish: t(saved?.publishedAt ? 'console.publishAgain' : `console.publishTo${audience}`),
    withdraw: t('console.withdrawMessage'),
    discard: t('console.discardMessage'),
  };
  const stateOf = (action: EditorAction) => ({
    busy: running === action,
    disabled: running !== undefined,
  });

  return (
    <div className="flex flex-wrap justify-end gap-item">
      {unsaved && (
        <Button
          className="mr-auto"
          disabled={running !== undefined}
          onClick={() => setAsking('discard')}
        >
          {t('console.discard')}
        </Button>
      )}
      {live && (
        <Button variant="caution" {...stateOf('withdraw')} onClick={() => setAsking('withdraw')}>
          {t('console.withdraw')}
        </Button>
      )}
      <Button
        variant={live ? 'primary' : 'secondary'}
        busy={running === 'save'}
        disabled={!unsaved || running !== undefined}
        onClick={() => onAct('save')}
      >
        {t(live ? 'console.saveLive' : 'console.saveDraft')}
      </Button>
      {!live && (
        <Button variant="primary" {...stateOf('publish')} onClick={() => setAsking('publish')}>
          {t('console.publish')}
        </Button>
      )}
      {asking && (
        <Question
          title={t(`console.${asking}Title`)}
          message={messages[asking]}
          confirmLabel={t(`console.${asking}`)}
          danger={asking !== 'publish'}
          onClose={() => setAsking(undefined)}
          onConfirm={() => {
            setAsking(undefined);
            if (asking === 'discard') onDiscard();
            else onAct(asking);
          }}
        />
      )}
    </div>
  );
}
