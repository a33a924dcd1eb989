import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { discardMedia } from '@/features/media/discard-media';
import { JPEG_TYPE } from '@/features/media/media-file';
import { useDependencies } from '@/hooks/use-dependencies';

import { createDraftQuery, getDraftPath, writeDraft } from '../services/draft-storage';
import type { SpotDraft } from '../spot-draft';

/** Deletes the phone's copy of a picked photo, unless a queued spot uses it. */
export function discardPhoto(id: string): void {
  discardMedia({ id, purpose: 'spot_photo', contentType: JPEG_TYPE });
}

export interface SpotDraftHandle {
  /** Undefined while the file is being read, and null when there is none. */
  draft: SpotDraft | null | undefined;
  saveDraft: (draft: SpotDraft | null) => Promise<void>;
  /** Deletes the draft and its photos. */
  discardDraft: () => Promise<void>;
}

/** Gives access to the draft of `userId` for the spot `spotId`, or for a new spot. */
export function useSpotDraft(userId: string, spotId?: string): SpotDraftHandle {
  const { files } = useDependencies();
  const path = getDraftPath(userId, spotId);
  const draft = useQuery(createDraftQuery(files, path)).data;
  const saveDraft = useCallback((newDraft: SpotDraft | null) => writeDraft(files, path, newDraft), [files, path]);

  async function discardDraft() {
    await saveDraft(null);
    draft?.values.photoIds.forEach(discardPhoto);
  }

  return { draft, saveDraft, discardDraft };
}
