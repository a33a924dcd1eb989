import { create } from 'zustand';

import { createPersistedStore } from '@/services/persisted-store';

import type { DroneProfile } from './registration';

export type DroneChoice = { type: 'fleet'; droneId: string } | ({ type: 'weight' } & DroneProfile);

/** The time of the open check. Null is now. */
export const usePlannedTimeStore = create<{ plannedAtMs: number | null }>()(() => ({ plannedAtMs: null }));

export function setPlannedTime(plannedAtMs: number | null): void {
  usePlannedTimeStore.setState({ plannedAtMs });
}

export const useDroneChoiceStore = createPersistedStore<{ choice: DroneChoice | null }>('drone-choice', {
  choice: null,
});

export function setDroneChoice(choice: DroneChoice): void {
  useDroneChoiceStore.setState({ choice });
}
