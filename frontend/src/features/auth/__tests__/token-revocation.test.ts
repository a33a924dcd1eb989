import { apiMock, buildErrorBody } from '@test/api-mock';
import { createMemorySecureStore } from '@test/memory-secure-store';

import type { SecureStore } from '@/adapters/secure-store/secure-store';

import { enqueueRevocation, sendRevocations, UNREVOKED_TOKENS_KEY } from '../token-revocation';

let secureStore: SecureStore;

beforeEach(async () => {
  secureStore = createMemorySecureStore();
  await enqueueRevocation(secureStore, 'first');
});

it('revokes each token with its own header', async () => {
  apiMock.onPost('/auth/logout').reply(204);
  await enqueueRevocation(secureStore, 'second');
  await sendRevocations(secureStore);
  expect(apiMock.history.post.map(({ headers }) => headers?.Authorization)).toEqual(['Bearer first', 'Bearer second']);
});

it.each([
  [204, undefined],
  [401, buildErrorBody('unauthenticated')],
])('deletes a token after a response with status %i', async (status, body) => {
  apiMock.onPost('/auth/logout').reply(status, body);
  await sendRevocations(secureStore);
  expect(await secureStore.getItem(UNREVOKED_TOKENS_KEY)).toBeNull();
});

it.each([
  [503, buildErrorBody('unavailable')],
  [401, '<html>Sign in to the network</html>'],
])('keeps a token after a failure with status %i', async (status, body) => {
  apiMock.onPost('/auth/logout').reply(status, body);
  await expect(sendRevocations(secureStore)).rejects.toThrow();
  expect(await secureStore.getItem(UNREVOKED_TOKENS_KEY)).toBe('["first"]');
});

it('stays under the 2 KB that the secure store accepts', async () => {
  for (let index = 0; index < 50; index++) await enqueueRevocation(secureStore, String(index).padEnd(64, 'x'));
  expect((await secureStore.getItem(UNREVOKED_TOKENS_KEY))?.length).toBeLessThan(2_048);
});
