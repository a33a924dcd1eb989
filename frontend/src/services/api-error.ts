import type { ErrorCode, ErrorResponse } from './api-schema.gen';

/** `network` is a request without a response. `malformed_response` is a body that the API cannot have sent. */
export type ApiErrorCode = ErrorCode | 'network' | 'malformed_response';

/** A failed request. It holds no URL and no request body, because those contain positions and passwords. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null = null,
    readonly fields: Record<string, string> = {},
  ) {
    super(`API request failed: code=${code} status=${status}`);
    this.name = 'ApiError';
  }

  /** True when the same request can succeed later. */
  get isTransient(): boolean {
    if (this.code === 'network' || this.code === 'malformed_response') return true;
    return this.status === 429 || (this.status !== null && this.status >= 500);
  }
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'requestId' in body;
}

/** Converts a failed response. A proxy or a captive portal can send any body. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) return new ApiError(body.code, status, body.fields);
  return new ApiError(status === 413 ? 'payload_too_large' : 'malformed_response', status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
