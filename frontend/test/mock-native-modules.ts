jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => {
  const storage = jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock');
  const multiSet = storage.multiSet.getMockImplementation();

  // Android cannot read a value over 2 MB back, and holds 6 MB in total.
  storage.multiSet.mockImplementation(async (entries: [string, string][], callback: unknown) => {
    const values: string[] = Object.values({ ...storage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(entries) });
    const totalLength = values.reduce((sum, value) => sum + value.length, 0);
    if (totalLength > 6e6 || values.some((value) => value.length > 2e6)) {
      throw new Error(`AsyncStorage limit exceeded: totalLength=${totalLength}`);
    }
    return multiSet(entries, callback);
  });
  return storage;
});

// Node has these and Hermes does not.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter']) {
  Reflect.deleteProperty(Intl, name);
}
