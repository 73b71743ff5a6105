import type { AppStateStatus } from 'react-native';

type Listener<Value> = (value: Value) => void;

function freshPhone() {
  return {
    rooted: false,
    /** `none`: nothing is enrolled. Otherwise, how the owner answers a biometric prompt. */
    biometrics: 'none' as 'none' | 'accepts' | 'declines',
    cameraAllowed: true,
    notificationsAllowed: true,
    connected: true,
    secureStore: new Map<string, string>(),
    /** What the app has put in the notification tray. */
    tray: [] as { title: string; body: string; data: unknown }[],
    /** The latest tap in the tray, which the system keeps until the app clears it. */
    trayTap: null as unknown,
    rootChecks: 0,
    reducedMotion: false,
    onLink: new Set<Listener<{ url: string }>>(),
    onBackButton: new Set<() => boolean>(),
    onConnection: new Set<Listener<{ isConnected: boolean }>>(),
    onAppState: new Set<Listener<AppStateStatus>>(),
    onTrayTap: new Set<Listener<unknown>>(),
  };
}

/** The state behind the native modules' doubles. A test may set it before it launches the app. */
export const phone = freshPhone();

export const resetPhone = () => Object.assign(phone, freshPhone());
