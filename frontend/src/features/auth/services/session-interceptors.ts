import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/services/api-client';
import { createResponseError } from '@/services/api-error';

import { buildAuthorizationHeader, useSessionStore } from '../session-store';

let installedIds: { request: number; response: number } | null = null;

function authorizeRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { token } = useSessionStore.getState();
  // A request that names its own token keeps it, so a queued edit is never sent as another user.
  if (token) config.headers.set(buildAuthorizationHeader(token), false);
  // A 401 must arrive as a response, because an ApiError does not say which token was refused.
  config.validateStatus = (status) => (status >= 200 && status < 300) || status === 401;
  return config;
}

/** Adds the bearer header to every request, and calls `onTokenRefused` with the token of a request that gets a 401. */
export function installSessionInterceptors(onTokenRefused: (token: string) => void): void {
  function rejectUnauthenticated(response: AxiosResponse): AxiosResponse {
    if (response.status !== 401) return response;
    const error = createResponseError(response.status, response.data);
    const header = response.config.headers.Authorization;
    if (error.code === 'unauthenticated' && typeof header === 'string') onTokenRefused(header.replace('Bearer ', ''));
    throw error;
  }

  const { request, response } = apiClient.interceptors;
  if (installedIds) {
    request.eject(installedIds.request);
    response.eject(installedIds.response);
  }
  installedIds = { request: request.use(authorizeRequest), response: response.use(rejectUnauthenticated) };
}
