import type { Notification } from '@sft/contract';
import { useMarkRead } from '@/api/hooks/notifications';
import { useAppNavigation } from '@/navigation/hooks';

/** Marks a notification read and shows what it is about. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const markRead = useMarkRead();
  return ({ id, subject }: Pick<Notification, 'id' | 'subject'>): void => {
    markRead.mutate([id]);
    switch (subject.kind) {
      case 'instrument':
        return navigation.push('Instrument', { instrumentId: subject.id });
      case 'order':
        return navigation.push('OrderStatus', { orderId: subject.id });
      case 'article':
        return navigation.push('Article', { articleId: subject.id });
      case 'plan':
        return navigation.push('PlanDetail', { planId: subject.id });
    }
  };
}
