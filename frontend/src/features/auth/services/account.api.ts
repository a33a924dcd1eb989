import { apiClient } from '@/services/api-client';
import type {
  AccountDeletion,
  AccountExport,
  LogInRequest,
  PasswordChange,
  PasswordResetConfirmation,
  PasswordResetRequest,
  Session,
  SignUpRequest,
  User,
  UserUpdate,
} from '@/services/api-schema.gen';

import { buildAuthorizationHeader } from '../session-store';

export async function signUp(request: SignUpRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/signup', request)).data;
}

export async function logIn(request: LogInRequest): Promise<Session> {
  return (await apiClient.post<Session>('/auth/login', request)).data;
}

export async function revokeToken(token: string): Promise<void> {
  await apiClient.post('/auth/logout', undefined, { headers: buildAuthorizationHeader(token) });
}

export async function requestPasswordReset(request: PasswordResetRequest): Promise<void> {
  await apiClient.post('/auth/password-reset', request);
}

export async function confirmPasswordReset(request: PasswordResetConfirmation): Promise<Session> {
  return (await apiClient.post<Session>('/auth/password-reset/confirm', request)).data;
}

export async function fetchUser(signal: AbortSignal): Promise<User> {
  return (await apiClient.get<User>('/me', { signal })).data;
}

export async function updateUser(update: UserUpdate): Promise<User> {
  return (await apiClient.patch<User>('/me', update)).data;
}

export async function changePassword(request: PasswordChange): Promise<void> {
  await apiClient.post('/me/password', request);
}

export async function deleteAccount(request: AccountDeletion): Promise<void> {
  await apiClient.delete('/me', { data: request });
}

export async function fetchAccountExport(): Promise<AccountExport> {
  return (await apiClient.get<AccountExport>('/me/export')).data;
}
