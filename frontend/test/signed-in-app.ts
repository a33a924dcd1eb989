import { TOKEN_KEY, writeProfile } from '@/features/auth/session-storage';
import type { User } from '@/services/api-schema.gen';
import type { AppDependencies } from '@/shell/dependencies';

import { buildUser } from './account-builders';
import { apiMock } from './api-mock';
import { FakeRecordServer, type InitialRecords } from './fake-record-server';
import { createMemorySecureStore } from './memory-secure-store';
import { renderApp } from './render-app';

export const TEST_TOKEN = 'test-token';

interface SignedInAppOptions {
  user?: Partial<User>;
  records?: InitialRecords;
  /** The countries that the lists of spots and favourites report as published. */
  publishedCountryCodes?: string[];
  dependencies?: Partial<AppDependencies>;
}

/** Starts the whole app with a saved session and an in-memory server for that user's records. */
export async function renderSignedInApp(options: SignedInAppOptions = {}) {
  const user = buildUser(options.user);
  const server = new FakeRecordServer(options.records);
  server.publishedCountryCodes = options.publishedCountryCodes ?? [];
  server.attach(apiMock);
  apiMock.onGet('/me').reply(200, user);

  const secureStore = createMemorySecureStore();
  await secureStore.setItem(TOKEN_KEY, TEST_TOKEN);
  await writeProfile({ user, expiredAccount: null });
  const dependencies = await renderApp({ secureStore, ...options.dependencies });
  return { user, server, dependencies };
}
