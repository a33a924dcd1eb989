import { buildCountryRule, buildZoneSource } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/query-client';

import {
  countryRulesQuery,
  invalidateCountryRules,
  refreshAirspaceReference,
  zoneSourcesQuery,
} from '../services/rule-queries';

it.each([
  ['with', buildZoneSource({ translations: { de: { Tower: 'Turm' } } })],
  ['without', buildZoneSource()],
])('reads a downloaded source %s translations back while offline', async (_name, source) => {
  const query = zoneSourcesQuery(createMemoryFileStore());
  apiMock.onGet('/zone-sources').reply(200, { items: [source] });
  await queryClient.prefetchQuery(query);
  queryClient.clear();
  apiMock.onGet('/zone-sources').networkError();

  await queryClient.prefetchQuery(query);

  expect(queryClient.getQueryData(query.queryKey)).toEqual([source]);
});

describe('an invalidation during the first download of the rules', () => {
  const laterRules = [buildCountryRule({ published: false })];
  let files: ReturnType<typeof createMemoryFileStore>;
  let sendFirstResponse: () => void;

  const readSavedRules = () => JSON.parse(files.contents.get('airspace/country-rules.json') ?? 'null');
  const waitForFirstRequest = () => waitFor(() => expect(apiMock.history.get).toHaveLength(1));

  beforeEach(() => {
    files = createMemoryFileStore();
    const firstResponse = new Promise<[number, object]>((resolve) => {
      sendFirstResponse = () => resolve([200, { items: [buildCountryRule()] }]);
    });
    apiMock.onGet('/country-rules').replyOnce(() => firstResponse);
    apiMock.onGet('/country-rules').replyOnce(200, { items: laterRules });
    apiMock.onGet('/zone-sources').reply(200, { items: [] });
  });

  it('never saves the superseded response', async () => {
    const unsubscribe = new QueryObserver(queryClient, countryRulesQuery(files)).subscribe(jest.fn());
    await waitForFirstRequest();
    void invalidateCountryRules();
    await waitFor(() => expect(readSavedRules()).toEqual(laterRules));
    sendFirstResponse();
    await new Promise(setImmediate);
    expect(readSavedRules()).toEqual(laterRules);
    unsubscribe();
  });

  it('does not fail refreshAirspaceReference', async () => {
    const refresh = refreshAirspaceReference(files);
    await waitForFirstRequest();
    await invalidateCountryRules();
    await refresh;
    expect(readSavedRules()).toEqual(laterRules);
  });
});
