import { randomUUID } from 'node:crypto';

import type { RecordInputs } from '@/features/offline/collections';
import type { Drone, User } from '@/services/api-schema.gen';

const CREATED_AT = '2025-01-01T00:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'pilot@example.com',
    displayName: 'Test pilot',
    role: 'pilot',
    plus: false,
    plusUntil: null,
    language: 'en',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDroneInput(overrides: Partial<RecordInputs['drones']> = {}): RecordInputs['drones'] {
  return {
    modelId: null,
    nickname: 'Travel Mini',
    serial: null,
    registrationNo: null,
    weightG: 249,
    hasCamera: true,
    photoId: null,
    ...overrides,
  };
}

export function buildDrone(overrides: Partial<Drone> = {}): Drone {
  const serverFields = { id: randomUUID(), photoUrl: null, version: 1, createdAt: CREATED_AT, updatedAt: CREATED_AT };
  return { ...buildDroneInput(), ...serverFields, ...overrides };
}
