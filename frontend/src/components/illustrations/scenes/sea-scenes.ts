import { getLandColor, LAMP_COLOR, mixColors, PAINT_COLOR } from '../palettes';
import {
  repeatPath,
  roughenLine,
  traceArch,
  traceEllipse,
  tracePines,
  tracePolygon,
  traceRectangle,
  traceSkyline,
  type Vertex,
} from '../paths';
import {
  drawBirds,
  drawWater,
  fillLand,
  fillLight,
  fillShadow,
  type Layer,
  type SceneContext,
  transformLayers,
} from '../scene';

/** A rock with a shaded side and foam at its foot. */
function drawSeaStack(context: SceneContext, x: number, baseY: number, height: number, proximity: number): Layer[] {
  const half = 7 + height * 0.16;
  const summit: Vertex = [x + half * 0.2, baseY - height];
  const leftSide = roughenLine(
    context.random,
    [[x - half, baseY], [x - half * 0.45, baseY - height * 0.85], summit],
    0.1,
    1,
  );
  const rightSide = roughenLine(
    context.random,
    [summit, [x + half * 0.7, baseY - height * 0.5], [x + half, baseY]],
    0.1,
    1,
  );
  return [
    fillLight(context, traceEllipse(x, baseY, half + 8, 2.6), 0.6),
    fillLand(context, tracePolygon([...leftSide, ...rightSide]), proximity),
    fillShadow(context, tracePolygon([...leftSide, [x - half * 0.1, baseY]]), 0.3),
  ];
}

export function drawCoast(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const traceHeadland = (top: number, tipX: number, baseY: number) =>
    traceSkyline(
      roughenLine(
        random,
        [
          [-10, top],
          [tipX * 0.45, top + 10],
          [tipX * 0.8, baseY - 20],
          [tipX, baseY],
        ],
        0.1,
      ),
      baseY,
    );
  const bend = random.getNumber(-20, 20);
  const traceBeach = (inset: number) =>
    `M0 190H${128 - inset * 0.4}C${40 + bend - inset} 222 ${170 + bend - inset} 252 ${400 - inset} ${262 + inset}H400V300H0Z`;
  const sand = mixColors('#F6DBA6', palette.far, palette.isNight ? 0.65 : 0.25);
  return [
    ...drawWater(context, 152),
    fillLand(context, traceHeadland(random.getNumber(90, 110), 235, 158), 0.08),
    fillLight(context, traceBeach(-30), 0.22),
    fillLight(context, traceBeach(-12), 0.3),
    fillLight(context, traceBeach(0), 0.9),
    { path: traceBeach(6), fill: mixColors(sand, palette.middle, 0.22) },
    { path: traceBeach(16), fill: sand },
    fillLand(context, traceHeadland(random.getNumber(108, 128), 172, 194), 0.5),
    ...drawSeaStack(context, random.getNumber(196, 212), 198, random.getNumber(28, 44), 0.55),
    ...drawSeaStack(context, 240, 202, 14, 0.6),
    fillLand(
      context,
      traceSkyline(
        roughenLine(
          random,
          [
            [-10, 222],
            [60, 250],
            [120, 280],
            [210, 304],
          ],
          0.1,
        ),
      ),
      0.95,
    ),
    drawBirds(context, 150, 84),
  ];
}

/** A flat-topped cliff that extends from the left edge to `edgeX`. */
function drawCliffFace(context: SceneContext, edgeX: number, top: number, baseY: number, proximity: number): Layer[] {
  const { random, palette } = context;
  const height = baseY - top;
  const face = roughenLine(
    random,
    [
      [edgeX, top + 6],
      [edgeX - 3, top + height * 0.45],
      [edgeX + 18, baseY],
    ],
    0.09,
  );
  const gullies = repeatPath(4, (index) => {
    const x = edgeX - 22 - index * 36 + random.getNumber(-8, 8);
    return tracePolygon(
      roughenLine(
        random,
        [
          [x, top + 8],
          [x + 12, baseY],
          [x - random.getNumber(4, 16), baseY],
          [x, top + 8],
        ],
        0.04,
      ),
    );
  });
  const turf = roughenLine(
    random,
    [
      [edgeX + 2, top + 9],
      [edgeX * 0.6, top + 12],
      [-5, top + 8],
    ],
    0.06,
  );
  return [
    fillLight(context, traceEllipse(edgeX / 2, baseY, edgeX / 2 + 36, 5), 0.6),
    {
      path: tracePolygon([[-5, top], ...face, [-5, baseY]]),
      fill: mixColors(getLandColor(palette, proximity), palette.light, 0.22),
    },
    fillShadow(context, gullies, 0.1 + proximity * 0.2),
    fillLand(
      context,
      tracePolygon([[-5, top - 14], [edgeX * 0.55, top - 8], [edgeX - 6, top + 1], ...turf]),
      proximity + 0.18,
    ),
  ];
}

