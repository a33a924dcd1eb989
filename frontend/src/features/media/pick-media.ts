import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { getAccountDirectory } from '@/features/auth/session-store';
import { ApiError } from '@/services/api-error';
import type { MediaPurpose } from '@/services/api-schema.gen';
import { i18n } from '@/services/i18n';
import { logError, runInBackground } from '@/services/logger';
import { showErrorToast, showToast } from '@/services/toast';
import type { AppDependencies } from '@/shell/dependencies';

import { encodePhoto } from './encode-photo';
import { getMediaPath, JPEG_TYPE, PDF_TYPE, type MediaFile } from './media-file';

const MAX_FILE_SIZE_BYTES = 10_000_000;

/** `interrupted` is the result of a picker whose activity Android destroyed. */
export type MediaSource = 'camera' | 'library' | 'pdf' | 'interrupted';

export interface PickOptions {
  userId: string;
  purpose: MediaPurpose;
  source: MediaSource;
  limit: number;
  /** Called when the picker has closed and re-encoding starts. */
  onProcessingStart: () => void;
}

async function launchCamera({ openSystemSettings }: AppDependencies) {
  if ((await requestCameraPermissionsAsync()).granted) return (await launchCameraAsync()).assets;
  const action = { label: i18n.t('common.openSettings'), onPress: openSystemSettings };
  showToast({ message: i18n.t('media.cameraDenied'), action });
  return null;
}

async function launchPicker(dependencies: AppDependencies, { source, limit }: PickOptions) {
  if (source === 'camera') return launchCamera(dependencies);
  if (source === 'pdf') return (await getDocumentAsync({ type: PDF_TYPE, copyToCacheDirectory: true })).assets;
  const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit, orderedSelection: true };
  return (await launchImageLibraryAsync(options)).assets;
}

/** Android keeps one pending result without its purpose. The marker file stops a scan from becoming a spot photo. */
async function obtainAssets(dependencies: AppDependencies, options: PickOptions) {
  const { files } = dependencies;
  const markerPath = `${getAccountDirectory(options.userId)}/open-picker.txt`;
  if (options.source === 'interrupted') {
    if ((await files.readText(markerPath)) !== options.purpose) return null;
    await files.deleteFile(markerPath);
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? result.assets : null;
  }
  await files.writeText(markerPath, options.purpose);
  try {
    return await launchPicker(dependencies, options);
  } finally {
    await files.deleteFile(markerPath);
  }
}

async function importMediaFile({ files, createId }: AppDependencies, options: PickOptions, sourceUri: string) {
  const isPdf = options.source === 'pdf';
  const file: MediaFile = { id: createId(), purpose: options.purpose, contentType: isPdf ? PDF_TYPE : JPEG_TYPE };
  const path = getMediaPath(options.userId, file);
  const importedUri = isPdf ? sourceUri : await encodePhoto(sourceUri);
  try {
    await files.importFile(importedUri, path);
  } finally {
    await files.deleteTemporaryFile(importedUri);
  }
  // The document picker does not always report a size.
  if (((await files.getSizeBytes(path)) ?? 0) < MAX_FILE_SIZE_BYTES) return file;
  await files.deleteFile(path);
  throw new ApiError('payload_too_large');
}

/** Opens a picker and copies its results into permanent storage. A file that fails is reported and left out. */
export async function pickMediaFiles(dependencies: AppDependencies, options: PickOptions): Promise<MediaFile[]> {
  const assets = (await obtainAssets(dependencies, options)) ?? [];
  if (assets.length > 0) options.onProcessingStart();
  // Some Android pickers ignore `selectionLimit`.
  if (assets.length > options.limit) showToast({ message: i18n.t('media.tooMany', { count: options.limit }) });

  const mediaFiles: MediaFile[] = [];
  // One at a time, to limit memory use.
  for (const { uri } of assets.slice(0, options.limit)) {
    try {
      mediaFiles.push(await importMediaFile(dependencies, options, uri));
    } catch (error) {
      logError('import media', error);
      if (error instanceof ApiError) showErrorToast(error);
      else showToast({ message: i18n.t('media.unreadable'), isError: true });
    }
  }
  // The picker's copies contain GPS tags, and would outlive the record and the account.
  const deletions = assets.map(({ uri }) => dependencies.files.deleteTemporaryFile(uri));
  runInBackground('delete picker copies', Promise.all(deletions));
  return mediaFiles;
}
