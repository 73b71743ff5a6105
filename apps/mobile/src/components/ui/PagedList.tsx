import { spacing } from '@sft/tokens';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFailureText, useT } from '@/i18n';
import { Banner } from './Banner';
import { useFailedRefresh } from './FailedRefresh';
import { Loaded } from './Loaded';
import { SkeletonRows } from './Skeleton';
import { useBottomClearance } from './use-bottom-clearance';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ListProps<Item> {
  items: readonly Item[];
  /** `previous` is the item above, for a row that starts a new group. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  keyOf: (item: Item) => string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  inTabs?: boolean;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

const STAY_AT_TOP = { disabled: true };

/** Draws only the rows on screen, and reuses them: a row must hold no state of its own. */
export function List<Item>(props: ListProps<Item>) {
  const { items, renderItem, keyOf, header, empty, footer, inTabs, onRefresh, onEndReached } =
    props;
  const paddingBottom = useBottomClearance(inTabs);
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={<View>{empty}</View>}
      ListFooterComponent={<View>{footer}</View>}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      refreshControl={usePullToRefresh(onRefresh)}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
    />
  );
}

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
