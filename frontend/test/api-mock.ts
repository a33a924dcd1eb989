import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/services/api-client';
import type { ErrorCode, ErrorResponse } from '@/services/api-schema.gen';

/** Answers the app's requests. A request without a handler gets a 404. */
export const apiMock = new MockAdapter(apiClient);

export function buildErrorBody(code: ErrorCode, fields = {}): ErrorResponse {
  return { code, message: code, fields, requestId: 'request-1' };
}
