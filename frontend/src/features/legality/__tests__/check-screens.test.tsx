import {
  buildCountryRule,
  buildSquare,
  buildZone,
  buildZoneList,
  buildZoneSource,
  offsetPoint,
  SWISS_POINT,
} from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { pickValue } from '@test/fake-date-picker';
import { createMemoryFileStore } from '@test/memory-file-store';
import { openScreen, renderApp, setOnline } from '@test/render-app';
import { buildSpotList } from '@test/spot-fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import type { CountryRule, Zone } from '@/services/api-schema.gen';
import { useServerClockStore } from '@/services/server-clock';

import { getCellAt, type GridCell } from '../grid';
import { saveCell } from '../services/cell-storage';
import { invalidateZoneCells } from '../services/zone-cell-query';
import { DAY_MS, MINUTE_MS } from '../time-units';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const WAIT_OPTIONS = { timeout: 10_000 };
const NEXT_YEAR = new Date().getFullYear() + 1;

function mockRules(rules: CountryRule[] = [buildCountryRule()]) {
  apiMock.onGet('/country-rules').reply(200, { items: rules });
  apiMock.onGet('/zone-sources').reply(200, { items: [buildZoneSource()] });
}

async function openCheck(files = createMemoryFileStore()) {
  await renderApp({ files });
  await openScreen('Tabs', { screen: 'Map', params: SWISS_POINT });
}

async function openCheckWithZones(zones: Zone[], rules?: CountryRule[]) {
  mockRules(rules);
  apiMock.onGet('/zones').reply(200, buildZoneList(zones));
  await openCheck();
}

async function openCheckWithSavedCell(ageMs: number, zones: Zone[] = [], cell: GridCell = getCellAt(SWISS_POINT)) {
  const files = createMemoryFileStore();
  await saveCell(files, cell, { zones, publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() - ageMs });
  await files.writeText('airspace/country-rules.json', JSON.stringify([buildCountryRule()]));
  await openCheck(files);
}

const findVerdict = (name: string) => screen.findByText(name, {}, WAIT_OPTIONS);

