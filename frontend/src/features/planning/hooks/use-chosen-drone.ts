import { useDrones } from '@/features/fleet/hooks/use-drones';
import { useFormatter } from '@/hooks/use-formatter';

import type { DroneProfile } from '../registration';
import { useDroneChoiceStore } from '../store';

export interface ChosenDrone extends DroneProfile {
  /** Null for a typed weight. */
  id: string | null;
  label: string;
}

/** Returns the drone that the check refers to: the chosen one, or else the first of the fleet. */
export function useChosenDrone(): ChosenDrone | null {
  const choice = useDroneChoiceStore((state) => state.choice);
  const { drones } = useDrones();
  const { formatWeight } = useFormatter();
  if (choice?.type === 'weight') return { ...choice, id: null, label: formatWeight(choice.weightG) };
  const drone = drones.find(({ id }) => id === choice?.droneId) ?? drones[0];
  return drone ? { ...drone, label: drone.nickname } : null;
}
