import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useOnScreen } from '@/shell/use-on-screen';
import { isSheetOpen } from './open-sheets';

/** Android's back button, or a browser's Escape key. `handle` says whether it used the press. */
export function useBackPress(active: boolean, handle: () => boolean): void {
  const onPress = useEffectEvent(handle);
  useEffect(() => {
    if (!active) return;
    if (Platform.OS !== 'web') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => onPress());
      return () => subscription.remove();
    }
    const onKey = (event: KeyboardEvent) => {
      if (event.key === 'Escape' && onPress()) event.stopImmediatePropagation();
    };
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [active]);
}

/**
 * For a step within a screen: back calls `onBack` and does not leave the screen. iOS's swipe
 * cannot be redirected, so it is turned off. An open sheet takes the press first.
 */
export function useBackKey(active: boolean, onBack: () => void): void {
  const navigation = use(NavigationContext);
  useBackPress(useOnScreen() && active, () => {
    if (isSheetOpen()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!active) return;
    navigation?.setOptions({ gestureEnabled: false });
    return () => navigation?.setOptions({ gestureEnabled: true });
  }, [active, navigation]);
}
