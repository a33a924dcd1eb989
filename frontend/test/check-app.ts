import { screen } from '@testing-library/react-native';

import type { CountryRule, Zone, ZoneSource } from '@/services/api-schema.gen';

import { buildCountryRule, buildZoneList, buildZoneSource, SWISS_POINT } from './airspace-fixtures';
import { apiMock } from './api-mock';
import { createMemoryFileStore } from './memory-file-store';
import { openScreen, renderApp } from './render-app';

export function mockRules(rules: CountryRule[] = [buildCountryRule()], sources: ZoneSource[] = [buildZoneSource()]) {
  apiMock.onGet('/country-rules').reply(200, { items: rules });
  apiMock.onGet('/zone-sources').reply(200, { items: sources });
}

/** Starts the app and opens the check of SWISS_POINT. */
export async function openCheck(files = createMemoryFileStore()) {
  await renderApp({ files });
  await openScreen('Tabs', { screen: 'Map', params: SWISS_POINT });
}

export async function openCheckWithZones(zones: Zone[], rules?: CountryRule[]) {
  mockRules(rules);
  apiMock.onGet('/zones').reply(200, buildZoneList(zones));
  await openCheck();
}

export function findVerdict(name: 'Allowed' | 'Restricted' | 'Prohibited' | 'Unknown') {
  return screen.findByText(name);
}
