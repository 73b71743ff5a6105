import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { AppSwitcher } from './interfaces';

export const appSwitcher: AppSwitcher = {
  // Android takes its picture before the app can draw a cover. This also turns off screenshots there.
  hidePreview: () => (Platform.OS === 'android' ? preventScreenCaptureAsync() : Promise.resolve()),
};
