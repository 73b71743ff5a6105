import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from './interfaces';

export const screenReader: ScreenReader = {
  announce: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  moveTo: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  // VoiceOver and TalkBack do not tell an app where they are.
  markPlace: () => () => undefined,
};
