import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import { navigationRef } from '@/navigation/stack';
import type { Spot, Zone, ZoneInput } from '@/services/api-schema.gen';
import {
  buildCountryRule,
  buildSquare,
  buildZone,
  buildZoneSource,
  offsetPoint,
  SWISS_POINT,
} from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pickValue } from '@test/fake-date-picker';
import { openScreen } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot, buildSpotList } from '@test/spot-fixtures';

const renderReviewerApp = (ownSpots: Spot[] = []) =>
  renderSignedInApp({ user: { role: 'reviewer' }, records: { spots: ownSpots } });
const getButton = (name: string) => screen.getByRole('button', { name });
const pressButton = async (name: string) => void fireEvent.press(await screen.findByRole('button', { name }));
const typeText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);
const waitUntilClosed = () => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Map'));

function listReviewBodies(method: 'post' | 'put'): unknown[] {
  return apiMock.history[method].filter(({ url }) => url?.startsWith('/review/')).map(({ data }) => JSON.parse(data));
}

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
  fireEvent(await screen.findByText('Older spot'), 'endReached');
  expect(await screen.findByText('Newer spot')).toBeOnTheScreen();
});

describe('a pending spot', () => {
  const spot = buildSpot({ status: 'pending', version: 3 });
  const spotPath = `/review/spots/${spot.id}`;
  const serveSpot = (changes: Partial<Spot> = {}) =>
    apiMock.onGet(spotPath).reply(200, { ...spot, ...changes, publishedCountryCodes: [] });

  async function openPendingSpot(ownSpots?: Spot[]) {
    serveSpot();
    await renderReviewerApp(ownSpots);
    await openScreen('ReviewSpot', { spotId: spot.id });
    await screen.findByText(spot.description);
  }

  it.each(['', '  ', 'x'.repeat(501)])('cannot be rejected with invalid reason %#', async (reason) => {
    await openPendingSpot();
    typeText('Reason (needed to reject)', reason);
    expect(getButton('Reject')).toBeDisabled();
  });

  it('is rejected with the trimmed reason and the viewed version', async () => {
    apiMock.onPost(`${spotPath}/reject`).reply(200, spot);
    await openPendingSpot();
    typeText('Reason (needed to reject)', ' Blurred photo. ');
    await pressButton('Reject');
    await waitUntilClosed();
    expect(listReviewBodies('post')).toEqual([{ version: 3, reason: 'Blurred photo.' }]);
  });

  it('keeps the viewed version on screen and blocks the decision after an edit', async () => {
    await openPendingSpot();
    serveSpot({ version: 4, description: 'A later text.' });
    act(() => invalidateEventData({ type: 'review' }));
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
});

describe('the zone editor', () => {
  const tapMap = (eastM: number, northM: number) =>
    fireEvent(screen.getByTestId('location-picker'), 'press', offsetPoint(SWISS_POINT, eastM, northM));
  const serveZone = (zone: Zone) => apiMock.onGet(`/review/zones/${zone.id}`).reply(200, { zone, changes: [] });

  async function openZoneEditor(zone?: Zone) {
    if (zone) serveZone(zone);
    apiMock.onPut(/^\/review\/zones\//).reply(200, {});
    await renderReviewerApp();
    await openScreen('ZoneEditor', { zoneId: zone?.id, point: SWISS_POINT });
    await screen.findByTestId('location-picker');
  }

  async function saveZone(): Promise<ZoneInput> {
    await pressButton('Save zone');
    await waitUntilClosed();
    return listReviewBodies('put')[0] as ZoneInput;
  }

  it('names the cause of a self-intersection and blocks the next step', async () => {
    await openZoneEditor();
    tapMap(0, 0);
    tapMap(900, 900);
    tapMap(900, 0);
    tapMap(0, 900);
    expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
    expect(getButton('Next')).toBeDisabled();
  });

  it('saves a circle with its window in the time zone of its location', async () => {
    await openZoneEditor();
    fireEvent.press(screen.getByRole('radio', { name: 'Circle' }));
    await pressButton('Centre here');
    await pressButton('Next');
    typeText('Name', 'Air show');
    typeText('Authority', 'Tower');
    pickValue('Starts', '2040-07-01');
    pickValue('Ends', '2040-07-02');
    const input = await saveZone();
    expect(input).toMatchObject({ validFrom: '2040-06-30T22:00:00.000Z', validTo: '2040-07-02T21:59:00.000Z' });
    expect(input.geometry.coordinates[0]).toHaveLength(65);
  });

  it('refuses an end before the start', async () => {
    await openZoneEditor(buildZone({ validFrom: '2040-07-02T00:00:00Z' }));
    await pressButton('Next');
    pickValue('Ends', '2040-07-01');
    await pressButton('Save zone');
    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  it('keeps the hole of a zone whose outline is edited', async () => {
    const rings = [500, 100].flatMap((halfWidthM) => buildSquare(SWISS_POINT, halfWidthM).coordinates);
    await openZoneEditor(buildZone({ geometry: { type: 'Polygon', coordinates: rings } }));
    tapMap(700, 0);
    await pressButton('Next');
    const [outerRing, hole] = (await saveZone()).geometry.coordinates;
    expect(outerRing).toHaveLength(6);
    expect(hole).toEqual(rings[1]);
  });

  it('sends untouched values of a zone unchanged', async () => {
    const zone = buildZone({ version: 7, maxAltitudeM: 0, validTo: '2040-01-01T10:20:30Z' });
    await openZoneEditor(zone);
    await pressButton('Next');
    const { name, type, authority, notes, geometry, version, maxAltitudeM, validFrom, validTo } = zone;
    expect(await saveZone()).toEqual({
      name,
      type,
      authority,
      notes,
      geometry,
      version,
      maxAltitudeM,
      validFrom,
      validTo,
    });
  });

  it('shows the cause for which the server refuses the shape', async () => {
    await openZoneEditor(buildZone());
    apiMock.onPut(/^\/review\/zones\//).reply(400, buildErrorBody('invalid_geometry', { geometry: 'Nested holes' }));
    await pressButton('Next');
    await pressButton('Save zone');
    expect(await screen.findByText('Nested holes')).toBeOnTheScreen();
  });

  it('blocks saving over the edit of another reviewer', async () => {
    const zone = buildZone();
    await openZoneEditor(zone);
    await pressButton('Next');
    serveZone({ ...zone, version: 2 });
    act(() => invalidateEventData({ type: 'zones' }));
    await screen.findByText('Show the latest version');
    expect(getButton('Save zone')).toBeDisabled();
  });
});

describe('the rule editor', () => {
  async function openRuleEditor(published: boolean) {
    apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule({ published, version: 2 })] });
    apiMock.onGet('/zone-sources').reply(200, { items: [buildZoneSource({ partial: true })] });
    apiMock.onPut('/review/country-rules/CH').reply(200, {});
    await renderReviewerApp();
    await openScreen('RuleEditor', { countryCode: 'CH' });
    await screen.findByText('Swiss drone zones');
  }

  it('warns before publishing a country without complete official zones', async () => {
    await openRuleEditor(false);
    await pressButton('Publish rule');
    expect(await screen.findByText(/may be told Allowed where flying is illegal/)).toBeOnTheScreen();
    expect(listReviewBodies('put')).toEqual([]);
  });

  it('withdraws a rule together with its edits', async () => {
    await openRuleEditor(true);
    typeText('Altitude limit (metres above ground)', '100');
    await pressButton('Withdraw rule');
    await pressButton('Withdraw');
    await waitUntilClosed();
    expect(listReviewBodies('put')).toMatchObject([{ version: 2, published: false, defaultMaxAltitudeM: 100 }]);
  });
});
