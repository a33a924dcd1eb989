import { apiMock, buildErrorBody } from '@test/api-mock';

import { apiClient } from '../api-client';
import { getServerTimeMs } from '../server-clock';

it('rejects an HTML page with status 200', async () => {
  apiMock.onGet('/zones').reply(200, '<html>Hotel login</html>');

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ code: 'malformed_response', isTransient: true });
});

it('rejects with the code and fields of an error response', async () => {
  apiMock.onPut('/drones/1').reply(400, buildErrorBody('validation_failed', { nickname: 'too long' }));

  await expect(apiClient.put('/drones/1')).rejects.toMatchObject({
    code: 'validation_failed',
    fields: { nickname: 'too long' },
    isTransient: false,
  });
});

it('rejects a timeout as a network error', async () => {
  apiMock.onGet('/zones').timeout();

  await expect(apiClient.get('/zones')).rejects.toMatchObject({ code: 'network' });
});

it('corrects the clock from the Date header', async () => {
  apiMock.onGet('/zones').reply(200, {}, { date: 'Tue, 01 Jan 2030 00:00:00 GMT' });

  await apiClient.get('/zones');

  expect(new Date(getServerTimeMs()).toISOString()).toMatch(/^2030-01-01T00:00/);
});
