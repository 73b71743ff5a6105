// A screen keeps its data when a refetch fails, and says so once, however many of its parts failed.
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useFailureText, useT } from '@/i18n';
import { useIsOnline } from '@/stores/connection';
import { Banner } from './Banner';

interface Failure {
  error: unknown;
  refetch: () => unknown;
}

const Report = createContext<(change: (failures: Failure[]) => Failure[]) => void>(() => undefined);

/** Tells the screen that the data on show could not be fetched again. */
export function useFailedRefresh(error: unknown, refetch: () => unknown): void {
  const report = use(Report);
  useEffect(() => {
    if (!error) return;
    const failure = { error, refetch };
    report((failures) => [...failures, failure]);
    return () => report((failures) => failures.filter((other) => other !== failure));
  }, [error, refetch, report]);
}

export function FailedRefreshNotice({ children }: { children: ReactNode }) {
  const t = useT();
  const failureText = useFailureText();
  const [failures, setFailures] = useState<Failure[]>([]);
  // Being offline has a banner of its own.
  const first = useIsOnline() ? failures[0] : undefined;
  const retry = () => failures.forEach(({ refetch }) => void refetch());
  return (
    <Report value={setFailures}>
      {first && (
        <Banner
          tone="caution"
          className="mx-gutter mb-2"
          title={t('ui.outdated')}
          message={failureText(first.error)}
          action={{ label: t('ui.retry'), onPress: retry }}
        />
      )}
      {children}
    </Report>
  );
}
