import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { phoneFileStore } from '../phone-file-store';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_directory, path) => ({ uri: `file:///${path}`, contentUri: `content://${path}` })),
}));

if (Platform.OS === 'android') {
  it('opens a viewer with read permission for the content URI', async () => {
    await phoneFileStore.view('scan.pdf', 'application/pdf');
    const expectedIntent = { data: 'content://scan.pdf', type: 'application/pdf', flags: 1 };
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', expectedIntent);
  });
} else {
  it('opens the share sheet, which previews the file', async () => {
    await phoneFileStore.view('scan.pdf', 'application/pdf');
    expect(shareAsync).toHaveBeenCalledWith('file:///scan.pdf', { mimeType: 'application/pdf' });
  });
}
