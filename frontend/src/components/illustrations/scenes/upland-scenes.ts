import { LAMP_COLOR, LAVA_COLOR, mixColors, PAINT_COLOR } from '../palettes';
import { createHills, repeatPath, traceEllipse, tracePine, tracePines, traceProfile } from '../paths';
import {
  drawBirds,
  drawDistantRidge,
  drawRidge,
  fillLand,
  fillLight,
  fillShadow,
  type Layer,
  type SceneContext,
  transformLayers,
} from '../scene';
import { drawPeak } from './peak';

function drawWoodedHill(context: SceneContext, y: number, treeHeight: number, proximity: number): Layer {
  const hills = createHills(context.random, y, 10);
  return fillLand(context, traceProfile(hills) + tracePines(context.random, hills, treeHeight), proximity);
}

export function drawRidges(context: SceneContext): Layer[] {
  return [
    drawDistantRidge(context, 132, 24),
    drawRidge(context, 158, 22, 0.12),
    drawRidge(context, 190, 20, 0.4),
    drawRidge(context, 226, 18, 0.68),
    drawRidge(context, 266, 16, 0.95),
    drawBirds(context, 120, 92),
  ];
}

export function drawMountain(context: SceneContext): Layer[] {
  const { random } = context;
  return [
    drawDistantRidge(context, 156, 26),
    ...drawPeak(context, [random.getNumber(286, 330), random.getNumber(120, 140)], 230, 0.12),
    ...drawPeak(context, [random.getNumber(50, 84), random.getNumber(116, 140)], 230, 0.12),
    ...drawPeak(context, [random.getNumber(160, 205), random.getNumber(62, 86)], 240, 0.3),
    drawRidge(context, 212, 18, 0.58),
    drawRidge(context, 242, 14, 0.78),
    drawWoodedHill(context, 284, 28, 1),
  ];
}

export function drawVolcano(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const drift = random.getNumber(5, 11);
  const traceSmoke = (scale: number) =>
    repeatPath(7, (index) =>
      traceEllipse(
        -(index ** 1.4) * drift * 0.7 + random.getNumber(-4, 4),
        -8 - index * 11,
        (11 + index * 3.4) * scale,
        (9 + index * 2) * scale,
      ),
    );
  const cone = [
    { path: traceSmoke(1.15), fill: palette.middle, opacity: 0.4 },
    fillLight(context, traceSmoke(0.8), 0.4),
    { path: traceEllipse(0, -1, 27, 13), fill: LAVA_COLOR, opacity: 0.55 },
    { path: traceEllipse(0, 1, 21, 6), fill: LAMP_COLOR },
    fillLand(context, 'M-210 140Q-74 92-25-2L-13 3-3 1 9 5 25-2Q74 92 210 140Z', 0.58),
    fillShadow(
      context,
      'M-210 140Q-74 92-25-2L-13 3-24 42-19 50-48 96-38 102-60 140ZM22 24 52 84 44 88 74 130 30 92 34 82Z',
      0.32,
    ),
    {
      path: 'M-13 3-3 1 9 5 19 1 15 14 25 40 10 20 7 40 15 60 10 74 17 104 3 74 7 60-2 42-2 18-13 36-9 14Z',
      fill: LAVA_COLOR,
    },
    { path: 'M3 5 2 40 11 60 7 73', stroke: LAMP_COLOR, strokeWidth: 1.8 },
  ];
  return [
    drawDistantRidge(context, 184, 16),
    ...transformLayers(cone, `translate(${random.getNumber(175, 205)} ${random.getNumber(104, 120)})`),
    drawRidge(context, 238, 12, 0.8),
    drawRidge(context, 270, 12, 1),
  ];
}

export function drawForest(context: SceneContext): Layer[] {
  const { random } = context;
  const tallPines = [
    [70, 190],
    [22, 150],
    [116, 112],
    [338, 140],
    [384, 176],
  ] as const;
  const drawMist = (y: number) => fillLight(context, traceProfile(createHills(random, y, 5)), 0.13);
  return [
    drawDistantRidge(context, 122, 20),
    drawWoodedHill(context, 156, 22, 0.14),
    drawMist(166),
    drawWoodedHill(context, 196, 34, 0.42),
    drawMist(208),
    drawWoodedHill(context, 246, 52, 0.7),
    fillLand(
      context,
      traceProfile(createHills(random, 288, 5)) +
        tallPines.map(([x, height]) => tracePine(x, 296, height * random.getNumber(0.85, 1.1))).join(''),
      1,
    ),
    drawBirds(context, 150, 88),
  ];
}

export function drawField(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const crop = mixColors(random.getItem(['#F2CB57', '#B5D468', '#E9B65C']), palette.far, 0.25);
  const farmX = random.getNumber(140, 200);
  const meadow = createHills(random, 178, 6);
  const vanishingX = random.getNumber(170, 260);
  // Each furrow starts on the field's upper edge, the parabola that `getEdgeY` describes.
  const getEdgeY = (x: number) => 198 + ((x - 200) / 200) ** 2 * 12;
  const furrows = repeatPath(15, (index) => {
    const x = index * 28;
    const bottomX = vanishingX + (x - vanishingX) * 3.4;
    return `M${x} ${getEdgeY(x)}L${x + 9} ${getEdgeY(x + 9)}L${bottomX + 38} 300H${bottomX}Z`;
  });
  const farm = [
    fillLand(
      context,
      `${traceEllipse(-44, -20, 17, 16)}${traceEllipse(-60, -11, 12)}M-46-8h4V8h-4z${traceEllipse(62, -18, 6, 24)}${traceEllipse(77, -13, 5, 19)}`,
      0.8,
    ),
    { path: 'M-24 8V-20L-8-35 8-20H42V8Z', fill: mixColors(PAINT_COLOR, palette.middle, 0.25) },
    fillLand(context, 'M-9-37H31L46-18H8ZM-27-18-9-37-6-34-24-17Z', 0.92),
    fillLight(context, 'M-14 8V-11H-2V8ZM16-12h6v6h-6zM29-12h6v6h-6z', 0.9),
  ];
  return [
    { path: traceProfile(createHills(random, 140, 12)), fill: mixColors(palette.far, palette.horizon, 0.3) },
    fillLand(context, traceProfile(createHills(random, 158, 9)), 0.22),
    { path: traceProfile(meadow), fill: mixColors(crop, palette.middle, 0.6) },
    ...transformLayers(farm, `translate(${farmX} 191)`),
    { path: traceProfile(getEdgeY), fill: crop },
    { path: furrows, fill: palette.middle, opacity: 0.5 },
    fillLand(context, traceProfile(createHills(random, 288, 7)), 0.9),
    drawBirds(context, 96, 100),
  ];
}
