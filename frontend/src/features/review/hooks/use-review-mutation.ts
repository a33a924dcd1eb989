import { useMutation } from '@tanstack/react-query';

import { invalidateEventData } from '@/features/live/invalidation';
import { useMountedCallback } from '@/hooks/use-mounted-callback';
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
  /** Leaves the screen. It is not called when the screen has already closed. */
  onSuccess: () => void;
  /** Receives a failure that a retry would repeat. */
  onRefusal?: (error: ApiError, input: Input) => void;
  /** Submits the current values of a form on Retry. By default Retry sends `failedInput` again. */
  resubmit?: (failedInput: Input) => void;
}

/** A reviewer's write. It is never queued, because it applies to the version that is on screen now. */
export function useReviewMutation<Input>(options: ReviewMutationOptions<Input>) {
  const { send, eventTypes, getSuccessMessage, onSuccess, onRefusal, resubmit = sendInput } = options;
  const invalidateData = () => eventTypes.forEach((type) => invalidateEventData({ type }));
  // The toast outlives later edits and the screen.
  const retry = useMountedCallback(resubmit);
  const mutation = useMutation({
    mutationFn: send,
    onSuccess(_result, input) {
      playOutcomeHaptic('success');
      showToast({ message: getSuccessMessage(input) });
      invalidateData();
    },
    onError(error, input) {
      logError('send review change', error);
      if (!(error instanceof ApiError) || error.isTransient) return showErrorToast(error, () => retry(input));
      showErrorToast(error);
      onRefusal?.(error, input);
      // A conflict or a missing record means that the screen is outdated.
      invalidateData();
    },
  });

  function sendInput(input: Input): void {
    mutation.mutate(input, { onSuccess });
  }

  const isSending = mutation.isPending || mutation.isSuccess;
  return {
    sendInput,
    /** Stays true after a success, while the screen closes. */
    isSending,
    sentInput: isSending ? mutation.variables : undefined,
  };
}
