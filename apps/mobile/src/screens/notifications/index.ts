import type { Area } from '@/navigation/area';
import { AlertsScreen } from './AlertsScreen';
import { InboxScreen } from './InboxScreen';
import { SettingsScreen } from './SettingsScreen';

export type NotificationsParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
  Alerts: undefined;
};

export const notificationsScreens: Area<NotificationsParams> = {
  Notifications: { component: InboxScreen, path: 'notifications' },
  NotificationSettings: { component: SettingsScreen, path: 'notifications/settings' },
  Alerts: { component: AlertsScreen, path: 'alerts' },
};
