import { getAccountDirectory } from '@/features/auth/session-store';
import type { MediaPurpose } from '@/services/api-schema.gen';

export const JPEG_TYPE = 'image/jpeg';
export const PDF_TYPE = 'application/pdf';

export interface MediaFile {
  /** The client creates the id, so it is the same before and after the upload. */
  id: string;
  purpose: MediaPurpose;
  contentType: string;
}

export function getMediaDirectory(userId: string, purpose: MediaPurpose): string {
  return `${getAccountDirectory(userId)}/media/${purpose}`;
}

/** The system viewer selects its handler by the extension. */
export function getMediaPath(userId: string, { id, purpose, contentType }: MediaFile): string {
  return `${getMediaDirectory(userId, purpose)}/${id}.${contentType === PDF_TYPE ? 'pdf' : 'jpg'}`;
}

export const SPOT_THUMBNAIL_DIRECTORY = 'thumbnails';

/** Returns the path at which a downloaded region keeps the thumbnail of a public spot photo. */
export function getSpotThumbnailPath(mediaId: string): string {
  return `${SPOT_THUMBNAIL_DIRECTORY}/${mediaId}.jpg`;
}

export function getMediaUrl(apiUrl: string, mediaId: string, size: 'full' | 'thumbnail' = 'full'): string {
  return `${apiUrl}/media/${mediaId}${size === 'thumbnail' ? '?size=thumbnail' : ''}`;
}
