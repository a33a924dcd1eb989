import { useCallback, useState } from 'react';

import { getCurrentUser } from '@/features/auth/session-store';
import { useDependencies } from '@/hooks/use-dependencies';
import { ApiError } from '@/services/api-error';
import type { MediaPurpose } from '@/services/api-schema.gen';
import { requestChoice } from '@/services/dialog';
import { i18n } from '@/services/i18n';
import { logError } from '@/services/logger';
import { showErrorToast } from '@/services/toast';

import type { MediaFile } from '../media-file';
import { pickMediaFiles, type MediaSource } from '../pick-media';

function requestSource(purpose: MediaPurpose): Promise<MediaSource | null> {
  const isScan = purpose === 'licence_scan';
  const sources = isScan ? (['camera', 'library', 'pdf'] as const) : (['camera', 'library'] as const);
  return requestChoice<MediaSource>({
    title: i18n.t(isScan ? 'media.addScan' : 'media.addPhoto'),
    choices: sources.map((source) => ({ value: source, label: i18n.t(`media.sources.${source}`) })),
  });
}

export function useMediaPicker(purpose: MediaPurpose) {
  const dependencies = useDependencies();
  const [isProcessing, setIsProcessing] = useState(false);

  /** Resolves with no files after a cancellation or a reported failure. Asks for `source` when it is omitted. */
  const pickMedia = useCallback(
    async ({ source, limit = 1 }: { source?: MediaSource; limit?: number } = {}): Promise<MediaFile[]> => {
      try {
        const userId = getCurrentUser()?.id;
        if (!userId) throw new ApiError('unauthenticated');
        const chosenSource = source ?? (await requestSource(purpose));
        if (!chosenSource) return [];
        const onProcessingStart = () => setIsProcessing(true);
        return await pickMediaFiles(dependencies, { userId, purpose, source: chosenSource, limit, onProcessingStart });
      } catch (error) {
        logError('pick media', error);
        showErrorToast(error);
        return [];
      } finally {
        setIsProcessing(false);
      }
    },
    [dependencies, purpose],
  );

  const recoverPickedMedia = useCallback((limit: number) => pickMedia({ source: 'interrupted', limit }), [pickMedia]);

  return { pickMedia, recoverPickedMedia, isProcessing };
}
