import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import type { FileStore } from '@/adapters/files/file-store';
import { buildAuthorizationHeader, useSessionStore } from '@/features/auth/session-store';
import { useRecordStore } from '@/features/offline/store';
import { useDependencies } from '@/hooks/use-dependencies';
import { useIsOnline } from '@/hooks/use-is-online';
import type { MediaPurpose } from '@/services/api-schema.gen';
import { runInBackground } from '@/services/logger';
import { queryClient } from '@/services/query-client';

import { getMediaUrl, getSpotThumbnailPath, JPEG_TYPE } from '../media-file';

export interface MediaRequest {
  mediaId: string;
  purpose: MediaPurpose;
  size: 'full' | 'thumbnail';
  /** True for a photo of an approved spot, which needs no token. */
  isPublic: boolean;
}

interface LocalUris {
  accountUri: string | null;
  thumbnailUri: string | null;
}

async function findLocalUris(files: FileStore, { mediaId, purpose, isPublic }: MediaRequest): Promise<LocalUris> {
  const media = isPublic ? undefined : useRecordStore.getState().account?.media;
  const file = { id: mediaId, purpose, contentType: JPEG_TYPE };
  const isSpotPhoto = purpose === 'spot_photo';
  if (!isSpotPhoto) await media?.storeFile(file);
  return {
    accountUri: media ? await files.getUri(media.getPath(file)) : null,
    thumbnailUri: isSpotPhoto ? await files.getUri(getSpotThumbnailPath(mediaId)) : null,
  };
}

/** Looks up the sources of `mediaId` again, which repeats a failed download. */
export function reloadMediaSources(mediaId: string): void {
  runInBackground('reload media', queryClient.resetQueries({ queryKey: ['media', mediaId] }));
}

/** Lists the sources of an image, best first. Returns null while the phone's copies are being looked up. */
export function useMediaSources(request: MediaRequest): ImageSource[] | null {
  const { files, apiUrl } = useDependencies();
  const { mediaId, purpose, size, isPublic } = request;
  const token = useSessionStore((session) => (isPublic ? null : session.token));
  const isOnline = useIsOnline();
  const { data, isPending } = useQuery({
    queryKey: ['media', mediaId, purpose, isPublic],
    queryFn: () => findLocalUris(files, request),
    meta: { suppressErrorToast: true },
  });

  // expo-image loads a source with headers again when its identity changes.
  return useMemo(() => {
    if (isPending) return null;

    const toSources = (uri?: string | null) => (uri ? [{ uri }] : []);
    const headers = token ? buildAuthorizationHeader(token) : undefined;
    const remote = purpose === 'spot_photo' ? [{ uri: getMediaUrl(apiUrl, mediaId, size), headers }] : [];
    const thumbnail = toSources(data?.thumbnailUri);
    const prefersThumbnail = size === 'thumbnail' || !isOnline;
    return [
      ...toSources(data?.accountUri),
      ...(prefersThumbnail ? [...thumbnail, ...remote] : [...remote, ...thumbnail]),
    ];
  }, [apiUrl, data, isOnline, isPending, mediaId, purpose, size, token]);
}
