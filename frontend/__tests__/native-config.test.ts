import { execFileSync } from 'node:child_process';
import path from 'node:path';

import permissionTexts from '../permission-texts.json';

const MAP_KEYS = { GOOGLE_MAPS_IOS_API_KEY: 'ios-key', GOOGLE_MAPS_ANDROID_API_KEY: 'android-key' };

function readExpoConfig(type, environment) {
  const output = execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
  return JSON.parse(output.toString());
}

const { ios, android } = readExpoConfig('introspect', MAP_KEYS)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it('explains location, camera and photos on iOS, and asks for nothing else', () => {
  // The dev launcher adds the local network text, and its build phase removes it from a release build.
  const { NSLocalNetworkUsageDescription: _devText, ...infoPlist } = ios.infoPlist;
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageTexts)).toEqual(permissionTexts.en);
});

it('requests no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('refuses plain HTTP outside the local network on iOS', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

it('declares only the Android permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('writes the map key of each platform', () => {
  const androidKey = application['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY');

  expect([ios.infoPlist.GMSApiKey, androidKey.$['android:value']]).toEqual(['ios-key', 'android-key']);
});

it('registers the hoverspot scheme on both platforms', () => {
  const androidData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);

  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hoverspot');
  expect(androidData.map(({ $ }) => $['android:scheme'])).toContain('hoverspot');
});

it('refuses a production build without map keys', () => {
  const environment = { APP_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

  expect(() => readExpoConfig('public', environment)).toThrow(/requires GOOGLE_MAPS_IOS_API_KEY/);
});
