import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crash-reporter';

/** The iOS SDK reads this option from those of `init`, whose type in @sentry/react-native 7 omits it. */
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false };

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs contain request URLs, and those contain positions and search text.
    maxBreadcrumbs: 0,
    ...IOS_OPTIONS,
    enableAutoPerformanceTracing: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
  });
  return {
    reportError: (error, operation) => Sentry.captureException(error, { tags: { operation } }),
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  };
}
