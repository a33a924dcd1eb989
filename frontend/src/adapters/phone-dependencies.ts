import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { unavailableBilling } from '@/features/billing/billing';
import type { AppDependencies } from '@/shell/dependencies';

import { createSentryCrashReporter } from './crash-reporter/sentry-crash-reporter';
import { PhoneDatePicker } from './date-picker/PhoneDatePicker';
import { phoneDisplayAdapter } from './display/phone-display-adapter';
import { phoneFileStore } from './files/phone-file-store';
import { createGoogleMapAdapter } from './map/google-map-adapter';
import { createPhoneNotificationAdapter } from './notifications/phone-notification-adapter';
import { phoneSecureStore } from './secure-store/phone-secure-store';

export function createPhoneDependencies(apiUrl = process.env.EXPO_PUBLIC_API_URL): AppDependencies {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the bundle was built');
  return {
    apiUrl,
    billing: unavailableBilling,
    createId: randomUUID,
    createSocket: (url) => new WebSocket(url),
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    DatePicker: PhoneDatePicker,
    display: phoneDisplayAdapter,
    files: phoneFileStore,
    map: createGoogleMapAdapter(Constants.expoConfig?.extra?.hasMapsApiKey?.[Platform.OS] === true),
    notifications: createPhoneNotificationAdapter(),
    openSystemSettings: () => Linking.openSettings(),
    secureStore: phoneSecureStore,
  };
}
