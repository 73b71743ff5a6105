import type { Language, TextBlock, TextSpan } from '@sft/contract';
import { translate } from '@sft/messages';
import { clsx } from 'clsx';
import { usePreview } from '../../api/content';
import { useFailureText, useT } from '../../i18n';
import type { Edit } from '../../stores/unsaved';
import { Badge } from '../../ui/Badge';
import { LanguageChoice } from '../../ui/LanguageChoice';
import { Notice } from '../../ui/Notice';
import { InstrumentName } from './InstrumentName';
import { useSettled } from './use-settled';

function Span({ span: { text, bold, italic, code, href } }: { span: TextSpan }) {
  const style = clsx(bold && 'font-body-strong text-ink', italic && 'italic', code && 'bg-well');
  if (!href) return <span className={style}>{text}</span>;
  return (
    <a href={href} target="_blank" rel="noreferrer" className={clsx(style, 'text-link underline')}>
      {text}
    </a>
  );
}

function Block({ block: { kind, spans, marker, depth = 1 } }: { block: TextBlock }) {
  const text = spans.map((span, index) => <Span key={index} span={span} />);
  switch (kind) {
    case 'heading':
      return <h4 className="mt-2 font-body-medium text-section text-ink">{text}</h4>;
    case 'quote':
      return <blockquote className="border-l-2 border-brand pl-3">{text}</blockquote>;
    case 'item':
      return (
        <p className="flex gap-2" style={{ marginLeft: (depth - 1) * 20 }}>
          <span className="min-w-4 shrink-0">{marker}</span>
          <span className="min-w-0">{text}</span>
        </p>
      );
    case 'rule':
      return <hr className="border-rule" />;
    case 'paragraph':
      return <p>{text}</p>;
  }
}

interface PreviewProps {
  edit: Edit;
  language: Language;
  onLanguage: (language: Language) => void;
}

export function Preview({ edit, language, onLanguage }: PreviewProps) {
  const t = useT();
  const failureText = useFailureText();
  const parsed = usePreview(useSettled(edit.body[language]));

  return (
    <section
      aria-label={t('console.preview')}
      className="flex w-full max-w-[358px] flex-col gap-4 xl:sticky xl:top-6"
    >
      <div className="flex items-center justify-between gap-item">
        <h2 className="font-body-medium text-section">{t('console.preview')}</h2>
        <div className="w-40">
          <LanguageChoice
            label={t('console.previewLanguage')}
            value={language}
            onChange={onLanguage}
          />
        </div>
      </div>
      {parsed.error && <Notice tone="loss">{failureText(parsed.error)}</Notice>}
      <div
        lang={language}
        className="flex min-h-96 flex-col gap-3 whitespace-pre-wrap break-words rounded-sheet border border-edge/40 p-5 text-ink-soft"
      >
        <Badge tone={edit.kind === 'theme' ? 'link' : 'neutral'}>
          {translate(language, `insights.${edit.kind}`)}
        </Badge>
        <h3
          className={clsx(
            'font-body-strong text-sheet-title',
            edit.title[language] ? 'text-ink' : 'text-ink-quiet',
          )}
        >
          {edit.title[language] || translate(language, 'console.untitled')}
        </h3>
        {parsed.data?.blocks.map((block, index) => (
          <Block key={index} block={block} />
        ))}
        {edit.instruments.map((instrument) => (
          <div key={instrument.id} className="border-t border-rule pt-3 text-ink">
            <InstrumentName instrument={instrument} language={language} />
          </div>
        ))}
      </div>
    </section>
  );
}
