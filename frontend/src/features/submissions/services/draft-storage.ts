import { queryOptions } from '@tanstack/react-query';

import type { FileStore } from '@/adapters/files/file-store';
import { getAccountDirectory } from '@/features/auth/session-store';
import { readSavedJson } from '@/features/legality/services/saved-response';
import { queryClient } from '@/services/query-client';
import { createSerialExecutor } from '@/services/serial-executor';

import { spotDraftSchema, type SpotDraft } from '../spot-draft';

// A deletion must not overtake the write of the last keystroke.
const runExclusively = createSerialExecutor();

/** An account has one draft for a new spot, and one for each edited `spotId`. */
export function getDraftPath(userId: string, spotId = 'new'): string {
  return `${getAccountDirectory(userId)}/spot-drafts/${spotId}.json`;
}

export function createDraftQuery(files: FileStore, path: string) {
  return queryOptions({
    queryKey: ['spot-draft', path],
    queryFn: () => runExclusively(() => readSavedJson(files, path, spotDraftSchema)),
    staleTime: Infinity,
  });
}

/** Saves `draft` at `path`, or deletes the file for null. */
export function writeDraft(files: FileStore, path: string, draft: SpotDraft | null): Promise<void> {
  queryClient.setQueryData(createDraftQuery(files, path).queryKey, draft);
  return runExclusively(() => (draft ? files.writeText(path, JSON.stringify(draft)) : files.deleteFile(path)));
}
