import { buildZoneSource } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { createMemoryFileStore } from '@test/memory-file-store';

import { queryClient } from '@/services/query-client';

import { zoneSourcesQuery } from '../services/rule-queries';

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
