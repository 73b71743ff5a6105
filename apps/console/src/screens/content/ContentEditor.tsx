import { ArticleIcon, NotePencilIcon, PlusIcon } from '@phosphor-icons/react';
import { formatDate } from '@sft/domain';
import { useState } from 'react';
import { NEW_PIECE, useEditorAction, useInsight, useInsights } from '../../api/content';
import { useLanguage, useT } from '../../i18n';
import { goTo } from '../../layout/place';
import { Workspace } from '../../layout/Workspace';
import { useUnsaved } from '../../stores/unsaved';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { PieceEditor } from './PieceEditor';
import { StatusBadge } from './StatusBadge';

const FILTERS = ['all', 'draft', 'published', 'withdrawn'] as const;

function OpenPiece({ id }: { id: string }) {
  // Held here, so that a refusal stays on screen when a new piece gets its id.
  const action = useEditorAction();
  return (
    <Loaded query={useInsight(id)}>
      {(saved) => <PieceEditor key={id} id={id} saved={saved} action={action} />}
    </Loaded>
  );
}

export function ContentEditor({ insightId }: { insightId?: string }) {
  const t = useT();
  const language = useLanguage();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const pieces = useInsights(filter === 'all' ? undefined : filter);
  const edits = useUnsaved((state) => state.edits);

  return (
    <Workspace
      screen="content"
      itemOpen={insightId !== undefined}
      action={
        <Button variant="primary" icon={PlusIcon} onClick={() => goTo('content', NEW_PIECE)}>
          {t('console.new')}
        </Button>
      }
      filter={
        <Choice
          label={t('console.status')}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({ value, label: t(`console.piece_${value}`) }))}
        />
      }
      list={
        <PagedList
          query={pieces}
          screen="content"
          openId={insightId}
          describe={({ id, title, kind, status, updatedAt }) => ({
            title: title[language] || title.th || title.en || t('console.untitled'),
            detail: `${t(`insights.${kind}`)} · ${formatDate(updatedAt, language)}`,
            badge: edits[id] ? (
              <Badge tone="caution">{t('console.unsaved')}</Badge>
            ) : (
              <StatusBadge status={status} />
            ),
          })}
          empty={
            <EmptyState
              icon={ArticleIcon}
              title={t('console.noPieces')}
              message={t('console.noPiecesHint')}
            />
          }
        />
      }
    >
      {insightId ? (
        <OpenPiece id={insightId} />
      ) : (
        <EmptyState
          icon={NotePencilIcon}
          title={t('console.choosePiece')}
          message={t('console.choosePieceHint')}
        />
      )}
    </Workspace>
  );
}
