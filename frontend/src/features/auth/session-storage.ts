import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStore } from '@/adapters/secure-store/secure-store';
import type { User } from '@/services/api-schema.gen';
import { logError } from '@/services/logger';

import type { ExpiredAccount } from './session-store';
import { enqueueRevocation } from './token-revocation';

export const TOKEN_KEY = 'hoverspot.token';
const PROFILE_KEY = 'hoverspot.profile';

export interface SavedProfile {
  user: User | null;
  expiredAccount: ExpiredAccount | null;
}

export async function writeProfile(profile: SavedProfile): Promise<void> {
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

/** Deletes the saved token, and has it revoked on the server. */
export async function discardToken(secureStore: SecureStore): Promise<void> {
  try {
    const token = await secureStore.getItem(TOKEN_KEY);
    if (token) await enqueueRevocation(secureStore, token);
  } catch (error) {
    // The token then expires on the server. It must leave the phone in any case.
    logError('enqueue revocation', error);
  }
  await secureStore.deleteItem(TOKEN_KEY);
}

export async function readSession(secureStore: SecureStore): Promise<SavedProfile & { token: string | null }> {
  const text = await AsyncStorage.getItem(PROFILE_KEY);
  const { user, expiredAccount }: SavedProfile = text ? JSON.parse(text) : { user: null, expiredAccount: null };
  if (!user) {
    // The iOS keychain survives a reinstall and AsyncStorage does not, so a token without a profile is stale.
    await discardToken(secureStore);
    return { user: null, token: null, expiredAccount };
  }
  const token = await secureStore.getItem(TOKEN_KEY);
  // A backup that is restored on another phone contains the profile and the edits, but no token.
  if (!token) return { user: null, token: null, expiredAccount: { id: user.id, email: user.email } };
  return { user, token, expiredAccount };
}
