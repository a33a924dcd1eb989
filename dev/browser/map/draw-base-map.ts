import type { Map as LeafletMap } from 'leaflet';

import type { MapLayer } from '@/adapters/map/map-adapter';
import { type ColorScheme, FONT_FAMILIES, THEME_COLORS } from '@/constants/theme';

import type { DrawableTile } from './base-map-loader';
import { TILE_EXTENT } from './base-map-tile';
import { drawGraticule } from './draw-graticule';

export interface BaseMapColors {
  land: string;
  water: string;
  river: string;
  town: string;
  border: string;
  majorLabel: string;
  minorLabel: string;
}

/** A tile and its square on the canvas, in CSS pixels. */
export interface CanvasTile {
  tile: DrawableTile;
  left: number;
  top: number;
  size: number;
}

interface CanvasTown {
  x: number;
  y: number;
  population: number;
  priority: number;
  name: string;
}

const EQUATOR_LENGTH_M = 40_075_017;
const MIN_RIVER_ZOOM = 4;
const MIN_TOWN_AREA_ZOOM = 7;
const MIN_TOWN_AREA_POPULATION = 15_000;
const LABEL_SPACING = { x: 26, y: 42 };

/** No package has aerial imagery, so the satellite layer is the same map in terrain colours. */
const SATELLITE_COLORS: BaseMapColors = {
  land: '#34472F',
  water: '#10303F',
  river: '#1A4658',
  town: '#5A6352',
  border: '#C9D1C0',
  majorLabel: '#FFFFFF',
  minorLabel: '#DDE5D6',
};

export function getBaseMapColors(colorScheme: ColorScheme, layer: MapLayer): BaseMapColors {
  if (layer === 'satellite') return SATELLITE_COLORS;
  const { mapLand, mapWater, text, textMuted } = THEME_COLORS[colorScheme];
  const details = colorScheme === 'dark' ? { river: mapWater, town: '#24365C' } : { river: mapWater, town: '#D9DFE8' };
  return {
    ...details,
    land: mapLand,
    water: mapWater,
    border: `${textMuted}80`,
    majorLabel: text,
    minorLabel: textMuted,
  };
}

/** Returns the towns on or near the canvas, highest priority first. */
function projectTowns(tiles: CanvasTile[], width: number, height: number): CanvasTown[] {
  return tiles
    .flatMap(({ tile, left, top, size }) =>
      tile.towns.map(([x, y, population, priority, name]) => ({
        x: left + (x * size) / TILE_EXTENT,
        y: top + (y * size) / TILE_EXTENT,
        population,
        priority,
        name,
      })),
    )
    .filter(({ x, y }) => x > -100 && x < width + 100 && y > -100 && y < height + 100)
    .sort((first, second) => second.priority - first.priority);
}

/** The data has no outlines of built-up areas, so each town is a soft disc whose area follows its population. */
function drawTownAreas(context: CanvasRenderingContext2D, towns: CanvasTown[], zoom: number, color: string): void {
  const pixelsPerMeter = (256 * 2 ** zoom) / EQUATOR_LENGTH_M;
  for (const { x, y, population } of towns) {
    if (population < MIN_TOWN_AREA_POPULATION) continue;
    const radius = 100 * population ** 0.39 * pixelsPerMeter;
    const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
    gradient.addColorStop(0, `${color}70`);
    gradient.addColorStop(1, `${color}00`);
    context.fillStyle = gradient;
    context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

function drawShapes(
  context: CanvasRenderingContext2D,
  canvasTile: CanvasTile,
  zoom: number,
  colors: BaseMapColors,
): void {
  const { tile, left, top, size } = canvasTile;
  const scale = size / TILE_EXTENT;
  context.save();
  context.beginPath();
  // Neighbouring tiles overlap by a pixel, since antialiased edges would leave a seam.
  context.rect(left - 0.5, top - 0.5, size + 1, size + 1);
  context.clip();
  context.transform(scale, 0, 0, scale, left, top);
  if (zoom >= MIN_RIVER_ZOOM) {
    context.strokeStyle = colors.river;
    context.lineWidth = 1.3 ** (zoom - 5) / scale;
    context.stroke(tile.rivers);
  }
  context.fillStyle = colors.water;
  context.fill(tile.seas, 'evenodd');
  context.fill(tile.lakes);
  context.strokeStyle = colors.border;
  context.lineWidth = (zoom < 5 ? 0.6 : 1.1) / scale;
  context.stroke(tile.borders);
  context.restore();
}

function drawLabels(context: CanvasRenderingContext2D, towns: CanvasTown[], zoom: number, colors: BaseMapColors): void {
  const majorPopulation = 40_000_000 / 2.2 ** zoom;
  const width = context.canvas.clientWidth;
  const drawnLabels: { x: number; y: number; halfWidth: number }[] = [];
  Object.assign(context, { textAlign: 'center', lineJoin: 'round', lineWidth: 3, strokeStyle: colors.land });
  for (const [index, { x, y, population, name }] of towns.entries()) {
    if (population < majorPopulation / 15) continue;
    const halfWidth = name.length * 3.5;
    if (x < halfWidth || x > width - halfWidth) continue;
    const hasCollision = drawnLabels.some(
      (label) =>
        Math.abs(label.y - y) < LABEL_SPACING.y &&
        Math.abs(label.x - x) < label.halfWidth + halfWidth + LABEL_SPACING.x,
    );
    if (hasCollision) continue;
    drawnLabels.push({ x, y, halfWidth });
    const isMajor = index < 4 && population >= majorPopulation;
    context.font = isMajor ? `13px ${FONT_FAMILIES.semibold}` : `11px ${FONT_FAMILIES.regular}`;
    context.fillStyle = isMajor ? colors.majorLabel : colors.minorLabel;
    context.strokeText(name, x, y - 6);
    context.fillText(name, x, y - 6);
    context.beginPath();
    context.arc(x, y, isMajor ? 2.5 : 1.6, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Draws on a transparent canvas, above a background in the land colour. */
export function drawBaseMap(
  canvas: HTMLCanvasElement,
  tiles: CanvasTile[],
  map: LeafletMap,
  colors: BaseMapColors,
): void {
  const zoom = map.getZoom();
  const { clientWidth, clientHeight } = canvas;
  // Assigning the size also clears the canvas.
  canvas.width = clientWidth * devicePixelRatio;
  canvas.height = clientHeight * devicePixelRatio;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('draw base map: the canvas has no 2d context');
  context.scale(devicePixelRatio, devicePixelRatio);
  const towns = projectTowns(tiles, clientWidth, clientHeight);
  if (zoom >= MIN_TOWN_AREA_ZOOM) drawTownAreas(context, towns, zoom, colors.town);
  for (const canvasTile of tiles) drawShapes(context, canvasTile, zoom, colors);
  drawGraticule(context, map, colors.minorLabel);
  drawLabels(context, towns, zoom, colors);
}