export function drawCliff(context: SceneContext): Layer[] {
  const { random } = context;
  return [
    ...drawWater(context, 166),
    ...drawCliffFace(context, random.getNumber(232, 250), 134, 184, 0.12),
    ...drawCliffFace(context, random.getNumber(186, 204), 114, 218, 0.45),
    ...drawCliffFace(context, random.getNumber(118, 140), random.getNumber(88, 104), 274, 0.8),
    ...drawSeaStack(context, random.getNumber(255, 300), 240, random.getNumber(40, 66), 0.7),
    drawBirds(context, 196, 76),
  ];
}

export function drawIsland(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const summit: Vertex = [random.getNumber(160, 190), random.getNumber(100, 122)];
  const leftSlope = roughenLine(random, [[88, 210], [128, 174], summit], 0.1);
  const rightSlope = roughenLine(random, [summit, [220, 162], [246, random.getNumber(146, 166)], [304, 210]], 0.1);
  const getShoreY = (x: number) => 193 + ((x - 196) / 100) ** 2 * 17;
  return [
    ...drawWater(context, 162),
    fillLand(context, 'M318 163q14-13 26-9t34 9ZM8 163q22-17 40-10t26 10Z', 0.1),
    fillLight(context, traceEllipse(196, 216, 152, 27), 0.16),
    fillLight(context, traceEllipse(196, 214, 130, 18), 0.28),
    { path: traceEllipse(196, 212, 116, 10), fill: mixColors(palette.light, palette.far, 0.25) },
    fillLand(context, tracePolygon([...leftSlope, ...rightSlope]), 0.5),
    fillShadow(context, tracePolygon([...leftSlope, ...roughenLine(random, [summit, [190, 210]], 0.14)]), 0.3),
    fillLand(context, `${tracePines(random, getShoreY, 22, 112, 276)}M96 211Q196 172 296 211Q196 220 96 211Z`, 0.85),
    ...transformLayers(
      [fillLight(context, 'M0-4V-32L15-4ZM-2-4V-25L-12-4Z'), fillLand(context, 'M-14-2H17L11 4H-10Z', 1)],
      `translate(${random.getNumber(110, 300)} 262)`,
    ),
    drawBirds(context, 84, 104),
  ];
}

export function drawLighthouse(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const paint = mixColors(random.getItem([PAINT_COLOR, PAINT_COLOR, palette.near]), palette.middle, 0.15);
  const tower = [
    { path: 'M0-104 260-138V-74ZM0-104-260-130V-82Z', fill: LAMP_COLOR, opacity: 0.24 },
    { path: traceEllipse(0, -104, 19), fill: LAMP_COLOR, opacity: 0.3 },
    { path: traceRectangle(-54, -17, 42, 27), fill: mixColors(palette.light, palette.far, 0.3) },
    { path: 'M-58-16-50-29H-10V-16Z', fill: paint },
    fillLight(context, 'M-18 10-10-92H10L18 10Z'),
    { path: 'M-16.2-13-14.7-32H14.7L16.2-13ZM-13.1-52-11.6-71H11.6L13.1-52Z', fill: paint },
    fillShadow(context, 'M-18 10-10-92H-3L-6 10Z', 0.2),
    { path: traceRectangle(-8, -112, 16, 17), fill: LAMP_COLOR },
    fillLand(
      context,
      `M-15-96H15L11-89H-11ZM-12-111 0-124 12-111Z${traceArch(2, -46, 2.2, -38)}${traceArch(2, -84, 2, -77)}M-46-11h6v7h-6zM-32-11h6v7h-6z`,
      0.95,
    ),
    { path: 'M-14-96v-6H14v6M-8-111v15M8-111v15M0-124v-5', stroke: palette.near, strokeWidth: 1.2 },
  ];
  const x = random.getNumber(160, 190);
  const face = roughenLine(
    random,
    [
      [x + 34, 188],
      [x + 52, 222],
      [x + 96, 254],
    ],
    0.16,
  );
  return [
    ...drawWater(context, 172),
    ...transformLayers(tower, `translate(${x} 186)`),
    fillLight(context, traceEllipse(x, 254, 116, 5), 0.6),
    fillLand(
      context,
      traceSkyline(
        [
          ...roughenLine(
            random,
            [
              [-5, 206],
              [x - 66, 187],
              [x + 34, 188],
            ],
            0.04,
          ),
          ...face,
        ],
        254,
      ),
      0.68,
    ),
    fillLight(context, tracePolygon([...face, [x + 44, 254], [x + 18, 214]]), 0.14),
    ...drawSeaStack(context, x + 132, 246, 20, 0.75),
    fillLand(
      context,
      traceSkyline(
        roughenLine(
          random,
          [
            [-5, 226],
            [90, 236],
            [170, 268],
            [250, 304],
          ],
          0.14,
        ),
      ),
      1,
    ),
  ];
}
