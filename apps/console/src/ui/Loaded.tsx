import type { ReactNode } from 'react';
import { useFailureText, useT } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data. A failure to fetch it again stands above what was last known. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  const t = useT();
  const failureText = useFailureText();
  const failure = query.error && (
    <div className="p-3">
      <Notice tone="loss" action={<Button onClick={() => query.refetch()}>{t('ui.retry')}</Button>}>
        {failureText(query.error)}
      </Notice>
    </div>
  );
  if (failure || query.data !== undefined) {
    return (
      <>
        {failure}
        {query.data !== undefined && children(query.data)}
      </>
    );
  }
  return (
    <div role="status" aria-label={t('ui.loading')} className="flex flex-col gap-item p-3">
      {[0, 1, 2].map((row) => (
        <div key={row} className="h-16 rounded-panel bg-well motion-safe:animate-pulse" />
      ))}
    </div>
  );
}
