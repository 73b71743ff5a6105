// Runs Expo's command with its telemetry and network look-ups off, on any operating system.
Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});
require('expo/bin/cli');
