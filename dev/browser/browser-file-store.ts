import axios from 'axios';
import { del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/adapters/files/file-store';

async function getExistingBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`file ${path} does not exist`);
  return blob;
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>()).filter((path) => path.startsWith(`${directoryPath}/`));
}

async function saveToDownloads(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await getExistingBlob(path));
  link.download = path.replace(/.*\//, '');
  link.click();
}

/** Stores each file as a Blob in IndexedDB, keyed by its path. */
export const browserFileStore: FileStore = {
  readText: async (path) => (await get<Blob>(path))?.text() ?? null,
  writeText: (path, text) => set(path, new Blob([text])),
  importFile: async (sourceUri, path) => set(path, await (await fetch(sourceUri)).blob()),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  getSizeBytes: async (path) => (await get<Blob>(path))?.size ?? null,
  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async listNames(directoryPath) {
    const paths = await listPaths(directoryPath);
    return [...new Set(paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, '')))];
  },
  deleteFile: (path) => del(path),
  deleteDirectory: async (directoryPath) => delMany(await listPaths(directoryPath)),
  async upload(path, { url, headers, signal, contentType, fields, onProgress }) {
    const file = new File([await getExistingBlob(path)], 'upload', { type: contentType });
    const response = await axios.postForm<string>(
      url,
      { ...fields, file },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      },
    );
    return { status: response.status, body: response.data };
  },
  async download(path, { url, headers, signal }) {
    await set(path, (await axios.get<Blob>(url, { headers, signal, responseType: 'blob' })).data);
  },
  view: saveToDownloads,
  share: saveToDownloads,
};
