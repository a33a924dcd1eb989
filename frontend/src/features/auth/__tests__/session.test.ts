import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildDroneInput, buildUser } from '@test/account-builders';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { createTestDependencies } from '@test/test-dependencies';
import { waitFor } from '@testing-library/react-native';

import { getMediaPath } from '@/features/media/media-file';
import { sendPendingEdits } from '@/features/offline/queue-scheduler';
import { getEntries, saveRecord } from '@/features/offline/records';
import { apiClient } from '@/services/api-client';
import { queryClient } from '@/services/query-client';
import { showErrorToast, useToastStore } from '@/services/toast';
import type { AppDependencies } from '@/shell/dependencies';

import { removeAccountFromPhone, restoreSession, startSession, updateSessionUser } from '../session';
import { onSessionEnd } from '../session-events';
import { TOKEN_KEY } from '../session-storage';
import { getAccountDirectory, getCurrentUser, useSessionStore } from '../session-store';
import { UNREVOKED_TOKENS_KEY } from '../token-revocation';

const firstSession = { token: 'first-token', user: buildUser() };
const secondSession = { token: 'second-token', user: buildUser({ email: 'second@example.com' }) };
let files: ReturnType<typeof createMemoryFileStore>;
let dependencies: AppDependencies;

const saveDrone = (photoId: string | null = null) => saveRecord('drones', randomUUID(), buildDroneInput({ photoId }));
const signOut = () => removeAccountFromPhone(dependencies, firstSession.user.id);

async function restartApp() {
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession(dependencies);
}

async function expireSession() {
  apiMock.onGet('/me').reply(401, buildErrorBody('unauthenticated'));
  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  await waitFor(async () => expect(await dependencies.secureStore.getItem(TOKEN_KEY)).toBeNull());
}

beforeEach(async () => {
  files = createMemoryFileStore();
  dependencies = createTestDependencies({ files });
  await restoreSession(dependencies);
  await startSession(dependencies, firstSession);
});

it('sends the token as a bearer header', async () => {
  apiMock.onGet('/me').reply(200, {});
  await apiClient.get('/me');
  expect(apiMock.history.get[0]?.headers?.Authorization).toBe('Bearer first-token');
});

it('ignores a profile that arrives for the previous user', async () => {
  await signOut();
  await startSession(dependencies, secondSession);
  await updateSessionUser(firstSession.user);
  expect(getCurrentUser()).toEqual(secondSession.user);
});

describe('a restart', () => {
  it('restores the user without a request', async () => {
    await restartApp();
    expect(getCurrentUser()).toEqual(firstSession.user);
    expect(apiMock.history.get).toEqual([]);
  });

  it('deletes the token that the keychain kept through a reinstall', async () => {
    await AsyncStorage.clear();
    await restartApp();
    expect(await dependencies.secureStore.getItem(TOKEN_KEY)).toBeNull();
  });

  it('deletes the photo of an abandoned form and keeps that of a queued edit', async () => {
    const getPath = (id: string) =>
      getMediaPath(firstSession.user.id, { id, purpose: 'drone_photo', contentType: 'image/jpeg' });
    await Promise.all(['abandoned', 'queued'].map((id) => files.importFile(id, getPath(id))));
    await saveDrone('queued');
    await restartApp();
    expect([...files.contents.values()]).toEqual(['queued']);
  });
});

describe('a 401', () => {
  it('returns to guest mode and hides the records', async () => {
    await saveDrone();
    await expireSession();
    expect(getCurrentUser()).toBeNull();
    expect(getEntries('drones')).toEqual([]);
  });

  it('keeps the queue for the same user', async () => {
    await saveDrone();
    await expireSession();
    await startSession(dependencies, { ...firstSession, token: 'new-token' });
    expect(getEntries('drones')).toMatchObject([{ syncState: 'pending' }]);
  });

  it('never lets another user see or send the queue', async () => {
    await saveDrone();
    await expireSession();
    await startSession(dependencies, secondSession);
    await sendPendingEdits();
    expect(getEntries('drones')).toEqual([]);
    expect(apiMock.history.put).toEqual([]);
  });

  it('is ignored for a token that has been replaced', async () => {
    apiMock.onGet('/me').reply(async () => {
      await signOut();
      await startSession(dependencies, secondSession);
      return [401, buildErrorBody('unauthenticated')];
    });
    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
    await updateSessionUser(secondSession.user);
    expect(getCurrentUser()).toEqual(secondSession.user);
  });

  it('is ignored when a captive portal sends it', async () => {
    apiMock.onGet('/me').reply(401, '<html>Sign in to the network</html>');
    await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'malformed_response' });
    await updateSessionUser(firstSession.user);
    expect(getCurrentUser()).toEqual(firstSession.user);
  });
});

describe('sign-out', () => {
  it('leaves nothing of the user on the phone', async () => {
    await saveDrone();
    await files.writeText(`${getAccountDirectory(firstSession.user.id)}/draft.json`, '{}');
    queryClient.setQueryData(['private'], 'licence number');
    await signOut();

    const savedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(savedEntries)).not.toContain(firstSession.user.id);
    expect(files.contents.size).toBe(0);
    expect(queryClient.getQueryData(['private'])).toBeUndefined();
    expect(await dependencies.secureStore.getItem(TOKEN_KEY)).toBeNull();
    expect(dependencies.crashReporter.setUserId).toHaveBeenLastCalledWith(null);
  });

  it('keeps the unrevoked token in the secure store only', async () => {
    await signOut();
    const savedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(savedEntries)).not.toContain('first-token');
    expect(await dependencies.secureStore.getItem(UNREVOKED_TOKENS_KEY)).toBe('["first-token"]');
  });

  it('deletes the token also when its revocation cannot be stored', async () => {
    jest.spyOn(dependencies.secureStore, 'setItem').mockRejectedValueOnce(new Error('keychain is full'));
    await signOut();
    expect(await dependencies.secureStore.getItem(TOKEN_KEY)).toBeNull();
  });

  it('removes a toast whose Retry would run for the next user', async () => {
    showErrorToast(new Error('failure'), jest.fn());
    await signOut();
    expect(useToastStore.getState().toast).toBeNull();
  });

  it('runs every listener when one of them fails', async () => {
    const listener = jest.fn();
    const unsubscribeFunctions = [onSessionEnd(() => Promise.reject(new Error('failure'))), onSessionEnd(listener)];
    await signOut();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    expect(listener).toHaveBeenCalledWith({ userId: firstSession.user.id, shouldEraseData: true });
  });
});
