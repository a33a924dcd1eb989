import { randomUUID } from 'node:crypto';

import type { Zone, ZoneDetail, ZoneInput } from '@/services/api-schema.gen';

import type { Account } from './api';
import type { Position } from './app';

const RADIUS_DEGREES = 0.01;

/** Stores a regular polygon with `vertexCount` vertices around `center`. The first vertex is due east. */
export async function createZone({ api }: Account, center: Position, name: string, vertexCount = 6): Promise<Zone> {
  const ring = Array.from({ length: vertexCount + 1 }, (_value, index) => {
    const angle = (2 * Math.PI * (index % vertexCount)) / vertexCount;
    return [center.lng + RADIUS_DEGREES * Math.cos(angle), center.lat + RADIUS_DEGREES * Math.sin(angle)];
  });
  const geometry = { type: 'Polygon' as const, coordinates: [ring] };
  const input: ZoneInput = { name, type: 'prohibited', authority: 'Range control', geometry };
  return (await api.put<Zone>(`/review/zones/${randomUUID()}`, input)).data;
}

export async function renameZone({ api }: Account, { id, type, authority, geometry, version }: Zone, name: string) {
  await api.put(`/review/zones/${id}`, { name, type, authority, geometry, version });
}

export async function deleteZone({ api }: Account, zoneId: string) {
  const { version } = (await api.get<ZoneDetail>(`/review/zones/${zoneId}`)).data.zone;
  await api.delete(`/review/zones/${zoneId}`, { params: { version } });
}
