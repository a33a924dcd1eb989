import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from '../sentry-crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

it('turns off every source of URLs, screen content and personal data', () => {
  createSentryCrashReporter(DSN);
  expect(Sentry.init).toHaveBeenLastCalledWith({
    dsn: DSN,
    enabled: true,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableAutoPerformanceTracing: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
  });
});

it('is disabled without a DSN', () => {
  createSentryCrashReporter(undefined);
  expect(Sentry.init).toHaveBeenLastCalledWith(expect.objectContaining({ enabled: false }));
});

it.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('identifies the user %s by the id only', (userId, expectedUser) => {
  createSentryCrashReporter(DSN).setUserId(userId);
  expect(Sentry.setUser).toHaveBeenLastCalledWith(expectedUser);
});
