import type { AmendOrderBody, Order, OrderFilter, PlaceOrderBody } from '@sft/contract';
import type { CashCurrency } from '@sft/domain';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { pagedQuery, refreshMoney } from '../cache';
import { api } from '../client';
import { keepNewerOrder, orderKey, storeOrder } from '../order-cache';

export function useOrder(id: string) {
  return useQuery({
    queryKey: orderKey(id),
    queryFn: ({ signal }) => api.getOrder({ params: { id }, signal }),
    structuralSharing: keepNewerOrder,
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

const ordersQuery = (filter: OrderFilter) =>
  infiniteQueryOptions({
    ...pagedQuery,
    queryKey: ['orders', 'list', filter],
    queryFn: ({ pageParam, signal }) =>
      api.listOrders({ query: { ...filter, cursor: pageParam }, signal }),
  });

export const useOrders = (filter: OrderFilter) => useInfiniteQuery(ordersQuery(filter));

/** The orders behind a balance's `onHold`. A plan's orders hold the plan's cash, so are left out. */
export function useOrdersHolding(currency: CashCurrency) {
  return useInfiniteQuery({
    ...ordersQuery({ holding: currency, state: 'open' }),
    select: ({ pages }) => ({
      pages: pages.map(({ items }) => ({ items: items.filter(({ planId }) => !planId) })),
    }),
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
