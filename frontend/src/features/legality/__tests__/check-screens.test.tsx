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
import { findVerdict, mockRules, openCheck, openCheckWithZones } from '@test/check-app';
import { createMemoryFileStore } from '@test/memory-file-store';
import { openScreen, renderApp, setOnline } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import type { Zone, ZoneSource } from '@/services/api-schema.gen';
import { usePreferencesStore } from '@/services/preferences';
import { useServerClockStore } from '@/services/server-clock';

import { getCellAt, type GridCell } from '../grid';
import { CHECK_REFETCH_INTERVAL_MS } from '../hooks/use-point-check';
import { saveCell } from '../services/cell-storage';
import { invalidateZoneCells } from '../services/zone-cell-query';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time-units';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

async function openCheckWithSavedCell(ageMs: number, zones: Zone[] = [], cell: GridCell = getCellAt(SWISS_POINT)) {
  const files = createMemoryFileStore();
  await saveCell(files, cell, { zones, publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() - ageMs });
  await files.writeText('airspace/country-rules.json', JSON.stringify([buildCountryRule()]));
  await openCheck(files);
}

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

  it('downloads its cell again while it stays open without a live update', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    await openCheckWithZones([]);
    await findVerdict('Allowed');
    apiMock.onGet('/zones').reply(200, buildZoneList([buildZone()]));
    const timers = setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === CHECK_REFETCH_INTERVAL_MS);
    setIntervalSpy.mockRestore();
    await act(async () => timers.forEach(([callback]) => callback()));
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });

  it('does not call the limit of a zone the maximum while the default of the country is unknown', async () => {
    await openCheckWithZones([buildZone({ maxAltitudeM: 150 })], []);
    expect(await screen.findByText('Zone limit')).toBeOnTheScreen();
  });

  it('follows the server clock into the window of a zone', async () => {
    await openCheckWithZones([buildZone({ validFrom: new Date(Date.now() + 30 * MINUTE_MS).toISOString() })]);
    await findVerdict('Allowed');
    await act(async () => useServerClockStore.setState({ offsetMs: 31 * MINUTE_MS }));
    expect(await findVerdict('Restricted')).toBeOnTheScreen();
  });
});

describe('check with saved data', () => {
  it('labels a saved verdict while offline', async () => {
    apiMock.onGet().networkError();
    await openCheckWithSavedCell(2 * DAY_MS);
    await setOnline(false);
    await findVerdict('Allowed');
    expect(screen.getByText(/^Offline – data from /)).toBeOnTheScreen();
  });

  it('warns about data that is more than a day old', async () => {
    apiMock.onGet().networkError();
    await openCheckWithSavedCell(2 * DAY_MS);
    await findVerdict('Allowed');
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

  it('labels a verdict whose saved rules could not be updated', async () => {
    apiMock.onGet('/zones').reply(200, buildZoneList([]));
    apiMock.onGet('/country-rules').reply(503);
    await openCheckWithSavedCell(0);
    expect(await screen.findByText(/^Couldn’t update – data from /)).toBeOnTheScreen();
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

  it.each([2 * DAY_MS, HOUR_MS])('answers from a labelled cell of age %d ms when the download hangs', async (ageMs) => {
    mockRules();
    apiMock.onGet('/zones').reply(() => new Promise(() => undefined));
    await openCheckWithSavedCell(ageMs);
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

describe('in German', () => {
  const translations = {
    de: { '{} runways': 'Pisten von {}', Tower: 'Turm', Busy: 'Viel Verkehr', Airports: 'Flughäfen' },
  };
  const zone = buildZone({ name: 'Buochs runways', notes: 'Busy' });

  async function switchToGerman() {
    await act(async () => usePreferencesStore.setState({ language: 'de' }));
  }

  async function openZoneOfSource(overrides: Partial<ZoneSource>) {
    mockRules(undefined, [buildZoneSource(overrides)]);
    await renderApp();
    await openScreen('ZoneDetail', { zone });
    await switchToGerman();
  }

  it('translates the texts of a zone and the name of its source', async () => {
    await openZoneOfSource({ name: 'Airports', translations });
    for (const text of ['Pisten von Buochs', 'Turm', 'Viel Verkehr', 'Flughäfen']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('names the source of the reviewers', async () => {
    await openZoneOfSource({ kind: 'reviewer', name: 'Hoverspot reviewers' });
    expect(await screen.findByText('Hoverspot-Prüfteam')).toBeOnTheScreen();
  });

  it('translates the authority of a country rule', async () => {
    mockRules([buildCountryRule({ authority: 'Tower' })], [buildZoneSource({ translations })]);
    await renderApp();
    await openScreen('CountryRule', { countryCode: 'CH' });
    await switchToGerman();
    expect(await screen.findByText('Turm')).toBeOnTheScreen();
  });

  it('translates a reason of the check', async () => {
    mockRules(undefined, [buildZoneSource({ translations })]);
    apiMock.onGet('/zones').reply(200, buildZoneList([zone]));
    await openCheck();
    await switchToGerman();
    expect(await screen.findByRole('button', { name: 'Pisten von Buochs' })).toHaveTextContent(/Turm/);
  });
});
