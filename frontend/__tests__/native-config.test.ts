import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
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

/** Lists the permissions that Gradle merges from the manifest of `packageName`. */
function listLibraryPermissions(packageName) {
  return require.resolve
    .paths(packageName)
    .map((directory) => path.join(directory, packageName, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]*?name="(.+?)"/g)])
    .map(([, permission]) => permission.replace('android.permission.', ''));
}

const config = readExpoConfig('introspect', MAP_KEYS);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

it('explains location, camera and photos on iOS, and asks for nothing else', () => {
  // The dev launcher adds the local network text, and its build phase removes it from a release build.
  const { NSLocalNetworkUsageDescription: _devText, ...infoPlist } = ios.infoPlist;
  const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageTexts)).toEqual(permissionTexts.en);
});

it.each(['fr', 'de'])('translates every iOS permission text into %s', (language) => {
  expect(Object.keys(config.locales[language].ios)).toEqual(Object.keys(permissionTexts.en));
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

it('depends on no library that adds an unused Android permission', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));

  expect([...permissions].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it.each(['android.permission.RECORD_AUDIO', 'com.google.android.c2dm.permission.RECEIVE'])(
  'removes %s from the merged Android manifest',
  (name) => {
    expect(manifest['uses-permission']).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  },
);

it('keeps the scans and the queue out of Android backups', () => {
  expect(application.$['android:allowBackup']).toBe('false');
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

it('refuses a production build whose server address is not HTTPS', () => {
  const environment = { ...MAP_KEYS, APP_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  expect(() => readExpoConfig('public', environment)).toThrow(/requires an HTTPS EXPO_PUBLIC_API_URL/);
});
