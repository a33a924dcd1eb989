import { randomUUID } from 'node:crypto';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { createRuler } from '@/features/legality/geodesy';
import type { CountryRule, Polygon, Zone, ZoneList, ZoneSource } from '@/services/api-schema.gen';

/** In Switzerland, at the centre of a grid cell and far from a border. */
export const SWISS_POINT = { lat: 46.875, lng: 8.125 };
const UPDATED_AT = '2026-06-01T10:00:00Z';

export function offsetPoint({ lat, lng }: MapPoint, eastM: number, northM = 0): MapPoint {
  const [offsetLng, offsetLat] = createRuler({ lat, lng }).offset([lng, lat], eastM, northM);
  return { lat: offsetLat, lng: offsetLng };
}

export function buildSquare(center: MapPoint, halfWidthM: number): Polygon {
  const { lng: west, lat: south } = offsetPoint(center, -halfWidthM, -halfWidthM);
  const { lng: east, lat: north } = offsetPoint(center, halfWidthM, halfWidthM);
  const southWest = [west, south];
  return { type: 'Polygon', coordinates: [[southWest, [east, south], [east, north], [west, north], southWest]] };
}

/** A permanent restricted zone, 1 km wide, around SWISS_POINT. */
export function buildZone(overrides: Partial<Zone> = {}): Zone {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    groupId: id,
    sourceId: 'official-ch',
    name: 'Lakeside control zone',
    type: 'restricted',
    category: 'other',
    maxAltitudeM: null,
    authority: 'Tower',
    authorityUrl: null,
    notes: '',
    conditions: '',
    schedule: '',
    floor: null,
    validFrom: null,
    validTo: null,
    version: 1,
    updatedAt: UPDATED_AT,
    geometry: buildSquare(SWISS_POINT, 500),
    ...overrides,
  };
}

export function buildZoneList(items: Zone[], overrides: Partial<ZoneList> = {}): ZoneList {
  return { items, complete: true, publishedCountryCodes: ['CH'], ...overrides };
}

/** The published rule of Switzerland. */
export function buildCountryRule(overrides: Partial<CountryRule> = {}): CountryRule {
  return {
    countryCode: 'CH',
    published: true,
    publishedUntil: null,
    regime: 'open',
    defaultMaxAltitudeM: 120,
    registration: 'by_weight',
    registrationAboveG: 250,
    registrationIncludesThreshold: true,
    registrationIfCamera: true,
    cameraRuleMinWeightG: null,
    summary: 'Keep the drone in sight.',
    summaryTranslations: {},
    authority: 'Federal Office of Civil Aviation',
    authorityUrl: 'https://authority.example.com',
    officialMapUrl: 'https://map.example.com',
    reviewedOn: '2026-06-01',
    version: 1,
    updatedAt: UPDATED_AT,
    ...overrides,
  };
}

export function buildZoneSource(overrides: Partial<ZoneSource> = {}): ZoneSource {
  return {
    id: 'official-ch',
    name: 'Swiss drone zones',
    kind: 'official',
    countryCodes: ['CH'],
    partial: false,
    expired: false,
    dataDate: UPDATED_AT,
    attribution: 'Published by the authority.',
    ...overrides,
  };
}
