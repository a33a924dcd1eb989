import type { Map as LeafletMap } from 'leaflet';

import { normalizePoint } from '@/adapters/map/map-camera';
import { FONT_FAMILIES } from '@/constants/theme';

/** From this zoom on, the base map data often has nothing to draw in a view. */
const MIN_GRATICULE_ZOOM = 12;
const MIN_LINE_SPACING = 80;
const STEPS_DEGREES = [0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05];

function listMultiples(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from({ length: Math.floor(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

function formatAngle(degrees: number, step: number, hemispheres: 'NS' | 'EW'): string {
  return `${Math.abs(degrees).toFixed(Math.ceil(-Math.log10(step)))}°${hemispheres[degrees < 0 ? 1 : 0]}`;
}

/** Draws labelled parallels and meridians, so that a close view without features still shows its position and moves. */
export function drawGraticule(context: CanvasRenderingContext2D, map: LeafletMap, color: string): void {
  const pixelsPerDegree = (256 * 2 ** map.getZoom()) / 360;
  const step = STEPS_DEGREES.find((candidate) => candidate * pixelsPerDegree >= MIN_LINE_SPACING);
  if (map.getZoom() < MIN_GRATICULE_ZOOM || !step) return;
  const bounds = map.getBounds();
  const size = map.getSize();
  Object.assign(context, { font: `9px ${FONT_FAMILIES.regular}`, textAlign: 'left' });

  for (const lat of listMultiples(bounds.getSouth(), bounds.getNorth(), step)) {
    const { y } = map.latLngToContainerPoint([lat, bounds.getWest()]);
    context.fillStyle = `${color}24`;
    context.fillRect(0, y, size.x, 1);
    context.fillStyle = `${color}B0`;
    if (y > 30) context.fillText(formatAngle(lat, step, 'NS'), 6, y - 4);
  }
  for (const lng of listMultiples(bounds.getWest(), bounds.getEast(), step)) {
    const { x } = map.latLngToContainerPoint([bounds.getNorth(), lng]);
    context.fillStyle = `${color}24`;
    context.fillRect(x, 0, 1, size.y);
    context.fillStyle = `${color}B0`;
    if (x < size.x - 56) context.fillText(formatAngle(normalizePoint({ lat: 0, lng }).lng, step, 'EW'), x + 4, 12);
  }
}
