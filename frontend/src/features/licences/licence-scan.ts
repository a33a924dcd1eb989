import type { MediaFile } from '@/features/media/media-file';
import { COLLECTIONS } from '@/features/offline/collections';
import type { Licence } from '@/services/api-schema.gen';

export function getScanFile(licence: Licence): MediaFile | null {
  return COLLECTIONS.licences.listMedia(licence)[0] ?? null;
}
