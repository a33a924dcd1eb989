import { apiMock } from '@test/api-mock';
import { mockRules } from '@test/check-app';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/features/legality/time-units';

import { saveRegions } from '../store';

const BOUNDS = { west: 8, south: 46, east: 9, north: 47 };
const PLAN = { bounds: BOUNDS, tiles: [{ west: 8, south: 46, sizeBytes: 2_500_000 }], zoneCount: 0, spotCount: 0 };
const SWITZERLAND = { area: { countryCode: 'CH' }, townName: null };

async function openSavedRegion({ plus, ageMs }: { plus: boolean; ageMs: number }) {
  await renderSignedInApp({ user: { plus, plusUntil: null } });
  const copy = { directoryName: 'copy', startedAtMs: Date.now() - ageMs, bounds: BOUNDS, sizeBytes: 1, spotCount: 0 };
  await act(() => saveRegions(() => [{ id: 'region', ...SWITZERLAND, current: copy, partial: null }]));
  await openScreen('OfflineRegions');
}

describe('preview', () => {
  beforeEach(async () => {
    mockRules();
    apiMock.onGet('/regions/plan').reply(200, PLAN);
    await renderSignedInApp({ user: { plus: true, plusUntil: null } });
    await openScreen('OfflineRegions');
    await openScreen('RegionPreview', SWITZERLAND);
  });

  it('shows the size before the download', async () => {
    expect(await screen.findByText('2.5 MB')).toBeOnTheScreen();
  });

  it('leads to the cause of a failed download', async () => {
    apiMock.onGet('/regions/tile').networkError();
    await pressButton('Download');
    expect(await screen.findByText('Hoverspot can’t be reached. Check your connection.')).toBeOnTheScreen();
  });
});

it('says before the download that a country without a rule is never allowed', async () => {
  mockRules([]);
  apiMock.onGet('/regions/plan').reply(200, PLAN);
  await renderSignedInApp();
  await openScreen('RegionPreview', SWITZERLAND);
  expect(await screen.findByText(/so a check here never says Allowed\.$/)).toBeOnTheScreen();
});

it('warns about a region that is over 28 days old', async () => {
  await openSavedRegion({ plus: true, ageMs: 29 * DAY_MS });
  expect(screen.getByText(/^Over 28 days old/)).toBeOnTheScreen();
});

it('says that a region keeps working after Plus has lapsed', async () => {
  await openSavedRegion({ plus: false, ageMs: 0 });
  expect(screen.getByText(/^Your downloaded regions keep working/)).toBeOnTheScreen();
});
