import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileStore } from './file-store';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

/** Runs `write` on a temporary file and then moves it to `path`, so an interruption leaves no partial file. */
async function replaceFile(path: string, write: (temporaryFile: File) => unknown): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  try {
    await write(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await temporaryFile.move(destination, { overwrite: true });
}

/** The share sheet previews a file on iOS. On Android it lists only the apps that can send one. */
async function viewFile(path: string, contentType: string): Promise<void> {
  const file = getFile(path);
  if (Platform.OS !== 'android') return shareAsync(file.uri, { mimeType: contentType });
  const intent = { data: file.contentUri, type: contentType, flags: FLAG_GRANT_READ_URI_PERMISSION };
  await startActivityAsync('android.intent.action.VIEW', intent);
}

export const phoneFileStore: FileStore = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: (path, text) => replaceFile(path, (file) => file.write(text)),
  importFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),
  async deleteTemporaryFile(uri) {
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async listNames(directoryPath) {
    const directory = getDirectory(directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },
  async deleteDirectory(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
  upload: (path, { url, headers, signal, contentType, fields, onProgress }) =>
    getFile(path).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: contentType,
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    }),
  download: (path, { url, headers, signal }) =>
    replaceFile(path, (file) => File.downloadFileAsync(url, file, { headers, signal })),
  view: viewFile,
  share: (path, contentType) => shareAsync(getFile(path).uri, { mimeType: contentType }),
};
