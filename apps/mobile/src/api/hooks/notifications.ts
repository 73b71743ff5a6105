import type { NotificationSettings } from '@sft/contract';
import { queryOptions, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useLanguage } from '@/i18n';
import { pagedQuery, queryClient, refreshSubjects } from '../cache';
import { api } from '../client';

export function useNotifications() {
  return useInfiniteQuery({
    ...pagedQuery,
    queryKey: ['notifications', 'inbox', useLanguage()],
    queryFn: ({ pageParam, signal }) =>
      api.listNotifications({ query: { cursor: pageParam }, signal }),
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unread'],
    queryFn: async ({ signal }) =>
      (await api.listNotifications({ query: { limit: 1 }, signal })).unread,
    // The stream says when one arrives.
    staleTime: 60_000,
  });
  return data ?? 0;
}

export function useMarkRead() {
  return useMutation({
    mutationFn: (ids: string[] | 'all') =>
      api.markNotificationsRead({ body: ids === 'all' ? {} : { ids } }),
    onSuccess: () => refreshSubjects('notifications'),
  });
}

const settingsQuery = queryOptions({
  queryKey: ['notification-settings'],
  queryFn: ({ signal }) => api.getNotificationSettings({ signal }),
});

export const useNotificationSettings = () => useQuery(settingsQuery);

export function useChangeNotificationSettings() {
  return useMutation({
    scope: { id: 'notification-settings' },
    mutationFn: (body: Partial<NotificationSettings>) => api.updateNotificationSettings({ body }),
    onSuccess: (saved) => queryClient.setQueryData(settingsQuery.queryKey, saved),
  });
}
