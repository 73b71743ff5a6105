import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import english from './locales/en.json';
import { version } from './package.json';

// The operator's settings for a phone build; docs/phone.md describes them.
const apiUrl = process.env.APP_API_URL;
const appId = process.env.APP_ID;
const buildNumber = process.env.APP_BUILD_NUMBER ?? '1';
const isRelease = process.env.APP_VARIANT === 'release';

if (isRelease && !apiUrl?.startsWith('https://')) {
  throw new Error('A release build needs APP_API_URL, beginning with https://');
}
if (isRelease && !appId)
  throw new Error('A release build needs APP_ID, such as com.example.invest');

const id = appId ?? 'com.example.tonkla.dev';
const { ios: texts } = english;

const config: ExpoConfig = {
  name: texts.CFBundleDisplayName,
  slug: 'tonkla-invest',
  scheme: 'tonkla',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './locales/en.json', th: './locales/th.json' },
  ios: {
    bundleIdentifier: id,
    buildNumber,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // The root check looks for these jailbreak apps, and iOS hides any that is not named here.
      LSApplicationQueriesSchemes: ['activator', 'cydia', 'filza', 'sileo', 'undecimus', 'zbra'],
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !isRelease,
      },
    },
  },
  android: {
    package: id,
    versionCode: Number(buildNumber),
    // The saved portfolio stays on this phone.
    allowBackup: false,
    // Libraries ask for these, and the app needs none: photos come through the system's picker.
    blockedPermissions: [
      'READ_MEDIA_IMAGES',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#ff3e00',
    },
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    ['expo-build-properties', { android: { usesCleartextTraffic: !isRelease } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#ffffff',
        dark: { image: './assets/splash.png', backgroundColor: '#0a0a0a' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: texts.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: texts.NSFaceIDUsageDescription }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#ff3e00' }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
    'expo-font',
  ],
  extra: { apiUrl },
};

// expo-notifications asks for remote push, which the app does not use and a free Apple account
// cannot sign for.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults['aps-environment'];
  return project;
});
