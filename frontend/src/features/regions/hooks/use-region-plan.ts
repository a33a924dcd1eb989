import { useQuery } from '@tanstack/react-query';

import { fetchRegionPlan } from '../services/regions.api';
import type { RegionArea } from '../store';

export function useRegionPlan(area: RegionArea) {
  return useQuery({
    queryKey: ['region-plan', area],
    queryFn: ({ signal }) => fetchRegionPlan(area, signal),
    meta: { suppressErrorToast: true },
  });
}
