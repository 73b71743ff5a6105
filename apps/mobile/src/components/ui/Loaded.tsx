import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { useFailedRefresh } from './FailedRefresh';
import { SkeletonRows } from './Skeleton';

interface LoadedProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    isFetchNextPageError?: boolean;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, and keeps showing it when a refetch fails. */
export function Loaded<Data>({ query, skeleton = <SkeletonRows />, children }: LoadedProps<Data>) {
  useFailedRefresh(
    query.data !== undefined && !query.isFetchNextPageError && query.error,
    query.refetch,
  );
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}
