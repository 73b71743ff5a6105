import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useT } from '@/i18n';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  /** The form holds something that would be lost. Turn it off before leaving on success. */
  when: boolean;
  title?: string;
  message?: string;
}

/** Asks before the screen closes, whether by its own button, Android's or a swipe. */
export function LeaveGuard({ when, title, message }: LeaveGuardProps) {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmSheet
      open={leaving !== undefined}
      onClose={() => setLeaving(undefined)}
      title={title ?? t('ui.leaveTitle')}
      message={message ?? t('ui.leaveMessage')}
      confirmLabel={t('ui.leave')}
      cancelLabel={t('ui.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
    />
  );
}
