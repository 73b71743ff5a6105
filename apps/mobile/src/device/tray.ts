import { notificationSchema } from '@sft/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Tray } from './interfaces';

const CHANNEL_ID = 'account';
const tapSchema = notificationSchema.pick({ id: true, subject: true });

export const tray: Tray = {
  async prepare(name) {
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          // Android shows no banner for a silent notification.
          shouldPlaySound: Platform.OS === 'android',
          shouldSetBadge: false,
        }),
    });
    // Android 13 offers the permission only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async show({ id, title, body, subject }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { id, subject } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
    return true;
  },

  watchTaps(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      const tap = tapSchema.safeParse(response?.notification.request.content.data).data;
      if (!tap) return;
      Notifications.clearLastNotificationResponse();
      listener(tap);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },

  clear() {
    Notifications.clearLastNotificationResponse();
    return Notifications.dismissAllNotificationsAsync();
  },
};