describe('check', () => {
  it('shows Allowed with the altitude, the rules, the source and what was not checked', async () => {
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    for (const text of [
      '120 m',
      'Rules in Switzerland',
      'Keep the drone in sight.',
      'Swiss drone zones',
      'Not checked',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('signals Prohibited by an error haptic', async () => {
    await openCheckWithZones([buildZone({ type: 'prohibited' })]);
    await findVerdict('Prohibited');
    expect(notificationAsync).toHaveBeenLastCalledWith('error');
  });

  it('offers the official map under an unpublished rule', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openCheckWithZones([], [buildCountryRule({ published: false })]);
    await findVerdict('Unknown');
    fireEvent.press(screen.getByRole('link', { name: 'Open the official map' }));
    expect(openUrl).toHaveBeenLastCalledWith('https://map.example.com');
  });

  it('shows Unknown with Retry when neither zones nor rules load', async () => {
    apiMock.onGet().networkError();
    await openCheck();
    await findVerdict('Unknown');
    expect(screen.getByText('No zone data for this place')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Retry' }).length).toBeGreaterThan(0);
  });

  it('follows a live update of its cell', async () => {
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone()]));
    await act(() => invalidateZoneCells());
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });

  it('follows the server clock into the window of a zone', async () => {
    await openCheckWithZones([buildZone({ validFrom: new Date(Date.now() + 30 * MINUTE_MS).toISOString() })]);
    await findVerdict('Allowed');
    await act(async () => useServerClockStore.setState({ offsetMs: 31 * MINUTE_MS }));
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });

  it('evaluates the planned time', async () => {
    await openCheckWithZones([buildZone({ validFrom: `${NEXT_YEAR}-06-01T00:00:00+02:00` })]);
    await findVerdict('Allowed');
    fireEvent.press(screen.getByRole('button', { name: 'Now' }));
    pickValue('Date', `${NEXT_YEAR}-06-01`);
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });

  it('draws the line to the nearest zone', async () => {
    await openCheckWithZones([buildZone({ geometry: buildSquare(offsetPoint(SWISS_POINT, 0, 900), 499.5) })]);
    await screen.findByText('400 m N', {}, WAIT_OPTIONS);
    expect(screen.getByTestId('map').props.lines).toHaveLength(1);
  });

  it('applies the registration rule to a typed weight', async () => {
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    fireEvent.press(screen.getByRole('button', { name: 'My drone' }));
    fireEvent.changeText(await screen.findByLabelText('Take-off weight in grams'), '249');
    fireEvent.press(screen.getByRole('radio', { name: 'No camera' }));
    fireEvent.press(screen.getByRole('button', { name: 'Use this weight' }));
    expect(await screen.findByText('No registration needed for 249 g', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  });
});

describe('check with saved data', () => {
  it('labels a saved verdict while offline', async () => {
    apiMock.onGet().networkError();
    await openCheckWithSavedCell(2 * DAY_MS);
    await setOnline(false);
    await findVerdict('Allowed');
    expect(screen.getByText(/^Offline – data from /)).toBeOnTheScreen();
    expect(screen.getByText(/more than a day old/)).toBeOnTheScreen();
  });

  it.each([
    ['Offline', () => apiMock.onGet().networkError()],
    ['Couldn’t update', () => apiMock.onGet().reply(200, '<html></html>')],
  ])('labels a saved verdict "%s" after a failed download', async (expectedLabel, mockFailure) => {
    mockFailure();
    await openCheckWithSavedCell(0);
    await findVerdict('Allowed');
    expect(screen.getByText(new RegExp(`^${expectedLabel} – data from `))).toBeOnTheScreen();
  });

  it('shows Unknown for a cell that is 29 days old', async () => {
    apiMock.onGet().networkError();
    await openCheckWithSavedCell(29 * DAY_MS);
    await findVerdict('Unknown');
    expect(screen.getByText('The saved zones are out of date')).toBeOnTheScreen();
  });

  it('counts a zone that was saved with the adjacent cell, and says that the list may be incomplete', async () => {
    apiMock.onGet().networkError();
    const zones = [buildZone({ type: 'prohibited', geometry: buildSquare(SWISS_POINT, 15_000) })];
    await openCheckWithSavedCell(0, zones, getCellAt(offsetPoint(SWISS_POINT, 12_000)));
    await findVerdict('Prohibited');
    expect(screen.getByText(/^This list may be incomplete/)).toBeOnTheScreen();
  });

  it('never shows a saved Allowed that the download overturns', async () => {
    jest.mocked(notificationAsync).mockClear();
    mockRules();
    const response = [200, buildZoneList([buildZone({ type: 'prohibited' })])] as const;
    apiMock.onGet('/zones').reply(() => new Promise((resolve) => setImmediate(() => resolve([...response]))));
    await openCheckWithSavedCell(DAY_MS);
    await findVerdict('Prohibited');
    expect(notificationAsync).not.toHaveBeenCalledWith('success');
  });

  it('answers from the saved cell when the download hangs', async () => {
    mockRules();
    apiMock.onGet('/zones').reply(() => new Promise(() => undefined));
    await openCheckWithSavedCell(2 * DAY_MS);
    await findVerdict('Allowed');
    expect(screen.getByText(/^Updating – data from /)).toBeOnTheScreen();
  });
});

describe('zone detail', () => {
  async function openZone(overrides: Partial<Zone>) {
    mockRules();
    await renderApp();
    await openScreen('ZoneDetail', { zone: buildZone(overrides) });
  }

  it('shows the floor, the schedule, the conditions and the source', async () => {
    await openZone({
      floor: { altitudeM: 900, reference: 'sea_level' },
      schedule: 'Mon–Fri',
      conditions: 'Ask first.',
    });
    for (const text of ['900 m above sea level', 'Mon–Fri', 'Ask first.', 'Swiss drone zones']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('refuses an authority link that is not a web page', async () => {
    await openZone({ authorityUrl: 'tel:123' });
    fireEvent.press(screen.getByRole('link', { name: /Tower/ }));
    expect(await screen.findByText('This link couldn’t be opened.')).toBeOnTheScreen();
  });
});

describe('country rules', () => {
  it('opens the rule of a searched country', async () => {
    mockRules([buildCountryRule(), buildCountryRule({ countryCode: 'MA', regime: 'banned', published: false })]);
    await renderApp();
    await openScreen('CountryRules');
    fireEvent.changeText(screen.getByLabelText('Search countries'), 'moroc');
    fireEvent.press(await screen.findByRole('button', { name: /Morocco/ }, WAIT_OPTIONS));
    expect(await screen.findByText('Flying for fun is banned everywhere in this country.')).toBeOnTheScreen();
  });

  it('offers Retry when the rules fail to load', async () => {
    apiMock.onGet('/spots').reply(200, buildSpotList([]));
    apiMock.onGet('/country-rules').networkError();
    await renderApp();
    await openScreen('CountryRule', { countryCode: 'CH' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    mockRules();
    fireEvent.press(retryButton);
    expect(await screen.findByText('Stay below 120 m')).toBeOnTheScreen();
  });
});
