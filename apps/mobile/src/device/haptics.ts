import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { usePreferences } from '@/stores/preferences';

const feedback = (play: () => Promise<void>) => (): void => {
  // A phone without a motor rejects, and the action goes on without it.
  if (usePreferences.getState().haptics) play().catch(() => undefined);
};

export const haptics = {
  /** Tabs, chips and sheets. */
  tap: feedback(() => impactAsync(ImpactFeedbackStyle.Light)),
  /** Keys and buttons. */
  press: feedback(() => impactAsync(ImpactFeedbackStyle.Medium)),
  success: feedback(() => notificationAsync(NotificationFeedbackType.Success)),
  error: feedback(() => notificationAsync(NotificationFeedbackType.Error)),
};
