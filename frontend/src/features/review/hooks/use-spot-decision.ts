import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextSchema } from '@/services/text-schema';

import { sendSpotDecision, type SpotDecision } from '../services/review.api';
import { useCloseEditor } from './use-close-editor';
import { useReviewMutation } from './use-review-mutation';

export const MAX_REASON_LENGTH = 500;

const reasonSchema = createTextSchema({ min: 1, max: MAX_REASON_LENGTH });

export type SpotDecisionState = ReturnType<typeof useSpotDecision>;

/** Holds the typed reason and sends a decision on one version of a spot. It then closes `closedScreenCount` screens. */
export function useSpotDecision(spot: { spotId: string; name: string; version: number }, closedScreenCount = 1) {
  const { t } = useTranslation();
  const { spotId, name, version } = spot;
  const [reason, setReason] = useState('');
  const [isVersionRefused, setIsVersionRefused] = useState(false);
  const isReasonBlank = reason.trim() === '';
  const parsedReason = reasonSchema.safeParse(reason);
  const closeEditor = useCloseEditor(!isReasonBlank);
  const { sendInput, sentInput } = useReviewMutation({
    send: sendSpotDecision,
    eventTypes: ['spots', 'review', 'submissions'],
    getSuccessMessage: ({ action }) => t(`review.decided.${action}`, { name }),
    onSuccess: () => closeEditor(closedScreenCount),
    onRefusal: ({ code }) => setIsVersionRefused(code === 'version_conflict' || code === 'not_found'),
    resubmit({ action }) {
      if (action === 'approve' || parsedReason.success) sendDecision(action);
    },
  });

  function sendDecision(action: SpotDecision['action']) {
    sendInput(action === 'approve' ? { spotId, version, action } : { spotId, version, action, reason: reason.trim() });
  }

  return {
    reasonField: {
      value: reason,
      onChangeText: setReason,
      error: isReasonBlank ? undefined : parsedReason.error?.issues[0]?.message,
    },
    hasReason: parsedReason.success,
    /** The action that is being sent, or was accepted while the screen closes. */
    sentAction: sentInput?.action ?? null,
    isVersionRefused,
    sendDecision,
    closeScreen: () => closeEditor(),
  };
}
