import type { FileStore } from '@/adapters/files/file-store';

export function createMemoryFileStore() {
  const contents = new Map<string, string>();
  const listPaths = (directoryPath: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  const store = {
    readText: async (path) => contents.get(path) ?? null,
    writeText: async (path, text) => void contents.set(path, text),
    importFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    deleteTemporaryFile: jest.fn<Promise<void>, [string]>(async () => undefined),
    getSizeBytes: async (path) => contents.get(path)?.length ?? null,
    getUri: async (path) => (contents.has(path) ? `file:///${path}` : null),
    listNames: async (directoryPath) => [
      ...new Set(listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''))),
    ],
    deleteFile: async (path) => void contents.delete(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => contents.delete(path)),
    upload: jest.fn<ReturnType<FileStore['upload']>, Parameters<FileStore['upload']>>(async (_path, { fields }) => ({
      status: 201,
      body: JSON.stringify({ id: fields.id, url: `/media/${fields.id}` }),
    })),
    download: jest.fn<Promise<void>, Parameters<FileStore['download']>>(
      async (path, { url }) => void contents.set(path, url),
    ),
    view: jest.fn(async () => undefined),
    share: jest.fn(async () => undefined),
  } satisfies FileStore;
  return { ...store, contents };
}
