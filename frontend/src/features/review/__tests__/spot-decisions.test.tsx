import { act, screen, waitFor } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import { navigationRef } from '@/navigation/stack';
import type { Spot } from '@/services/api-schema.gen';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen, setOnline } from '@test/render-app';
import { listReviewBodies, renderReviewerApp } from '@test/reviewer-app';
import { getButton, typeText, waitUntilClosed } from '@test/screen-actions';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

describe('a pending spot', () => {
  const spot = buildSpot({ status: 'pending', version: 3 });
  const spotPath = `/review/spots/${spot.id}`;
  const serveSpot = (changes: Partial<Spot> = {}) =>
    apiMock.onGet(spotPath).reply(200, { ...spot, ...changes, publishedCountryCodes: [] });

  async function openPendingSpot(ownSpots?: Spot[]) {
    serveSpot();
    apiMock.onGet('/spots').reply(200, buildSpotList([]));
    await renderReviewerApp(ownSpots);
    await openScreen('ReviewSpot', { spotId: spot.id });
    await screen.findByText(spot.description);
  }

  it.each(['', '  ', 'x'.repeat(501)])('cannot be rejected with invalid reason %#', async (reason) => {
    await openPendingSpot();
    await typeText('Reason (needed to reject)', reason);
    expect(getButton('Reject')).toBeDisabled();
  });

  it('is rejected with the trimmed reason and the viewed version', async () => {
    apiMock.onPost(`${spotPath}/reject`).reply(200, spot);
    await openPendingSpot();
    await typeText('Reason (needed to reject)', ' Blurred photo. ');
    await pressButton('Reject');
    await waitUntilClosed();
    expect(listReviewBodies('post')).toEqual([{ version: 3, reason: 'Blurred photo.' }]);
  });

  it('keeps the viewed version on screen and blocks the decision after an edit', async () => {
    await openPendingSpot();
    serveSpot({ version: 4, description: 'A later text.' });
    await act(async () => invalidateEventData({ type: 'review' }));
    await screen.findByText('Show the latest version');
    expect(screen.getByText(spot.description)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('says that another reviewer has decided after a conflict', async () => {
    apiMock.onPost(`${spotPath}/approve`).reply(409, buildErrorBody('version_conflict'));
    await openPendingSpot();
    apiMock.onGet(spotPath).reply(404, buildErrorBody('not_found'));
    await pressButton('Approve');
    expect(await screen.findByText('No longer in the queue')).toBeOnTheScreen();
  });

  it('cannot be approved by its owner', async () => {
    await openPendingSpot([spot]);
    await waitFor(() => expect(getButton('Approve')).toBeDisabled());
  });

  it('is approved in the latest version after the reviewer has chosen to see it', async () => {
    apiMock.onPost(`${spotPath}/approve`).reply(200, spot);
    await openPendingSpot();
    serveSpot({ version: 4 });
    await act(async () => invalidateEventData({ type: 'review' }));
    await pressButton('Show the latest version');
    await pressButton('Approve');
    await waitUntilClosed();
    expect(listReviewBodies('post')).toEqual([{ version: 4 }]);
  });

  it('is approved by the Retry of the toast after a server failure', async () => {
    apiMock.onPost(`${spotPath}/approve`).reply(503, buildErrorBody('unavailable'));
    await openPendingSpot();
    await pressButton('Approve');
    await screen.findByText('Hoverspot is unavailable for a moment.');
    apiMock.onPost(`${spotPath}/approve`).reply(200, spot);
    await pressButton('Retry');
    await waitUntilClosed();
    expect(listReviewBodies('post')).toEqual([{ version: 3 }, { version: 3 }]);
  });

  it('is rejected with the current reason by the Retry of the toast', async () => {
    apiMock.onPost(`${spotPath}/reject`).reply(503, buildErrorBody('unavailable'));
    await openPendingSpot();
    await typeText('Reason (needed to reject)', 'First reason');
    await pressButton('Reject');
    await screen.findByRole('button', { name: 'Retry' });
    await typeText('Reason (needed to reject)', 'Second reason');
    await pressButton('Retry');
    expect(listReviewBodies('post')).toMatchObject([{ reason: 'First reason' }, { reason: 'Second reason' }]);
  });

  it('says offline that a decision needs a connection', async () => {
    await openPendingSpot();
    await setOnline(false);
    expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
  });

  it('asks before a typed reason is discarded', async () => {
    await openPendingSpot();
    await typeText('Reason (needed to reject)', 'Blurred photo.');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a published spot', () => {
  const spot = buildSpot({ version: 5 });
  const unpublishPath = `/review/spots/${spot.id}/unpublish`;

  async function openUnpublishForm() {
    apiMock.onGet(`/spots/${spot.id}`).reply(200, { ...spot, publishedCountryCodes: [] });
    await renderReviewerApp();
    await openScreen('SpotDetail', { spotId: spot.id });
    await pressButton('Unpublish spot');
  }

  it('cannot be unpublished without a reason', async () => {
    await openUnpublishForm();
    expect(getButton('Unpublish')).toBeDisabled();
  });

  it('is unpublished with the reason and the viewed version', async () => {
    apiMock.onPost(unpublishPath).reply(200, spot);
    await openUnpublishForm();
    await typeText('Reason', 'Private land.');
    await pressButton('Unpublish');
    await waitUntilClosed();
    expect(listReviewBodies('post')).toEqual([{ version: 5, reason: 'Private land.' }]);
  });

  it('is shown again after its unpublishing meets a newer version', async () => {
    apiMock.onPost(unpublishPath).reply(409, buildErrorBody('version_conflict'));
    await openUnpublishForm();
    await typeText('Reason', 'Private land.');
    await pressButton('Unpublish');
    await pressButton('Show the latest version');
    expect(navigationRef.getCurrentRoute()?.name).toBe('SpotDetail');
  });
});
