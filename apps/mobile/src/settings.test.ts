import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const release = {
  APP_VARIANT: 'release',
  APP_API_URL: 'https://invest.example.com/api',
  APP_ID: 'com.example.invest',
};

/** What the config plugins would write into the native projects. */
function nativeProjects(settings) {
  const command = ['scripts/expo.js', 'config', '--type', 'introspect', '--json'];
  const config = execFileSync(process.execPath, command, {
    cwd: join(__dirname, '..'),
    env: { ...process.env, ...settings },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(config)._internal.modResults;
}

test('a release allows only HTTPS, and asks for nothing that the app does not use', () => {
  const { ios, android } = nativeProjects(release);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  expect(ios.entitlements).toEqual({});
  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  expect(application[0].$['android:usesCleartextTraffic']).toBe('false');
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);

  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons).toHaveLength(3);
  for (const key of reasons) expect(require('../locales/th.json').ios[key]).toMatch(/[ก-ฮ]/);
});

test('a release is refused a plain address', () => {
  const plain = { ...release, APP_API_URL: 'http://invest.example.com/api' };
  expect(() => nativeProjects(plain)).toThrow('beginning with https://');
});
