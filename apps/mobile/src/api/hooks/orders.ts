import type { AmendOrderBody, Order, OrderFilter, PlaceOrderBody } from '@sft/contract';
import { isLive } from '@sft/domain';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useConnection } from '@/stores/connection';
import { pagedQuery, refreshMoney } from '../cache';
import { api } from '../client';
import { keepNewerOrder, orderKey, storeOrder } from '../order-cache';

const POLL_MS = 3000;

/** While the stream is down, whatever shows a live order asks for it instead. */
const useIsPolling = () => useConnection(({ streaming, foreground }) => foreground && !streaming);

export function useOrder(id: string) {
  const polling = useIsPolling();
  return useQuery({
    queryKey: orderKey(id),
    queryFn: ({ signal }) => api.getOrder({ params: { id }, signal }),
    structuralSharing: keepNewerOrder,
    refetchInterval: ({ state }) => polling && !!state.data && isLive(state.data.status) && POLL_MS,
  });
}

/** Follows the order's version, so that it is never behind the status above it. */
export function useOrderTimeline({ id, version }: Order) {
  return useQuery({
    queryKey: ['order-timeline', id, version],
    queryFn: async ({ signal }) => (await api.getOrderTimeline({ params: { id }, signal })).items,
    placeholderData: (previous) => previous,
  });
}

export function useOrders(filter: OrderFilter) {
  const polling = useIsPolling();
  return useInfiniteQuery({
    ...pagedQuery,
    queryKey: ['orders', 'list', filter],
    queryFn: ({ pageParam, signal }) =>
      api.listOrders({ query: { ...filter, cursor: pageParam }, signal }),
    refetchInterval: ({ state }) =>
      polling &&
      !!state.data?.pages.some((page) => page.items.some(({ status }) => isLive(status))) &&
      POLL_MS,
  });
}

function show(order: Order): Order {
  storeOrder(order);
  return order;
}

export const placeOrder = (body: PlaceOrderBody, key: string) =>
  api.placeOrder({ body, key }).then(show);

export const amendOrder = (id: string, body: AmendOrderBody) =>
  api
    .amendOrder({ params: { id }, body })
    .then(show)
    .finally(() => void refreshMoney());

export const useCancelOrder = () =>
  useMutation({
    mutationFn: (id: string) => api.cancelOrder({ params: { id } }).then(show),
    onSettled: () => void refreshMoney(),
  });

export const useCancelAllOrders = () =>
  useMutation({
    mutationFn: async (filter: Pick<OrderFilter, 'side' | 'class' | 'instrumentId' | 'holding'>) =>
      (await api.cancelAllOrders({ body: filter })).items.map(show),
    onSettled: () => void refreshMoney(),
  });
