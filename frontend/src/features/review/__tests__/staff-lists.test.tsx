import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import { navigationRef } from '@/navigation/stack';
import type { Report } from '@/services/api-schema.gen';
import { queryClient } from '@/services/query-client';
import { buildCountryRule, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { renderReviewerApp } from '@test/reviewer-app';
import { emitEvent, waitUntilClosed } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

it('registers no staff screen for a pilot', async () => {
  await renderSignedInApp();
  expect(navigationRef.getRootState()?.routeNames.filter((name) => /Review|Editor|Unpublish/.test(name))).toEqual([]);
});

it('loads the next page at the end of the queue', async () => {
  apiMock.onGet('/review/spots').reply(({ params }) => {
    const page = params.cursor === 'second' ? { name: 'Newer spot' } : { name: 'Older spot', nextCursor: 'second' };
    return [200, buildSpotList([buildSpot({ name: page.name })], { nextCursor: page.nextCursor })];
  });
  await renderReviewerApp();
  await openScreen('ReviewQueue');
  await emitEvent(await screen.findByText('Older spot'), 'endReached');
  expect(await screen.findByText('Newer spot')).toBeOnTheScreen();
});

it('shows the queue after a failed load is retried', async () => {
  apiMock.onGet('/review/spots').reply(500, buildErrorBody('internal_error'));
  await renderReviewerApp();
  await openScreen('ReviewQueue');
  await screen.findByText('That didn’t load');
  apiMock.onGet('/review/spots').reply(200, buildSpotList([buildSpot()]));
  await pressButton('Retry');
  expect(await screen.findByText('Raven Ridge')).toBeOnTheScreen();
});

it('keeps the loaded queue when a refetch fails', async () => {
  apiMock.onGet('/review/spots').reply(200, buildSpotList([buildSpot()]));
  await renderReviewerApp();
  await openScreen('ReviewQueue');
  await screen.findByText('Raven Ridge');
  apiMock.onGet('/review/spots').reply(500, buildErrorBody('internal_error'));
  await act(async () => invalidateEventData({ type: 'review' }));
  await screen.findByText('Something went wrong on our side.');
  expect(screen.getByText('Raven Ridge')).toBeOnTheScreen();
});

it('closes the staff screens when the session expires', async () => {
  apiMock.onGet('/review/spots').reply(401, buildErrorBody('unauthenticated'));
  await renderReviewerApp();
  await openScreen('ReviewQueue');
  // The end of the session also refetches the map below.
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await waitUntilClosed();
});

it('removes a resolved report from the list while the socket is down', async () => {
  const report: Report = {
    ...SWISS_POINT,
    id: 'report-1',
    text: 'A heliport is missing.',
    spotId: null,
    spotName: null,
    createdAt: '2026-06-01T10:00:00Z',
    resolvedAt: null,
  };
  apiMock.onGet('/review/reports').reply(200, { items: [report] });
  apiMock.onPost('/review/reports/report-1/resolve').reply(204);
  await renderReviewerApp();
  await openScreen('ReviewReports');
  await pressButton(/A heliport is missing/);
  apiMock.onGet('/review/reports').reply(200, { items: [] });
  await pressButton('Mark as resolved');
  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

it('filters the country rules by publication', async () => {
  const items = [buildCountryRule(), buildCountryRule({ countryCode: 'FR', published: false })];
  apiMock.onGet('/country-rules').reply(200, { items });
  await renderReviewerApp();
  await openScreen('ReviewRules');
  await screen.findByText('Switzerland');
  await emitEvent(screen.getByRole('radio', { name: 'Not published' }), 'press');
  expect(screen.getByText('France')).toBeOnTheScreen();
  expect(screen.queryByText('Switzerland')).toBeNull();
});
