import { createMemoryFileStore } from '@test/memory-file-store';
import { createTestDependencies } from '@test/test-dependencies';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { useToastStore } from '@/services/toast';

import { computeResize } from '../encode-photo';
import { pickMediaFiles, type MediaSource } from '../pick-media';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: async () => ({ assets: [{ uri: 'pending' }] }),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function createManipulatorContext(uri: string) {
  const image = { width: 800, height: 600, release: jest.fn(), saveAsync: async () => ({ uri: `encoded ${uri}` }) };
  const renderAsync = async () => (uri === 'corrupt' ? Promise.reject(new Error('cannot decode')) : image);
  return { renderAsync, release: jest.fn() };
}

async function pickFiles(source: MediaSource, uris: string[], limit = 6) {
  const result = { assets: uris.map((uri) => ({ uri })) };
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue(result);
  (getDocumentAsync as jest.Mock).mockResolvedValue(result);
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createManipulatorContext);
  const files = createMemoryFileStore();
  const options = { userId: 'user', purpose: 'licence_scan', source, limit, onProcessingStart: jest.fn() } as const;
  const mediaFiles = await pickMediaFiles(createTestDependencies({ files }), options);
  return { files, mediaFiles, storedContents: [...files.contents.values()], toast: useToastStore.getState().toast };
}

it.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 1500, height: 4000 }, { height: 2048 }],
  [{ width: 2048, height: 2048 }, null],
])('resizes %j to %j', (size, expectedResize) => {
  expect(computeResize(size)).toEqual(expectedResize);
});

it('stores the re-encoded copy of a photo that needs no resize', async () => {
  expect((await pickFiles('library', ['small.heic'])).storedContents).toEqual(['encoded small.heic']);
});

it('enforces the limit when the picker ignores it', async () => {
  expect((await pickFiles('library', ['a', 'b', 'c'], 2)).mediaFiles).toHaveLength(2);
});

it('keeps the other photos when one cannot be decoded', async () => {
  expect(await pickFiles('library', ['corrupt', 'b'])).toMatchObject({
    storedContents: ['encoded b'],
    toast: { message: 'That file couldn’t be read. Try another one.' },
  });
});

it('refuses a PDF of 10 MB and keeps no copy', async () => {
  // The memory file store uses the URI as the content.
  expect(await pickFiles('pdf', ['x'.repeat(10_000_000)])).toMatchObject({
    mediaFiles: [],
    storedContents: [],
    toast: { message: 'This file is too large. The limit is 10 MB.' },
  });
});

it('offers the settings when camera access is denied', async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  expect((await pickFiles('camera', [])).toast?.action?.label).toBe('Open settings');
});

it('deletes the original and the temporary JPEG', async () => {
  const { files } = await pickFiles('library', ['original']);
  expect(files.deleteTemporaryFile.mock.calls).toEqual([['encoded original'], ['original']]);
});

it.each([
  ['user', 'licence_scan', 1],
  ['user', 'spot_photo', 0],
  ['other-user', 'licence_scan', 0],
] as const)('gives an interrupted scan to %s with purpose %s %i times', async (userId, purpose, expectedCount) => {
  const dependencies = createTestDependencies();
  const options = { limit: 1, onProcessingStart: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createManipulatorContext);
  (launchImageLibraryAsync as jest.Mock).mockReturnValue(new Promise(() => undefined));
  void pickMediaFiles(dependencies, { ...options, userId: 'user', purpose: 'licence_scan', source: 'library' });

  const mediaFiles = await pickMediaFiles(dependencies, { ...options, userId, purpose, source: 'interrupted' });
  expect(mediaFiles).toHaveLength(expectedCount);
});
