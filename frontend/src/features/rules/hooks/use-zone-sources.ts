import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/use-dependencies';
import type { ZoneSource } from '@/services/api-schema.gen';

import { zoneSourcesQuery } from '../services/rule-queries';

/** Returns no source until the saved or downloaded list is available. */
export function useZoneSources(): ZoneSource[] {
  return useQuery(zoneSourcesQuery(useDependencies().files)).data ?? [];
}
