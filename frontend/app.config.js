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
}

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
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.WRITE_SETTINGS'],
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
