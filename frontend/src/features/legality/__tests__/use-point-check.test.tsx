import { buildSquare, buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { mockRules } from '@test/check-app';
import { createMemoryFileStore } from '@test/memory-file-store';
import { settleTimers } from '@test/render-app';
import { createTestDependencies } from '@test/test-dependencies';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DependenciesContext } from '@/hooks/use-dependencies';
import { queryClient } from '@/services/query-client';

import { getCellAt } from '../grid';
import { usePointCheck } from '../hooks/use-point-check';
import { saveCell } from '../services/cell-storage';
import { invalidateZoneCells } from '../services/zone-cell-query';

const COVERAGE = { publishedCountryCodes: ['CH'], fetchedAtMs: Date.now() };
const SPOT_POINT = { ...SWISS_POINT, spotZones: { zones: [], coverage: COVERAGE } };
const PROHIBITED_ZONE = buildZone({ type: 'prohibited', geometry: buildSquare(SWISS_POINT, 15_000) });

const leaveDownloadsPending = () => apiMock.onGet('/zones').reply(() => new Promise(jest.fn()));

/** Checks SPOT_POINT with only the adjacent cell saved. `statuses` collects the status of each render with a verdict. */
async function renderSpotCheck(zones = [PROHIBITED_ZONE]) {
  mockRules();
  const files = createMemoryFileStore();
  await saveCell(files, getCellAt(offsetPoint(SWISS_POINT, 12_000)), { zones, ...COVERAGE });
  const dependencies = createTestDependencies({ files });
  const wrapper = ({ children }: PropsWithChildren) => (
    <QueryClientProvider client={queryClient}>
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    </QueryClientProvider>
  );
  const statuses = new Set<string>();
  function useRecordedCheck() {
    const { check } = usePointCheck(SPOT_POINT);
    if (check) statuses.add(check.verdict.status);
  }
  renderHook(useRecordedCheck, { wrapper });
  await waitFor(() => expect(statuses.size).toBeGreaterThan(0));
  await settleTimers();
  return statuses;
}

it('keeps the zone of an adjacent cell while the failed own cell is fetched again', async () => {
  apiMock.onGet('/zones').networkError();
  const statuses = await renderSpotCheck();
  leaveDownloadsPending();
  await act(async () => void invalidateZoneCells());
  await settleTimers();
  expect([...statuses]).toEqual(['prohibited']);
});

it('reads the adjacent cells before it answers after the download timeout', async () => {
  leaveDownloadsPending();
  expect([...(await renderSpotCheck())]).toEqual(['prohibited']);
});

it('allows a spot without its own cell when no adjacent cell restricts it', async () => {
  apiMock.onGet('/zones').networkError();
  expect([...(await renderSpotCheck([]))]).toEqual(['allowed']);
});
