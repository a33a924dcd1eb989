const { withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');
const permissionTexts = require('./permission-texts.json');

const BRAND_BACKGROUND = '#0A1120';
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

if (process.env.APP_ENV === 'production') {
  const requiredNames = ['GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY', 'EXPO_PUBLIC_API_URL'];
  const missingNames = requiredNames.filter((name) => !process.env[name]);
  if (missingNames.length > 0) throw new Error(`APP_ENV=production requires ${missingNames.join(', ')}`);
  // Both systems block plain HTTP in a release build.
  if (!process.env.EXPO_PUBLIC_API_URL.startsWith('https://')) {
    throw new Error(`APP_ENV=production requires an HTTPS EXPO_PUBLIC_API_URL, got ${process.env.EXPO_PUBLIC_API_URL}`);
  }
}

/** These come from Expo's template, expo-brightness, and the push and launcher badge libraries of expo-notifications. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The path is relative to frontend/ and to dev/ alike, so both projects share this configuration. */
const getAssetPath = (fileName) => `../frontend/assets/${fileName}`;

/** expo-notifications requests the push entitlement, and the app only schedules local reminders. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Hoverspot',
  slug: 'hoverspot',
  description: 'Drone flight spots',
  version,
  scheme: 'hoverspot',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.hoverspot',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: 'app.hoverspot',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  extra: { hasMapsApiKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
  locales: { fr: { ios: permissionTexts.fr }, de: { ios: permissionTexts.de } },
  plugins: [
    // The mod of the first plugin runs last.
    withoutPushEntitlement,
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: '#0A55D1' }],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'de'] }],
    '@react-native-community/datetimepicker',
    ...(process.env.SENTRY_ORG ? ['@sentry/react-native/expo'] : []),
  ],
};
