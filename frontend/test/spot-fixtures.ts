import { randomUUID } from 'node:crypto';

import type { Spot, SpotList } from '@/services/api-schema.gen';

const CREATED_AT = '2026-06-01T10:00:00Z';

/** An approved spot in Switzerland, outside all zones. */
export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: randomUUID(),
    name: 'Raven Ridge',
    description: 'A long grass ridge above the lake.',
    lat: 46.5,
    lng: 8.5,
    countryCode: 'CH',
    kind: 'mountain',
    styles: ['cinematic'],
    origin: 'catalogue',
    status: 'approved',
    rejectReason: null,
    photoIds: [],
    zones: [],
    version: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    submittedAt: CREATED_AT,
    reviewedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSpotList(items: Spot[], overrides: Partial<SpotList> = {}): SpotList {
  return { items, truncated: false, publishedCountryCodes: ['CH'], ...overrides };
}
