import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useFailureText, useT } from '@/i18n';
import { Banner } from './Banner';
import { useFailedRefresh } from './FailedRefresh';
import { List, type ListProps } from './List';
import { Loaded } from './Loaded';
import { SkeletonRows } from './Skeleton';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'footer' | 'onEndReached'> {
  query: UseInfiniteQueryResult<{ pages: { items: Item[] }[] }>;
}

export function PagedList<Item>({ query, empty, ...list }: PagedListProps<Item>) {
  const t = useT();
  const failureText = useFailureText();
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  useFailedRefresh(query.isRefetchError && query.error, query.refetch);
  const loadMore = () => void query.fetchNextPage({ cancelRefetch: false });
  return (
    <List
      items={items}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
      footer={
        query.isFetchingNextPage ? (
          <SkeletonRows count={2} />
        ) : query.isFetchNextPageError ? (
          <Banner
            tone="caution"
            className="mt-4"
            message={failureText(query.error)}
            action={{ label: t('ui.retry'), onPress: loadMore }}
          />
        ) : null
      }
      onRefresh={query.refetch}
      onEndReached={() => query.hasNextPage && loadMore()}
      {...list}
    />
  );
}
