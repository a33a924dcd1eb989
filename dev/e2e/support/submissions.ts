import { randomUUID } from 'node:crypto';

import { Resvg } from '@resvg/resvg-js';

import type { Media, Spot, SpotInput, SpotList } from '@/services/api-schema.gen';

import { getDemoAccount, type Account } from './api';
import type { Position } from './app';

const PHOTO_HUES = [205, 25, 150, 280, 50, 340];

/** Returns a point in the Australian outback, outside all zones. Points are over 35 km apart, so their pins never cluster. */
export function getOutbackPoint(index: number): Position {
  return { lat: -29.625 + Math.floor(index / 8) / 2, lng: 127.125 + (index % 8) / 2 };
}

export function createUniqueName(name: string): string {
  return `${name} ${randomUUID().slice(0, 4)}`;
}

/** Draws a landscape whose colours depend on `index`, as a file for the picker. */
export function createPhoto(index: number) {
  const getColor = (lightness: number) => `hsl(${PHOTO_HUES[index]}, 45%, ${lightness}%)`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="${getColor(78)}"/><circle cx="580" cy="150" r="55" fill="#fff8e6"/>
    <path d="M0 380 170 190 310 330 430 240 800 420V600H0Z" fill="${getColor(52)}"/>
    <path d="M0 480 250 390 480 470 680 350 800 410V600H0Z" fill="${getColor(30)}"/></svg>`;
  const buffer = new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
  return { name: `photo-${index}.png`, mimeType: 'image/png', buffer };
}

export async function createPendingSpot({ api }: Account, point: Position, fields: Partial<SpotInput> = {}) {
  const upload = new FormData();
  upload.append('purpose', 'spot_photo');
  upload.append('file', new Blob([new Uint8Array(createPhoto(0).buffer)], { type: 'image/png' }), 'photo.png');
  const input: SpotInput = {
    ...point,
    name: createUniqueName('Red Dune'),
    description: 'Open sand with nothing to hit.',
    styles: ['fpv'],
    photoIds: [(await api.post<Media>('/media', upload)).data.id],
    updatedAt: new Date().toISOString(),
    ...fields,
  };
  return (await api.put<Spot>(`/spots/${randomUUID()}`, input)).data;
}

export async function createApprovedSpot(owner: Account, point: Position, fields: Partial<SpotInput> = {}) {
  const { id, version } = await createPendingSpot(owner, point, fields);
  const { api } = await getDemoAccount('reviewer');
  return (await api.post<Spot>(`/review/spots/${id}/approve`, { version })).data;
}

export async function listOwnSpots({ api }: Account): Promise<Spot[]> {
  return (await api.get<SpotList>('/me/spots')).data.items;
}

/** Takes the spots of `owner` off the map and out of the review queue. */
export async function deleteOwnSpots(owner: Account) {
  const reviewer = await getDemoAccount('reviewer');
  for (const { id, status, version } of await listOwnSpots(owner)) {
    if (status === 'approved') await reviewer.api.post(`/review/spots/${id}/unpublish`, { version, reason: 'Test' });
    await owner.api.delete(`/spots/${id}`);
  }
}

/** Changes the description of `spot` as its owner, which makes it pending in a new version. */
export async function editSpot({ api }: Account, spot: Spot, description: string) {
  const { name, lat, lng, styles, photoIds, version: baseVersion } = spot;
  const updatedAt = new Date().toISOString();
  await api.put(`/spots/${spot.id}`, { name, lat, lng, styles, photoIds, baseVersion, description, updatedAt });
}

export async function rejectSpot({ id, version }: Spot, reason: string) {
  const { api } = await getDemoAccount('reviewer');
  await api.post(`/review/spots/${id}/reject`, { version, reason });
}
