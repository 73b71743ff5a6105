import { useEffect, useEffectEvent } from 'react';
import { onNotification } from '@/api/stream';
import { showToast } from '@/components/ui';
import type { PushMessage } from '@/device/interfaces';
import { createLocalPushChannel } from '@/device/push-channel';
import { useT } from '@/i18n';
import { useOpenNotification } from './use-open-notification';

/** Raises the backend's notifications while the user is signed in, and follows a tap on one. */
export function usePush(): void {
  const channelName = useT()('navigation.notifications');
  const open = useOpenNotification();
  const handle = useEffectEvent((message: PushMessage) => {
    if (message.kind === 'opened') open(message);
    else if (!message.shown) showToast(message.notification.title);
  });

  useEffect(() => {
    const channel = createLocalPushChannel(onNotification, channelName);
    const removeHandler = channel.onMessage((message) => handle(message));
    // Without the tray, notifications still show in the app.
    channel.register().catch(() => undefined);
    return () => {
      removeHandler();
      void channel.unregister();
    };
  }, [channelName]);
}
