import type { Order } from '@sft/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './cache';

export const orderKey = (orderId: string) => ['orders', 'one', orderId] as const;

const versionOf = (order: unknown) =>
  typeof order === 'object' && order && 'version' in order ? Number(order.version) : -Infinity;

/** Use as `structuralSharing`: a reply that the stream has overtaken must not undo its update. */
export const keepNewerOrder = <Known>(known: Known, incoming: Known): Known =>
  versionOf(known) > versionOf(incoming) ? known : incoming;

/** Puts an order wherever it is shown, unless a later version is there already. */
export function storeOrder(order: Order): void {
  queryClient.setQueryData<Order>(orderKey(order.id), (known) => keepNewerOrder(known, order));
  queryClient.setQueriesData<InfiniteData<{ items: Order[] }>>(
    { queryKey: ['orders', 'list'] },
    (list) => {
      if (!list?.pages.some((page) => page.items.some(({ id }) => id === order.id))) return;
      const pages = list.pages.map((page) => ({
        ...page,
        items: page.items.map((row) => (row.id === order.id ? keepNewerOrder(row, order) : row)),
      }));
      return { ...list, pages };
    },
  );
}
