import { useState } from 'react';

import { useRecords } from '@/features/offline/hooks/use-records';
import { useDependencies } from '@/hooks/use-dependencies';
import { runInBackground } from '@/services/logger';

import { hasDraftChanges, type SpotDraft } from '../spot-draft';
import { EMPTY_SPOT_VALUES, getSpotValues } from '../spot-values';
import type { SpotDraftHandle } from './use-spot-draft';

type FormStart =
  | { status: 'loading' | 'missing' }
  | { status: 'error'; error: Error; refetch: () => Promise<void> }
  | { status: 'hasSavedDraft'; draft: SpotDraft; resumeDraft: () => void; replaceDraft: () => void }
  | { status: 'ready'; draft: SpotDraft };

/** Decides once what the form starts from: the saved draft, the stored spot `spotId`, or empty values. */
export function useInitialDraft(
  { draft: savedDraft, discardDraft }: SpotDraftHandle,
  { spotId, resumesDraft }: { spotId?: string; resumesDraft: boolean },
): FormStart {
  const { createId } = useDependencies();
  const [recordId] = useState(() => spotId ?? createId());
  const [initialDraft, setInitialDraft] = useState<SpotDraft | null>(null);
  const { entries, isLoading, error, refetch } = useRecords('spots');

  if (initialDraft) return { status: 'ready', draft: initialDraft };
  if (savedDraft === undefined || (spotId && isLoading)) return { status: 'loading' };
  const spot = entries.find(({ id }) => id === spotId)?.record;
  if (spotId && !spot) return error ? { status: 'error', error, refetch } : { status: 'missing' };

  const baseValues = spot ? getSpotValues(spot) : EMPTY_SPOT_VALUES;
  const newDraft: SpotDraft = { recordId, step: 'location', values: baseValues, baseValues };
  // The stored spot can have changed since the draft was saved. The user then still chooses between the two.
  const resumableDraft = hasDraftChanges(savedDraft, baseValues) ? { ...savedDraft, baseValues } : null;
  if (!resumableDraft || resumesDraft) {
    setInitialDraft(resumableDraft ?? newDraft);
    return { status: 'loading' };
  }
  return {
    status: 'hasSavedDraft',
    draft: resumableDraft,
    resumeDraft: () => setInitialDraft(resumableDraft),
    replaceDraft() {
      runInBackground('discard spot draft', discardDraft());
      setInitialDraft(newDraft);
    },
  };
}
