import { buildSquare, buildZone, buildZoneList, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { findVerdict, mockRules, openCheck, openCheckWithZones } from '@test/check-app';
import { listMarkerLabels, mockSpotApi, panMap } from '@test/discovery';
import { pickValue } from '@test/fake-date-picker';
import { createMemoryFileStore } from '@test/memory-file-store';
import { openScreen } from '@test/render-app';
import { buildSpot } from '@test/spot-fixtures';
import { fireEvent, screen } from '@testing-library/react-native';

import { getBoundsAround } from '@/features/legality/geodesy';
import { getCellAt } from '@/features/legality/grid';
import { saveCell } from '@/features/legality/services/cell-storage';
import { DAY_MS } from '@/features/legality/time-units';
import { saveVisitedArea } from '@/features/spots/visited-spot-cache';
import type { Spot } from '@/services/api-schema.gen';

const NEXT_YEAR = new Date().getFullYear() + 1;

describe('check', () => {
  it('evaluates the planned time', async () => {
    await openCheckWithZones([buildZone({ validFrom: `${NEXT_YEAR}-06-01T00:00:00+02:00` })]);
    await findVerdict('Allowed');
    fireEvent.press(screen.getByRole('button', { name: 'Now' }));
    pickValue('Date', `${NEXT_YEAR}-06-01`);
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });

  it('says that Allowed refers to the planned time', async () => {
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    fireEvent.press(screen.getByRole('button', { name: 'Now' }));
    pickValue('Date', `${NEXT_YEAR}-06-01`);
    expect(screen.getByText(/^At the planned time/)).toBeOnTheScreen();
  });

  it('draws the line to the nearest zone', async () => {
    await openCheckWithZones([buildZone({ geometry: buildSquare(offsetPoint(SWISS_POINT, 0, 900), 499.5) })]);
    await screen.findByText('400 m N');
    expect(screen.getByTestId('map').props.lines).toHaveLength(1);
  });

  it('applies the registration rule to a typed weight', async () => {
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    fireEvent.press(screen.getByRole('button', { name: 'My drone' }));
    fireEvent.changeText(await screen.findByLabelText('Take-off weight in grams'), '249');
    fireEvent.press(screen.getByRole('radio', { name: 'No camera' }));
    fireEvent.press(screen.getByRole('button', { name: 'Use this weight' }));
    expect(await screen.findByText('No registration needed for 249 g')).toBeOnTheScreen();
  });
});

describe('the nearest allowed spots', () => {
  const buildSpotToTheEast = (name: string, eastM: number) => buildSpot({ name, ...offsetPoint(SWISS_POINT, eastM) });

  async function openCheckWithSavedSpots(spots: Spot[], files = createMemoryFileStore()) {
    const coverage = { publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() - DAY_MS };
    await saveVisitedArea(files, { bounds: getBoundsAround(SWISS_POINT, 9000), spots, isComplete: true, ...coverage });
    mockRules();
    apiMock.onGet('/spots').networkError();
    await openCheck(files);
  }

  it('omit a saved spot that lies in a zone of a later fetched cell', async () => {
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone()]));
    await openCheckWithSavedSpots([buildSpotToTheEast('Inside', 100), buildSpotToTheEast('Outside', 3000)]);
    await screen.findByText('Outside');
    expect(screen.queryByText('Inside')).toBeNull();
  });

  it('include the fourth spot when a later fetched cell restricts the nearest three', async () => {
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone()]));
    const restrictedSpots = [100, 200, 300].map((eastM) => buildSpotToTheEast('Inside', eastM));
    await openCheckWithSavedSpots([...restrictedSpots, buildSpotToTheEast('Outside', 3000)]);
    expect(await screen.findByText('Outside')).toBeOnTheScreen();
  });

  it('omit a spot without its own cell that lies in a zone of an adjacent cell', async () => {
    apiMock.onGet('/zones').networkError();
    const files = createMemoryFileStore();
    const zones = [buildZone({ geometry: buildSquare(offsetPoint(SWISS_POINT, 6000), 7000) })];
    const cellData = { zones, publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() };
    await saveCell(files, getCellAt(offsetPoint(SWISS_POINT, 12_000)), cellData);
    await openCheckWithSavedSpots([buildSpotToTheEast('Inside', 100), buildSpotToTheEast('Outside', -3000)], files);
    await screen.findByText('Outside');
    expect(screen.queryByText('Inside')).toBeNull();
  });
});

describe('a spot that is prohibited until the planned time', () => {
  beforeEach(async () => {
    const zones = [buildZone({ type: 'prohibited', validTo: `${NEXT_YEAR}-01-01T00:00:00Z` })];
    mockSpotApi([buildSpot({ name: 'Meadow', ...offsetPoint(SWISS_POINT, 300), zones })]);
    await openCheck();
    await panMap(SWISS_POINT, 13);
    fireEvent.press(await screen.findByRole('button', { name: 'Now' }));
    pickValue('Date', `${NEXT_YEAR}-06-01`);
  });

  it('has an allowed pin behind the check', () => {
    expect(listMarkerLabels()).toContain('Meadow, Allowed');
  });

  it('stays prohibited in the Spots tab', async () => {
    await openScreen('Tabs', { screen: 'Spots' });
    expect(await screen.findByRole('button', { name: /Meadow/ })).toHaveTextContent(/Prohibited/);
  });
});
