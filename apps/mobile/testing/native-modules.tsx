// Doubles for what needs a real phone. The app's own code, its device modules included, runs unchanged.
/* eslint-disable @typescript-eslint/no-require-imports -- a mock factory cannot use imports */
import { timeoutManager } from '@tanstack/react-query';
import 'react-native-gesture-handler/jestSetup';
import { phone as mockPhone } from './phone';

const mockListen = (listeners, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => mockPhone.reducedMotion,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The drawer reads a deprecated part of React Native, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');
jest.mock('@gorhom/bottom-sheet', () => require('./bottom-sheet'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(70),
  };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: {
    executionEnvironment: 'standalone',
    expoConfig: {
      version: 'test',
      scheme: 'tonkla',
      extra: { apiUrl: globalThis.outside.network.apiUrl },
    },
  },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('jail-monkey', () => ({
  isJailBroken() {
    mockPhone.rootChecks++;
    return mockPhone.rooted;
  },
}));

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    require('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: mockPhone.connected });
    return mockListen(mockPhone.onConnection, listener).remove;
  },
}));

jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => mockPhone.biometrics !== 'none',
  authenticateAsync: async () => ({ success: mockPhone.biometrics === 'accepts' }),
}));

jest.mock('expo-secure-store', () => {
  const prompt = (options) => {
    if (options?.requireAuthentication && mockPhone.biometrics !== 'accepts') {
      throw new Error('User canceled the authentication');
    }
  };
  return {
    canUseBiometricAuthentication: () => mockPhone.biometrics !== 'none',
    async getItemAsync(name, options) {
      prompt(options);
      return mockPhone.secureStore.get(name) ?? null;
    },
    async setItemAsync(name, value, options) {
      prompt(options);
      mockPhone.secureStore.set(name, value);
    },
    deleteItemAsync: async (name) => void mockPhone.secureStore.delete(name),
  };
});

jest.mock('expo-notifications', () => {
  const permission = async () => ({ granted: mockPhone.notificationsAllowed, canAskAgain: true });
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    scheduleNotificationAsync: async ({ content }) => mockPhone.tray.push(content),
    dismissAllNotificationsAsync: async () => void mockPhone.tray.splice(0),
    getLastNotificationResponse: () => mockPhone.trayTap,
    clearLastNotificationResponse: () => void (mockPhone.trayTap = null),
    addNotificationResponseReceivedListener: (listener) =>
      mockListen(mockPhone.onTrayTap, listener),
  };
});

jest.mock('expo-camera', () => require('./camera'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///gallery.png' }],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({
    uri: 'file:///shrunk.png',
    base64: require('node:fs').readFileSync(require.resolve('../assets/icon.png'), 'base64'),
  });
  const context = {
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
    resize: jest.fn(),
    release: jest.fn(),
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => context } };
});

// The cache's five-minute timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (action, delayMs) => setTimeout(action, delayMs).unref(),
  clearTimeout,
  setInterval: (action, delayMs) => setInterval(action, delayMs).unref(),
  clearInterval,
});

beforeEach(() => {
  const { AppState, BackHandler, Linking } = require('react-native');
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => mockListen(mockPhone.onAppState, listener);
  Linking.addEventListener = (_event, listener) => mockListen(mockPhone.onLink, listener);
  BackHandler.addEventListener = (_event, listener) => mockListen(mockPhone.onBackButton, listener);
});
