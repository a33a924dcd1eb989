import type { QueryClient, QueryFunctionContext, QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';

import type { FileStore } from '@/adapters/files/file-store';
import { logError } from '@/services/logger';

/** Reports only the error's name: its message can contain the path, and the path of a cell reveals a position. */
export function logFileError(operation: string, error: unknown): void {
  logError(operation, new Error(error instanceof Error ? error.name : 'unknown error'));
}

/** Returns null when the file is missing, unreadable or does not match `schema`. */
export async function readSavedJson<Data>(files: FileStore, path: string, schema: z.ZodType<Data>) {
  try {
    const text = await files.readText(path);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (error) {
    logFileError('read saved response', error);
    return null;
  }
}

/** Puts the result of `readSaved` into the cache as stale data, unless the query already has data. */
export async function publishSavedData<Data>(
  client: QueryClient,
  queryKey: QueryKey,
  readSaved: () => Promise<Data | null>,
) {
  const savedData = client.getQueryData(queryKey) === undefined ? await readSaved() : null;
  if (savedData && client.getQueryData(queryKey) === undefined) {
    client.setQueryData(queryKey, savedData, { updatedAt: 0 });
  }
}

interface SavedResponse<Data> {
  readSaved: () => Promise<Data | null>;
  download: (context: QueryFunctionContext) => Promise<Data>;
  save: (data: Data) => Promise<void>;
}

/**
 * Creates a query function that publishes the saved data first and then replaces it with a download.
 * After a failed download the query has both the saved data and the error.
 */
export function createSavedQueryFunction<Data>({ readSaved, download, save }: SavedResponse<Data>) {
  return async (context: QueryFunctionContext): Promise<Data> => {
    await publishSavedData(context.client, context.queryKey, readSaved);
    const data = await download(context);
    // Saving first guarantees that whatever the pilot has seen is also there offline.
    await save(data).catch((error: unknown) => logFileError('save response', error));
    return data;
  };
}
