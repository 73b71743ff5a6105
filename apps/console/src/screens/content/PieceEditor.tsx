import type { Language, StaffInsight } from '@sft/contract';
import { useState } from 'react';
import type { useEditorAction } from '../../api/content';
import { fieldErrorsOf, useFailureText, useLanguage, useT } from '../../i18n';
import { keepEdit, useUnsaved, type Edit } from '../../stores/unsaved';
import { Badge } from '../../ui/Badge';
import { Choice } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Notice } from '../../ui/Notice';
import { InstrumentPicker } from './InstrumentPicker';
import { PieceActions } from './PieceActions';
import { Preview } from './Preview';
import { StatusBadge } from './StatusBadge';

const LANGUAGES = ['th', 'en'] as const;
const KINDS = ['article', 'theme'] as const;
const BLANK: Edit = {
  kind: 'article',
  title: { th: '', en: '' },
  body: { th: '', en: '' },
  instruments: [],
  version: 0,
};

interface PieceEditorProps {
  id: string;
  saved: StaffInsight | null;
  action: ReturnType<typeof useEditorAction>;
}

export function PieceEditor({ id, saved, action }: PieceEditorProps) {
  const t = useT();
  const failureText = useFailureText();
  const [previewed, setPreviewed] = useState<Language>(useLanguage());
  const unsaved = useUnsaved((state) => state.edits[id]);
  const { kind, title, body, instruments, version } = unsaved ?? saved ?? BLANK;
  const edit = { kind, title, body, instruments, version };
  const change = (part: Partial<Edit>) => keepEdit(id, { ...edit, ...part });

  const concernsThis = action.subjectId === id;
  const error = concernsThis ? action.error : null;
  const errors = fieldErrorsOf(error);
  const done = concernsThis && action.isSuccess && !unsaved ? action.variables.action : undefined;

  return (
    <div className="flex grow flex-col">
      <div className="flex grow flex-wrap items-start gap-8 p-6 xl:px-8">
        <fieldset
          disabled={action.isPending}
          className="flex min-w-0 max-w-3xl grow basis-80 flex-col gap-5"
        >
          <div className="flex flex-wrap items-center gap-x-item">
            <h2 className="font-body-strong text-sheet-title">
              {t(saved ? `console.edit_${kind}` : `console.new_${kind}`)}
            </h2>
            {saved && <StatusBadge status={saved.status} />}
            {unsaved && <Badge tone="caution">{t('console.unsaved')}</Badge>}
          </div>
          {!saved?.publishedAt && (
            <Choice
              label={t('console.kind')}
              value={kind}
              onChange={(next) => change({ kind: next })}
              options={KINDS.map((value) => ({ value, label: t(`insights.${value}`) }))}
            />
          )}
          {LANGUAGES.map((language) => (
            <div
              key={language}
              className="flex flex-col gap-3"
              onFocus={() => setPreviewed(language)}
            >
              <Field
                label={t(`console.title_${language}`)}
                lang={language}
                value={title[language]}
                error={errors[`title.${language}`]}
                onChange={(text) => change({ title: { ...title, [language]: text } })}
              />
              <Field
                label={t(`console.body_${language}`)}
                lang={language}
                rows={8}
                value={body[language]}
                hint={t('console.markdownHint')}
                error={errors[`body.${language}`]}
                onChange={(text) => change({ body: { ...body, [language]: text } })}
              />
            </div>
          ))}
          <InstrumentPicker
            kind={kind}
            linked={instruments}
            error={errors.instrumentIds}
            onChange={(next) => change({ instruments: next })}
          />
        </fieldset>
        <Preview edit={edit} language={previewed} onLanguage={setPreviewed} />
      </div>
      <div className="sticky bottom-0 flex flex-col gap-item border-t border-rule bg-page px-6 py-4 xl:px-8">
        {error && (
          <Notice tone="loss">
            {Object.keys(errors).length > 0 ? t('console.fixFields') : failureText(error)}
          </Notice>
        )}
        {done && <Notice tone="gain">{t(`console.done_${done}`)}</Notice>}
        <PieceActions
          saved={saved}
          edit={edit}
          unsaved={unsaved !== undefined}
          running={action.isPending ? action.variables.action : undefined}
          onDiscard={() => {
            keepEdit(id, undefined);
            action.reset();
          }}
          onAct={(name) => action.mutate({ action: name, id, edit })}
        />
      </div>
    </div>
  );
}
