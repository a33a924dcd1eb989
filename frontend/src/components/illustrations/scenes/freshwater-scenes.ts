import { mixColors } from '../palettes';
import {
  createHills,
  createRidge,
  repeatPath,
  roughenLine,
  traceEllipse,
  tracePine,
  tracePines,
  tracePolygon,
  traceProfile,
  traceSkyline,
  type Vertex,
} from '../paths';
import {
  drawDistantRidge,
  drawRidge,
  drawWater,
  fillLand,
  fillLight,
  fillShadow,
  type Layer,
  type SceneContext,
  WATER_FILL,
} from '../scene';
import { drawPeak } from './peak';

export function drawLake(context: SceneContext): Layer[] {
  const { random } = context;
  const shoreY = 180;
  const shore = createRidge(random, 156, 18);
  const peaks = drawPeak(context, [random.getNumber(140, 190), random.getNumber(78, 98)], shoreY, 0.15);
  const leftBank = (x: number) => 176 + (x / 150) ** 2 * 20;
  const rightBank = (x: number) => 190 + ((400 - x) / 130) ** 2 * 20;
  const foreground = (x: number) => 296 - ((x - 220) / 200) ** 2 * 34;
  const reflection = `translate(0 ${shoreY * 1.75}) scale(1 -0.75)`;
  return [
    drawDistantRidge(context, 132, 22),
    ...peaks,
    fillLand(context, traceSkyline(shore), 0.38),
    ...drawWater(context, shoreY),
    ...peaks.map((layer) => ({ ...layer, transform: reflection, opacity: (layer.opacity ?? 1) * 0.3 })),
    { ...fillLand(context, traceSkyline(shore, shoreY), 0.45), transform: reflection, opacity: 0.4 },
    fillLand(context, `M0 176Q80 176 156 198L0 204Z${tracePines(random, leftBank, 20, 0, 126)}`, 0.62),
    fillLand(context, `M264 212Q330 190 400 190V220Z${tracePines(random, rightBank, 27, 296)}`, 0.76),
    fillLand(
      context,
      traceProfile(foreground) + tracePine(62, 282, 104) + tracePine(96, 290, 66) + tracePine(22, 274, 80),
      1,
    ),
  ];
}

export function drawRiver(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const sway = random.getNumber(44, 70);
  const sourceY = 158;
  // Bends grow longer and the channel wider towards the viewer.
  const traceChannel = (widthScale: number) => {
    const getBank = (side: number) =>
      Array.from({ length: 41 }, (_, index): Vertex => {
        const progress = index / 40;
        const centerX = 205 + Math.sin(progress * 10.5) * sway * (0.25 + progress * 0.8);
        return [centerX + side * widthScale * (4 + 66 * progress ** 2), sourceY + 146 * progress ** 1.8];
      });
    return tracePolygon([...getBank(-1), ...getBank(1).reverse()]);
  };
  const leftHill = (x: number) => 176 + (x / 140) ** 2 * 34;
  const rightHill = (x: number) => 204 + ((400 - x) / 110) ** 2 * 50;
  return [
    drawDistantRidge(context, 112, 24),
    drawRidge(context, 134, 18, 0.12),
    fillLand(context, 'M0 128Q110 128 214 162Q300 132 400 136V300H0Z', 0.3),
    fillLand(context, `M0 ${sourceY}H400V300H0Z`, 0.42),
    fillLand(context, traceProfile(createHills(random, 186, 6)), 0.52),
    fillLand(context, traceProfile(createHills(random, 236, 9)), 0.64),
    { path: traceChannel(1.22), fill: mixColors(palette.far, palette.middle, 0.3) },
    { path: traceChannel(1), fill: WATER_FILL },
    fillLight(context, traceChannel(0.3), 0.2),
    fillLand(context, tracePines(random, leftHill, 27, 0, 112), 0.78),
    fillLand(context, tracePines(random, rightHill, 42, 318), 0.88),
    fillLand(context, `M0 262Q50 268 96 300H0Z${tracePine(58, 290, 78)}${tracePine(20, 280, 96)}`, 1),
  ];
}

export function drawWaterfall(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const half = random.getNumber(18, 34);
  const top = random.getNumber(104, 120);
  const [left, right, poolY] = [190 - half, 190 + half, 232];
  const streaks = repeatPath(9, (index) => {
    const x = left + 3 + (index * (2 * half - 6)) / 8;
    return `M${x} ${top + random.getNumber(4, 60)}v${random.getNumber(26, 58)}`;
  });
  const spray = repeatPath(7, (index) =>
    traceEllipse(
      left - 14 + (index * (2 * half + 28)) / 6,
      poolY - 2,
      random.getNumber(9, 14),
      random.getNumber(7, 13),
    ),
  );
  const drawWall = (edgeX: number, side: number): Layer[] => {
    const outerX = edgeX + side * 220;
    const face = roughenLine(
      random,
      [
        [edgeX, top - 4],
        [edgeX + side * 12, 180],
        [edgeX + side * 30, poolY + 4],
      ],
      0.09,
    );
    const ledge = roughenLine(
      random,
      [
        [outerX, 150],
        [edgeX + side * 84, 176],
        [edgeX + side * 62, poolY + 14],
      ],
      0.12,
    );
    const getTopY = (x: number) => top - 4 - Math.abs(x - edgeX) * 0.06;
    return [
      fillLand(
        context,
        tracePines(random, getTopY, 22, Math.min(edgeX + side * 16, outerX), Math.max(edgeX + side * 16, outerX)),
        0.68,
      ),
      fillLand(context, tracePolygon([[outerX, getTopY(outerX)], ...face, [outerX, poolY + 4]]), 0.52),
      fillLight(context, tracePolygon([...face, [edgeX + side * 46, poolY + 4], [edgeX + side * 26, top + 12]]), 0.12),
      fillLand(context, tracePolygon([...ledge, [outerX, poolY + 22]]), 0.8),
    ];
  };
  return [
    drawDistantRidge(context, top - 12, 20),
    fillLand(context, `M0 ${top + 3}H400V300H0Z`, 0.75),
    ...drawWater({ ...context, sunX: 190 }, poolY),
    {
      path: `M${left - 2} ${top}Q190 ${top - 4} ${right + 2} ${top}L${right + 7} ${poolY}H${left - 7}Z`,
      fill: mixColors(palette.light, palette.waterFar, 0.35),
    },
    { path: streaks, stroke: palette.waterNear, strokeWidth: 2, opacity: 0.3 },
    ...drawWall(left, -1),
    ...drawWall(right, 1),
    fillLight(context, traceEllipse(190, poolY - 6, half + 40, 24), 0.2),
    fillLight(context, spray, 0.95),
    fillShadow(context, 'M0 262Q70 258 132 300H0ZM400 266Q330 268 286 300H400Z', 1),
  ];
}
