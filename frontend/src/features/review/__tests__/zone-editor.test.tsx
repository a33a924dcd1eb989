import { act, screen } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import { navigationRef } from '@/navigation/stack';
import type { Zone, ZoneChange, ZoneInput } from '@/services/api-schema.gen';
import { useToastStore } from '@/services/toast';
import { buildSquare, buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pickValue } from '@test/fake-date-picker';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { listReviewBodies, renderReviewerApp } from '@test/reviewer-app';
import { getButton, typeText, waitUntilClosed, emitEvent } from '@test/screen-actions';

const tapMap = (eastM: number, northM: number) =>
  emitEvent(screen.getByTestId('location-picker'), 'press', offsetPoint(SWISS_POINT, eastM, northM));
const serveZone = (zone: Zone, changes: ZoneChange[] = []) =>
  apiMock.onGet(`/review/zones/${zone.id}`).reply(200, { zone, changes });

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
  await tapMap(0, 0);
  await tapMap(900, 900);
  await tapMap(900, 0);
  await tapMap(0, 900);
  expect(screen.getByText(/The outline crosses itself/)).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

it('saves a circle with its window in the time zone of its location', async () => {
  await openZoneEditor();
  await emitEvent(screen.getByRole('radio', { name: 'Circle' }), 'press');
  await pressButton('Centre here');
  await pressButton('Next');
  await typeText('Name', 'Air show');
  await typeText('Authority', 'Tower');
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
  await tapMap(700, 0);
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

describe('when the server refuses the shape', () => {
  async function saveRefusedZone(cause: string) {
    await openZoneEditor(buildZone());
    apiMock.onPut(/^\/review\/zones\//).reply(400, buildErrorBody('invalid_geometry', { geometry: cause }));
    await pressButton('Next');
    await pressButton('Save zone');
    await screen.findByTestId('location-picker');
  }

  it('shows the cause in the reviewer’s language', async () => {
    await saveRefusedZone('Nested holes');
    expect(screen.getByText(/^This outline can’t be saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Nested holes')).toBeNull();
  });

  it('opens the map at the crossing', async () => {
    await saveRefusedZone('Self-intersection[8.25 46.5]');
    expect(screen.getByTestId('location-picker').props.initialCamera.center).toEqual({ lng: 8.25, lat: 46.5 });
  });

  it('blocks the next step until the outline is edited', async () => {
    await saveRefusedZone('Nested holes');
    expect(getButton('Next')).toBeDisabled();
    await tapMap(5_000, 0);
    expect(getButton('Next')).toBeEnabled();
  });
});

it('blocks saving over the edit of another reviewer', async () => {
  const zone = buildZone();
  await openZoneEditor(zone);
  await pressButton('Next');
  serveZone({ ...zone, version: 2 });
  await act(async () => invalidateEventData({ type: 'zones' }));
  await screen.findByText('Show the latest version');
  expect(getButton('Save zone')).toBeDisabled();
});

it('says that another reviewer has deleted the zone', async () => {
  const zone = buildZone();
  await openZoneEditor(zone);
  serveZone({ ...zone, version: 2 }, [{ action: 'deleted', reviewerName: 'Kim', changedAt: zone.updatedAt }]);
  await act(async () => invalidateEventData({ type: 'zones' }));
  expect(await screen.findByText('This zone has been deleted.')).toBeOnTheScreen();
});

it('asks before an edit lifts a restriction', async () => {
  await openZoneEditor(buildZone({ type: 'prohibited' }));
  await pressButton('Next');
  await emitEvent(screen.getByRole('radio', { name: 'Advisory' }), 'press');
  await pressButton('Save zone');
  expect(await screen.findByText(/Checks in this area may say Allowed/)).toBeOnTheScreen();
  expect(listReviewBodies('put')).toEqual([]);
});

it('deletes the viewed version after a confirmation', async () => {
  const zone = buildZone({ version: 4 });
  apiMock.onDelete(`/review/zones/${zone.id}`).reply(204);
  await openZoneEditor(zone);
  await pressButton('Delete zone');
  await pressButton('Delete');
  await waitUntilClosed();
  expect(apiMock.history.delete.map(({ params }) => params)).toEqual([{ version: 4 }]);
});

it('asks before a drawn outline is discarded', async () => {
  await openZoneEditor();
  await tapMap(0, 0);
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

describe('the Retry after a server failure', () => {
  beforeEach(async () => {
    await openZoneEditor(buildZone());
    apiMock.onPut(/^\/review\/zones\//).reply(503, buildErrorBody('unavailable'));
    await pressButton('Next');
    await typeText('Name', 'First name');
    await pressButton('Save zone');
    await screen.findByRole('button', { name: 'Retry' });
  });

  it('sends the current values', async () => {
    await typeText('Name', 'Second name');
    await pressButton('Retry');
    expect(listReviewBodies('put')).toMatchObject([{ name: 'First name' }, { name: 'Second name' }]);
  });

  it('sends nothing after the changes are discarded', async () => {
    // The toast can time out while the editor closes.
    const retry = useToastStore.getState().toast?.action?.onPress;
    await act(async () => navigationRef.goBack());
    await pressButton('Discard');
    await waitUntilClosed();
    await act(async () => retry?.());
    expect(listReviewBodies('put')).toHaveLength(1);
  });
});
