import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { useSessionStore } from '@/features/auth/session-store';
import { getCellAt } from '@/features/legality/grid';
import { zoneCellQuery } from '@/features/legality/services/zone-cell-query';
import { countryRulesQuery } from '@/features/rules/services/rule-queries';
import { DependenciesContext } from '@/hooks/use-dependencies';
import { queryClient } from '@/services/query-client';
import { createSocketRecorder } from '@test/fake-socket';
import { createMemoryFileStore } from '@test/memory-file-store';
import { createTestDependencies } from '@test/test-dependencies';

import { LiveUpdates } from '../components/LiveUpdates';

const files = createMemoryFileStore();
const QUERY_KEYS: Record<string, QueryKey> = {
  swissCell: zoneCellQuery(files, getCellAt({ lat: 46.6, lng: 8.1 })).queryKey,
  japaneseCell: zoneCellQuery(files, getCellAt({ lat: 35.6, lng: 139.6 })).queryKey,
  rules: countryRulesQuery(files).queryKey,
  spotTile: ['spots', 'tile', '8,46,9,47'],
  ownSpots: ['records', 'spots'],
  favourites: ['records', 'favourites'],
  ownReports: ['records', 'reports'],
  reviewQueue: ['review', 'spots'],
};

function renderLiveUpdates() {
  const recorder = createSocketRecorder();
  render(
    <DependenciesContext value={createTestDependencies({ createSocket: recorder.createSocket })}>
      <LiveUpdates />
    </DependenciesContext>,
  );
  recorder.getLatestSocket().emit('open');
  Object.values(QUERY_KEYS).forEach((queryKey) => queryClient.setQueryData(queryKey, null));
  return recorder;
}

function listInvalidatedNames(): string[] {
  const entries = Object.entries(QUERY_KEYS).filter(([, key]) => queryClient.getQueryState(key)?.isInvalidated);
  return entries.map(([name]) => name);
}

it.each([
  ['zones', ['swissCell', 'spotTile', 'ownSpots', 'favourites', 'reviewQueue']],
  ['country_rules', ['swissCell', 'japaneseCell', 'rules', 'spotTile', 'ownSpots', 'favourites', 'reviewQueue']],
  ['spots', ['spotTile', 'favourites']],
  ['submissions', ['ownSpots', 'ownReports']],
  ['review', ['reviewQueue']],
])('invalidates the data of a %s event in Switzerland', (type, expectedNames) => {
  const bounds = { west: 8, south: 46, east: 9, north: 47 };
  renderLiveUpdates().getLatestSocket().emit('message', JSON.stringify({ type, bounds }));
  expect(listInvalidatedNames()).toEqual(expectedNames);
});

describe.each([
  ['in the background', (isActive: boolean) => focusManager.setFocused(isActive)],
  ['offline', (isActive: boolean) => onlineManager.setOnline(isActive)],
])('while the app is %s', (_name, setActive) => {
  beforeEach(() => focusManager.setFocused(true));

  it('holds no socket', () => {
    const { sockets } = renderLiveUpdates();
    act(() => setActive(false));
    expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
  });

  it('invalidates everything once it has reconnected', () => {
    const { getLatestSocket } = renderLiveUpdates();
    act(() => setActive(false));
    act(() => setActive(true));
    getLatestSocket().emit('open');
    expect(listInvalidatedNames()).toEqual(Object.keys(QUERY_KEYS));
  });
});

it('reconnects with the token after a sign-in', () => {
  const { sockets, getLatestSocket } = renderLiveUpdates();
  act(() => useSessionStore.setState({ token: 'new-token' }));
  getLatestSocket().emit('open');
  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(getLatestSocket().send).toHaveBeenCalledWith('{"token":"new-token"}');
});
