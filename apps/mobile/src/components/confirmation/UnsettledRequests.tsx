import { useQuery } from '@tanstack/react-query';
import { dismissLateOutcome, settleLeftRequests, useLateOutcomes } from '@/api/send-once';
import { Button, Sheet, Text } from '@/components/ui';
import { useT } from '@/i18n';
import { useAppNavigation } from '@/navigation/hooks';
import { useUserId } from '@/stores/session';

const ASK_AGAIN_MS = 5_000;

/** Finds out what became of requests whose answer never arrived, and tells the user. */
export function UnsettledRequests() {
  const t = useT();
  const navigation = useAppNavigation();
  const userId = useUserId();
  const leftCount = useLateOutcomes((state) => state.leftCount);
  const outcome = useLateOutcomes((state) => state.items.find((item) => item.userId === userId));

  useQuery({
    queryKey: ['request-keys', userId, leftCount],
    queryFn: () => (userId ? settleLeftRequests(userId) : []),
    refetchInterval: ({ state }) => state.status === 'error' && ASK_AGAIN_MS,
    gcTime: 0,
  });

  if (!outcome) return null;
  const { kind, made } = outcome;
  const dismiss = () => dismissLateOutcome(outcome);

  function view(id: string) {
    dismiss();
    // The form that sent it may still be open, and going back to it would invite a repeat.
    navigation.navigate('Main', undefined, { pop: true });
    if (kind === 'order') navigation.navigate('OrderStatus', { orderId: id });
    else if (kind === 'plan') navigation.navigate('PlanDetail', { planId: id });
    else navigation.navigate('Cash');
  }

  return (
    <Sheet
      key={outcome.key}
      open
      onClose={dismiss}
      title={t(made ? `confirm.made_${kind}` : `confirm.notMade_${kind}`)}
      footer={
        made ? (
          <Button label={t('confirm.viewRequest')} onPress={() => view(made.id)} />
        ) : (
          <Button label={t('ui.done')} onPress={dismiss} />
        )
      }
    >
      <Text tone="ink-soft">{t(made ? 'confirm.lateMade' : 'confirm.lateNotMade')}</Text>
    </Sheet>
  );
}
