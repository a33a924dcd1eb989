// SVG path data on a canvas of 400 by 300 units. A square crop shows x from 50 to 350.
import type { Random } from './random';

export const CANVAS_WIDTH = 400;
export const CANVAS_HEIGHT = 300;

export type Vertex = [x: number, y: number];

function formatVertices(vertices: Vertex[]): string {
  return vertices.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

export function tracePolygon(vertices: Vertex[]): string {
  return `M${formatVertices(vertices)}Z`;
}

export function traceRectangle(x: number, y: number, width: number, height: number): string {
  return `M${formatVertices([[x, y]])}h${width.toFixed(1)}v${height.toFixed(1)}h${(-width).toFixed(1)}Z`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `A${formatVertices([[radiusX, radiusY]])} 0 0 1 `;
  const left = formatVertices([[x - radiusX, y]]);
  return `M${left}${arc}${formatVertices([[x + radiusX, y]])}${arc}${left}Z`;
}

/** A rectangle with a semicircular top, centred on `x`. */
export function traceArch(x: number, top: number, radius: number, bottom: number): string {
  return `M${x - radius} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}Z`;
}

export function repeatPath(count: number, trace: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => trace(index)).join('');
}

/** Splits each edge `depth` times and displaces the new vertices by up to `roughness` times the edge's length. */
export function roughenLine(random: Random, vertices: Vertex[], roughness: number, depth = 2): Vertex[] {
  if (depth === 0) return vertices;
  const refined = vertices.flatMap(([x, y], index): Vertex[] => {
    const next = vertices[index + 1];
    if (!next) return [[x, y]];
    const [deltaX, deltaY] = [next[0] - x, next[1] - y];
    const along = random.getNumber(0.38, 0.62);
    const across = random.getNumber(-roughness, roughness);
    return [
      [x, y],
      [x + deltaX * along - deltaY * across, y + deltaY * along + deltaX * across],
    ];
  });
  return roughenLine(random, refined, roughness, depth - 1);
}

/** Closes a left-to-right skyline along `bottom`. */
export function traceSkyline(vertices: Vertex[], bottom = CANVAS_HEIGHT): string {
  return `M${formatVertices(vertices)}V${bottom}H${(vertices[0]?.[0] ?? 0).toFixed(1)}Z`;
}

/** Returns the vertices of a jagged skyline across the canvas, within about `amplitude` of `y`. */
export function createRidge(random: Random, y: number, amplitude: number): Vertex[] {
  const summits = Array.from({ length: 8 }, (_, index): Vertex => {
    const direction = index % 2 === 0 ? 1 : -1;
    return [index * 68 - 38 + random.getNumber(-20, 20), y + direction * random.getNumber(0, amplitude)];
  });
  return roughenLine(random, summits, 0.13);
}

export type Profile = (x: number) => number;

/** Returns the height function of rolling hills around `y`. */
export function createHills(random: Random, y: number, amplitude: number): Profile {
  const phase = random.getNumber(0, 2 * Math.PI);
  const wavelength = random.getNumber(55, 85);
  return (x) =>
    y + amplitude * (Math.sin(x / wavelength + phase) + 0.25 * Math.sin((2.3 * x) / wavelength + 2 * phase));
}

export function traceProfile(getY: Profile): string {
  return traceSkyline(Array.from({ length: 41 }, (_, index) => [index * 10, getY(index * 10)]));
}

const PINE_HALF: Vertex[] = [
  [0, -1],
  [0.12, -0.7],
  [0.06, -0.71],
  [0.19, -0.42],
  [0.11, -0.43],
  [0.27, -0.1],
  [0.03, -0.12],
  [0.03, 0.15],
];
const PINE_OUTLINE = [...PINE_HALF, ...PINE_HALF.map(([x, y]): Vertex => [-x, y]).reverse()];

export function tracePine(x: number, baseY: number, height: number): string {
  return tracePolygon(PINE_OUTLINE.map(([offsetX, offsetY]) => [x + offsetX * height, baseY + offsetY * height]));
}

/** A row of pines that stand on `getY`, from `left` to `right`. */
export function tracePines(random: Random, getY: Profile, height: number, left = 0, right = CANVAS_WIDTH): string {
  const spacing = height * 0.42;
  return repeatPath(Math.ceil((right - left) / spacing) + 1, (index) => {
    const x = left + (index + random.getNumber(-0.3, 0.3)) * spacing;
    return tracePine(x, getY(x) + height * 0.14, height * random.getNumber(0.7, 1.2));
  });
}
