import { useMemo } from 'react';

import { useRecords } from '@/features/offline/hooks/use-records';
import type { Drone, DroneModel } from '@/services/api-schema.gen';

import { useDroneModels } from './use-drone-models';

export interface FleetDrone extends Drone {
  /** Null for a custom build, and until the catalogue has loaded. */
  model: DroneModel | null;
}

/** Returns the user's drones with their catalogue models and pending edits applied. A guest has none. */
export function useDrones() {
  const records = useRecords('drones');
  const models = useDroneModels({ isEnabled: records.entries.length > 0 }).data;
  const entries = useMemo(() => {
    const modelsById = new Map<string | null, DroneModel>(models?.map((model) => [model.id, model]));
    return records.entries.map((entry) => {
      const model = modelsById.get(entry.record.modelId) ?? null;
      const record: FleetDrone = { ...entry.record, model };
      return { ...entry, record };
    });
  }, [records.entries, models]);
  const drones = useMemo(() => entries.map((entry) => entry.record), [entries]);
  return { ...records, entries, drones };
}
