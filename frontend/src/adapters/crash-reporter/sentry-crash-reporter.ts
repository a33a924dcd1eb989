import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crash-reporter';

export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs contain request URLs, and those contain positions and search text.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
  });
  return {
    reportError: (error, operation) => Sentry.captureException(error, { tags: { operation } }),
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  };
}
