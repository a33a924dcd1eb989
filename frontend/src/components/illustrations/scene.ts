import { getLandColor, mixColors, type Palette } from './palettes';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createRidge,
  repeatPath,
  traceEllipse,
  traceRectangle,
  traceSkyline,
} from './paths';
import type { Random } from './random';

export const WATER_FILL = 'water';

/** One SVG path. A layer without `fill` is a line. */
export interface Layer {
  path: string;
  /** A colour, or `WATER_FILL` for the palette's water gradient. */
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

export interface SceneContext {
  random: Random;
  palette: Palette;
  sunX: number;
}

export type DrawScene = (context: SceneContext) => Layer[];

export function fillLand({ palette }: SceneContext, path: string, proximity: number): Layer {
  return { path, fill: getLandColor(palette, proximity) };
}

export function fillLight({ palette }: SceneContext, path: string, opacity = 1): Layer {
  return { path, fill: palette.light, opacity };
}

export function fillShadow({ palette }: SceneContext, path: string, opacity = 0.25): Layer {
  return { path, fill: palette.near, opacity };
}

export function transformLayers(layers: Layer[], transform: string): Layer[] {
  return layers.map((layer) => ({ ...layer, transform }));
}

export function drawRidge(context: SceneContext, y: number, amplitude: number, proximity: number): Layer {
  return fillLand(context, traceSkyline(createRidge(context.random, y, amplitude)), proximity);
}

/** A range behind the horizon tinted by the sky. */
export function drawDistantRidge({ random, palette }: SceneContext, y: number, amplitude: number): Layer {
  return { path: traceSkyline(createRidge(random, y, amplitude)), fill: mixColors(palette.far, palette.zenith, 0.14) };
}

/** Open water below `top`, with the sun's reflection and ripples. */
export function drawWater({ random, palette, sunX }: SceneContext, top: number): Layer[] {
  const reflection = repeatPath(7, (index) => {
    const halfWidth = random.getNumber(10, 26) - index * 1.2;
    return `M${sunX - halfWidth + random.getNumber(-7, 7)} ${top + 5 + index * 6.5}h${2 * halfWidth}`;
  });
  const ripples = repeatPath(14, () => {
    const y = random.getNumber(top + 10, CANVAS_HEIGHT);
    return `M${random.getNumber(0, CANVAS_WIDTH)} ${y}h${8 + (y - top) * random.getNumber(0.1, 0.3)}`;
  });
  return [
    { path: traceRectangle(0, top, CANVAS_WIDTH, CANVAS_HEIGHT - top), fill: WATER_FILL },
    { path: reflection, stroke: palette.light, strokeWidth: 2, opacity: 0.65 },
    { path: ripples, stroke: palette.light, strokeWidth: 1.4, opacity: 0.28 },
  ];
}

export function drawBirds({ random, palette }: SceneContext, x: number, y: number): Layer {
  const path = repeatPath(3, (index) => `M${x + index * 17} ${y + random.getNumber(-11, 11)}q4-3.5 7 1q3-4.5 7-1`);
  return { path, stroke: palette.near, strokeWidth: 1.3, opacity: 0.6 };
}

function traceCloud(x: number, y: number, scale: number): string {
  const traceArc = (radius: number, deltaX: number, deltaY: number) =>
    `a${radius * scale} ${radius * scale} 0 0 1 ${deltaX * scale} ${deltaY * scale}`;
  return `M${x} ${y}${traceArc(13, 17, -9)}${traceArc(16, 29, -4)}${traceArc(12, 17, 6)}${traceArc(10, 13, 7)}Z`;
}

/** The sun with clouds, or the moon with stars. */
export function drawSky(context: SceneContext, sunY: number): Layer[] {
  const { random, palette, sunX } = context;
  const radius = palette.isNight ? 15 : random.getNumber(19, 25);
  const details = palette.isNight
    ? repeatPath(30, () =>
        traceEllipse(random.getNumber(0, CANVAS_WIDTH), random.getNumber(0, 130), random.getNumber(0.5, 1.2)),
      )
    : repeatPath(3, (index) =>
        traceCloud(index * 150 + random.getNumber(-30, 30), random.getNumber(42, 96), random.getNumber(0.6, 1.1)),
      );
  return [
    fillLight(context, details, palette.isNight ? 0.8 : 0.24),
    fillLight(context, traceEllipse(sunX, sunY, radius * 2.3), 0.08),
    fillLight(context, traceEllipse(sunX, sunY, radius * 1.55), 0.13),
    fillLight(context, traceEllipse(sunX, sunY, radius), 0.95),
  ];
}
