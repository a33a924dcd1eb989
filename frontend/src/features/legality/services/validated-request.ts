import type { z } from 'zod';

import { apiClient } from '@/services/api-client';
import { ApiError } from '@/services/api-error';

/** Gets `path`, and rejects with the code `malformed_response` unless the body matches `schema`. */
export async function getValidated<Body>(
  path: string,
  schema: z.ZodType<Body>,
  params?: object,
  signal?: AbortSignal,
): Promise<Body> {
  const response = await apiClient.get<unknown>(path, { params, signal });
  const result = schema.safeParse(response.data);
  if (!result.success) throw new ApiError('malformed_response', response.status);
  return result.data;
}
