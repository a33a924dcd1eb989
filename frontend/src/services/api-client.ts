import { create, isAxiosError, isCancel, type AxiosResponse } from 'axios';

import { ApiError, createResponseError } from './api-error';
import { recordServerDate } from './server-clock';

const REQUEST_TIMEOUT_MS = 15_000;

/** Rejects with ApiError, or with the CanceledError of axios when the caller aborts. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

function handleResponse(response: AxiosResponse): AxiosResponse {
  // A captive portal answers with an HTML page and status 200.
  const isJson = typeof response.data === 'object' && response.data !== null;
  if (response.status !== 204 && !isJson) throw new ApiError('malformed_response', response.status);
  recordServerDate(response.headers.date);
  return response;
}

function handleFailure(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  throw error.response ? createResponseError(error.response.status, error.response.data) : new ApiError('network');
}

apiClient.interceptors.response.use(handleResponse, handleFailure);
