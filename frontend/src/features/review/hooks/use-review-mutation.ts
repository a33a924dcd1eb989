import { useMutation } from '@tanstack/react-query';

import { invalidateEventData } from '@/features/live/invalidation';
import { ApiError } from '@/services/api-error';
import type { LiveEvent } from '@/services/api-schema.gen';
import { playOutcomeHaptic } from '@/services/haptics';
import { logError } from '@/services/logger';
import { showErrorToast, showToast } from '@/services/toast';

interface ReviewMutationOptions<Input> {
  send: (input: Input) => Promise<void>;
  /** The events that the write causes. They are applied locally, because the socket may be down. */
  eventTypes: LiveEvent['type'][];
  getSuccessMessage: (input: Input) => string;
}

/** A reviewer's write. It is never queued, because it applies to the version that is on screen now. */
export function useReviewMutation<Input>({ send, eventTypes, getSuccessMessage }: ReviewMutationOptions<Input>) {
  const invalidateData = () => eventTypes.forEach((type) => invalidateEventData({ type }));
  return useMutation({
    mutationFn: send,
    onSuccess(_result, input) {
      playOutcomeHaptic('success');
      showToast({ message: getSuccessMessage(input) });
      invalidateData();
    },
    onError(error) {
      logError('send review change', error);
      showErrorToast(error);
      // A conflict or a missing record means that the screen is outdated.
      if (error instanceof ApiError && !error.isTransient) invalidateData();
    },
  });
}
