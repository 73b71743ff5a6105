import { spacing } from '@sft/tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomClearance } from './use-bottom-clearance';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface ListProps<Item> {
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
