import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { createTextSchema } from '@/services/text-schema';

import { sendSpotDecision, type SpotDecision } from '../services/review.api';
import { useReviewMutation } from './use-review-mutation';

export const MAX_REASON_LENGTH = 500;

const reasonSchema = createTextSchema({ min: 1, max: MAX_REASON_LENGTH });

export type SpotDecisionState = ReturnType<typeof useSpotDecision>;

/** Holds the typed reason and sends a decision on one version of a spot. `onDecided` leaves the screen. */
export function useSpotDecision(spot: { spotId: string; name: string; version: number }, onDecided: () => void) {
  const { t } = useTranslation();
  const { spotId, name, version } = spot;
  const [reason, setReason] = useState('');
  const isReasonBlank = reason.trim() === '';
  const parsedReason = reasonSchema.safeParse(reason);
  const allowRemoval = useDiscardGuard(!isReasonBlank);
  const mutation = useReviewMutation({
    send: sendSpotDecision,
    eventTypes: ['spots', 'review', 'submissions'],
    getSuccessMessage: ({ action }) => t(`review.decided.${action}`, { name }),
  });

  function sendDecision(action: SpotDecision['action']) {
    const decision: SpotDecision =
      action === 'approve' ? { spotId, version, action } : { spotId, version, action, reason: reason.trim() };
    mutation.mutate(decision, {
      onSuccess() {
        allowRemoval();
        onDecided();
      },
    });
  }

  return {
    reasonField: {
      value: reason,
      onChangeText: setReason,
      error: isReasonBlank ? undefined : parsedReason.error?.issues[0]?.message,
    },
    hasReason: parsedReason.success,
    /** The action that is being sent, or was accepted while the screen closes. */
    sentAction: mutation.isPending || mutation.isSuccess ? mutation.variables.action : null,
    sendDecision,
  };
}
