import { randomUUID } from 'node:crypto';

import { unavailableBilling } from '@/features/billing/billing';
import type { AppDependencies } from '@/shell/dependencies';

import { FakeDatePicker } from './fake-date-picker';
import { fakeMapAdapter } from './fake-map-adapter';
import { createFakeNotificationAdapter } from './fake-notification-adapter';
import { FakeSocket } from './fake-socket';
import { createMemoryFileStore } from './memory-file-store';
import { createMemorySecureStore } from './memory-secure-store';

export function createTestDependencies(overrides: Partial<AppDependencies> = {}): AppDependencies {
  return {
    apiUrl: 'http://127.0.0.1',
    billing: unavailableBilling,
    createId: randomUUID,
    createSocket: (url) => new FakeSocket(url),
    crashReporter: { reportError: jest.fn(), setUserId: jest.fn() },
    DatePicker: FakeDatePicker,
    display: { startPresentation: jest.fn(() => jest.fn()) },
    files: createMemoryFileStore(),
    map: fakeMapAdapter,
    notifications: createFakeNotificationAdapter(),
    openSystemSettings: jest.fn(async () => undefined),
    secureStore: createMemorySecureStore(),
    ...overrides,
  };
}
