import { getLandColor, LAMP_COLOR, mixColors, PAINT_COLOR } from '../palettes';
import {
  createHills,
  repeatPath,
  roughenLine,
  traceArch,
  tracePines,
  tracePolygon,
  traceProfile,
  traceRectangle,
  traceSkyline,
} from '../paths';
import {
  drawBirds,
  drawDistantRidge,
  drawRidge,
  drawWater,
  fillLand,
  fillShadow,
  type Layer,
  type SceneContext,
  transformLayers,
} from '../scene';

interface Tower {
  x: number;
  halfWidth: number;
  height: number;
  hasSpire: boolean;
}

const MERLON_WIDTH = 4;
const STONE_COLOR = '#FBE7C6';

function traceBattlements(left: number, width: number, top: number): string {
  const count = Math.round((width + MERLON_WIDTH) / (2 * MERLON_WIDTH));
  const spacing = (width - MERLON_WIDTH) / (count - 1);
  return repeatPath(count, (index) => traceRectangle(left + index * spacing, top - 5, MERLON_WIDTH, 6));
}

function traceTower({ x, halfWidth, height, hasSpire }: Tower): string {
  const shaft = traceRectangle(x - halfWidth, -height, 2 * halfWidth, height + 14);
  if (hasSpire) return shaft;
  const [left, width] = [x - halfWidth - 2, 2 * halfWidth + 4];
  return shaft + traceRectangle(left, -height, width, 7) + traceBattlements(left, width, -height);
}

function drawTowers(context: SceneContext, towers: Tower[], stone: string): Layer[] {
  const traceEach = (trace: (tower: Tower) => string) => towers.map(trace).join('');
  const traceSpire = ({ x, halfWidth, height, hasSpire }: Tower) =>
    hasSpire
      ? tracePolygon([
          [x - halfWidth - 3, -height],
          [x, -height - halfWidth * 2.5],
          [x + halfWidth + 3, -height],
        ])
      : '';
  return [
    { path: traceEach(traceTower), fill: stone },
    fillShadow(
      context,
      traceEach(({ x, halfWidth, height }) => traceRectangle(x - halfWidth, -height, halfWidth * 0.7, height + 14)),
      0.22,
    ),
    fillLand(
      context,
      traceEach(traceSpire) + traceEach(({ x, height }) => traceArch(x + 1, 12 - height, 2.4, 22 - height)),
      0.9,
    ),
  ];
}

export function drawCastle(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const stone = mixColors(STONE_COLOR, palette.middle, 0.16);
  const hasSpire = random.getItem([true, true, false]);
  const keep = { x: random.getNumber(-16, -4), halfWidth: 15, height: random.getNumber(72, 84), hasSpire };
  const turret = { x: 26, halfWidth: 9, height: random.getNumber(54, 64), hasSpire: true };
  const cornerTowers = [-56, 56].map((x) => ({
    x,
    halfWidth: 11,
    height: random.getNumber(40, 54),
    hasSpire: hasSpire && x < 0,
  }));
  const flagY = -keep.height - (hasSpire ? 36 : 0);
  const castle = [
    { path: `M${keep.x} ${flagY}v-17`, stroke: palette.near, strokeWidth: 1.3 },
    { path: `M${keep.x} ${flagY - 17}l16 4-16 5Z`, fill: PAINT_COLOR },
    { path: 'M-42-42H30V0H-42Z', fill: mixColors(stone, palette.middle, 0.45) },
    fillLand(context, 'M-45-42-36-55H30V-42Z', 0.8),
    ...drawTowers(context, [keep, turret], stone),
    {
      path: traceRectangle(-52, -24, 104, 38) + traceBattlements(-52, 104, -24),
      fill: mixColors(stone, palette.middle, 0.3),
    },
    ...drawTowers(context, cornerTowers, stone),
    { path: traceArch(0, -16, 7, 8), fill: palette.isNight ? LAMP_COLOR : palette.near },
  ];
  const crag = roughenLine(
    random,
    [
      [-10, 262],
      [78, 226],
      [110, 193],
      [270, 193],
      [306, 228],
      [410, 256],
    ],
    0.05,
  );
  const woods = createHills(random, 276, 9);
  return [
    drawDistantRidge(context, 158, 24),
    drawRidge(context, 192, 18, 0.2),
    ...transformLayers(castle, 'translate(190 186) scale(1.12)'),
    fillLand(context, traceSkyline(crag), 0.66),
    { path: 'M190 198q-22 12 8 20t-8 26', stroke: getLandColor(palette, 0.3), strokeWidth: 4 },
    fillLand(
      context,
      tracePines(random, (x) => 250 - x * 0.2, 26, 20, 132) + tracePines(random, (x) => 172 + x * 0.2, 26, 256, 390),
      0.82,
    ),
    fillLand(context, traceProfile(woods) + tracePines(random, woods, 32), 1),
  ];
}

export function drawBridge(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const span = random.getItem([46, 54, 64]);
  const deckY = random.getNumber(128, 142);
  const [radius, waterY] = [span / 2 - 6, 244];
  const archXs = [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((index) => 200 + index * span);
  // The arches wind opposite to the wall, so the nonzero fill rule leaves them open.
  const viaduct = `M-90 ${deckY}V${waterY}H490V${deckY}Z${archXs.map((x) => traceArch(x, deckY + 13, radius, waterY)).join('')}`;
  const stone = mixColors(STONE_COLOR, palette.middle, 0.22);
  const train = [
    {
      path: `${repeatPath(3, (index) => traceRectangle(index * 36, -14, 34, 12))}M108-14h22q9 1 12 12H108Z`,
      fill: PAINT_COLOR,
    },
    { path: repeatPath(15, (index) => traceRectangle(3 + index * 9, -11.5, 5, 4)), fill: palette.light },
  ];
  const getBankY = (x: number) => Math.min(310, deckY + 2 + Math.max(0, 205 - Math.abs(x - 200)) ** 1.3 * 0.2);
  const bankPines = tracePines(random, getBankY, 30, 0, 90) + tracePines(random, getBankY, 30, 316);
  return [
    drawDistantRidge(context, 104, 18),
    drawRidge(context, 124, 14, 0.24),
    drawRidge(context, 168, 14, 0.48),
    drawRidge(context, 204, 12, 0.66),
    ...drawWater(context, 228),
    { path: viaduct, fill: stone, opacity: 0.22, transform: `translate(0 ${waterY * 1.5}) scale(1 -0.5)` },
    { path: viaduct, fill: stone },
    fillShadow(
      context,
      archXs.map((x) => traceRectangle(x + radius, deckY + 13 + radius, 4, waterY - deckY - 13 - radius)).join('') +
        traceRectangle(0, deckY + 4, 400, 2.5),
    ),
    ...transformLayers(train, `translate(${random.getNumber(90, 170)} ${deckY + 1.5})`),
    fillLand(context, traceProfile(getBankY) + bankPines, 0.84),
    fillLand(
      context,
      traceProfile((x) => 304 - ((x - 205) / 200) ** 2 * 70),
      1,
    ),
    drawBirds(context, 110, 66),
  ];
}
