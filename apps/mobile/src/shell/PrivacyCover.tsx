import { useEffect, useSyncExternalStore } from 'react';
import { AppState, View } from 'react-native';
import { appSwitcher } from '@/device/app-switcher';
import { useConnection } from '@/stores/connection';
import { Logo } from './Logo';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Hides balances in the app switcher, and on return until the session has been checked. */
export function PrivacyCover() {
  const inactive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'inactive');
  const foreground = useConnection((state) => state.foreground);
  useEffect(() => void appSwitcher.hidePreview(), []);
  if (foreground && !inactive) return null;
  return (
    <View testID="privacy-cover" className="absolute inset-0 items-center justify-center bg-page">
      <Logo size={96} />
    </View>
  );
}
