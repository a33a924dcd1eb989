import { getLandColor, mixColors } from '../palettes';
import { repeatPath, roughenLine, traceEllipse, tracePines, tracePolygon, traceSkyline, type Vertex } from '../paths';
import {
  drawBirds,
  drawDistantRidge,
  fillLand,
  fillLight,
  fillShadow,
  type Layer,
  type SceneContext,
  transformLayers,
  WATER_FILL,
} from '../scene';

/** A stepped wall with strata. `side` is -1 for the wall left of the gorge and 1 for the wall right of it. */
function drawCanyonWall(context: SceneContext, side: number, rim: Vertex, baseY: number, proximity: number): Layer[] {
  const { random } = context;
  const [rimX, top] = rim;
  const outerX = 200 + side * 210;
  const stepHeight = (baseY - top) / 3;
  const stepWidth = -side * stepHeight * 0.42;
  const steps = [0, 1, 2].map((index) => {
    const [x, y] = [rimX + index * stepWidth, top + index * stepHeight];
    const cliffFoot: Vertex = [x + stepWidth * 0.15, y + stepHeight * random.getNumber(0.55, 0.75)];
    const slopeFoot: Vertex = [x + stepWidth, y + stepHeight];
    return { cliffTop: [x, y] as Vertex, cliffFoot, slopeFoot };
  });
  const face = roughenLine(
    random,
    steps.flatMap(({ cliffTop, cliffFoot, slopeFoot }) => [cliffTop, cliffFoot, slopeFoot]),
    0.08,
    1,
  );
  const strata = steps.map(({ cliffFoot, slopeFoot }) =>
    tracePolygon([cliffFoot, slopeFoot, [outerX, slopeFoot[1] - 9], [outerX, cliffFoot[1] - 4]]),
  );
  return [
    fillLand(
      context,
      tracePolygon([...roughenLine(random, [[outerX, top - 6], rim], 0.025), ...face, [outerX, baseY + 30]]),
      proximity,
    ),
    fillLight(context, strata.join(''), 0.13),
  ];
}

export function drawCanyon(context: SceneContext): Layer[] {
  const { random } = context;
  const drawWalls = (gap: number, top: number, baseY: number, proximity: number) =>
    [-1, 1].flatMap((side) =>
      drawCanyonWall(
        context,
        side,
        [200 + side * (gap + random.getNumber(-9, 9)), top + random.getNumber(-9, 9)],
        baseY,
        proximity + side * -0.06,
      ),
    );
  return [
    drawDistantRidge(context, 146, 3),
    fillLand(context, 'M150 150l14-8 3-16h26l3 14 18 10 14-2 3-10h18l12 14V200H150Z', 0.02),
    fillLand(context, 'M0 186H400V300H0Z', 0.34),
    fillLand(context, 'M0 240H400V300H0Z', 0.5),
    {
      path: 'M198 186C170 200 222 208 196 226S150 262 164 300H250C200 268 214 252 226 230S184 202 204 186Z',
      fill: WATER_FILL,
    },
    ...drawWalls(48, 138, 196, 0.22),
    ...drawWalls(86, 124, 240, 0.5),
    ...drawWalls(136, 112, 304, 0.82),
    drawBirds(context, 150, 92),
  ];
}

/** A dune with a sharp, curved crest and a shaded slip face. */
function drawDune(context: SceneContext, [x, y]: Vertex, height: number, proximity: number): Layer[] {
  const leeSlope = `M${x} ${y}C${x - 40} ${y + 4} ${x - 110} ${y + height * 0.8} ${x - 330} ${y + height}V300`;
  const windwardSlope = `H${x + 360}V${y + height}C${x + 130} ${y + height * 0.8} ${x + 60} ${y + 6} ${x} ${y}Z`;
  const crest = `H${x - 70}C${x + 90} ${y + height * 0.9} ${x - 50} ${y + height * 0.45} ${x} ${y}Z`;
  const sand = mixColors(getLandColor(context.palette, proximity), context.palette.horizon, 0.22);
  return [{ path: leeSlope + windwardSlope, fill: sand }, fillLand(context, leeSlope + crest, proximity + 0.24)];
}

export function drawDesert(context: SceneContext): Layer[] {
  const { random } = context;
  return [
    drawDistantRidge(context, 160, 8),
    ...drawDune(context, [random.getNumber(290, 330), 146], 50, 0),
    ...drawDune(context, [random.getNumber(120, 170), random.getNumber(122, 140)], 84, 0.14),
    ...drawDune(context, [random.getNumber(270, 320), 190], 70, 0.32),
    ...drawDune(context, [random.getNumber(70, 130), 232], 64, 0.56),
  ];
}

function drawExcavator(context: SceneContext): Layer[] {
  const paint = '#FFC53D';
  return [
    { path: 'M4-17 26-44 47-26', stroke: paint, strokeWidth: 5 },
    { path: 'M-22-9V-20H-9V-31H4L9-20V-9Z', fill: paint },
    fillLand(context, 'M-18-9H10a4.5 4.5 0 0 1 0 9H-18a4.5 4.5 0 0 1 0-9ZM-6-28H2L5-20H-6ZM43-28l9 1q4 13-12 14Z', 1),
  ];
}

export function drawQuarry(context: SceneContext): Layer[] {
  const { random, palette } = context;
  const centerX = random.getNumber(185, 215);
  const stone = mixColors(palette.far, palette.light, 0.4);
  const drawBench = (index: number): Layer[] => {
    const [y, half] = [122 + index * 25, 128 - index * 18];
    const edge: Vertex[] = [
      [-10, y + 46],
      [centerX - half, y + 9],
      [centerX - half * 0.45, y],
      [centerX + half * 0.55, y],
      [centerX + half, y + 11],
      [410, y + 50],
    ];
    const joints = repeatPath(
      7,
      (joint) =>
        `M${centerX + (joint - 3 + random.getNumber(-0.4, 0.4)) * half * 0.27} ${y + 13}v${random.getNumber(5, 11)}`,
    );
    return [
      { path: traceSkyline(edge), fill: mixColors(stone, palette.light, 0.45 - index * 0.1) },
      {
        path: traceSkyline(edge.map(([x, edgeY]) => [x, edgeY + 6])),
        fill: mixColors(stone, palette.middle, 0.3 + index * 0.16),
      },
      { path: joints, stroke: palette.near, strokeWidth: 1.2, opacity: 0.25 },
    ];
  };
  const getRimY = (x: number) => 117 + ((x - centerX) / 200) ** 2 * 34;
  return [
    drawDistantRidge(context, 128, 18),
    fillLand(context, `${tracePines(random, getRimY, 20)}M0 150Q${centerX} 84 400 150V200H0Z`, 0.66),
    ...[0, 1, 2, 3].flatMap(drawBench),
    fillShadow(context, `M0 166 ${centerX - 128} 131 ${centerX - 58} 122 ${centerX - 33} 226 0 280Z`, 0.16),
    { path: `M0 276 ${centerX - 70} 226H${centerX + 70}L400 278V300H0Z`, fill: mixColors(stone, palette.middle, 0.2) },
    { path: traceEllipse(centerX + 42, 248, 62, 13), fill: WATER_FILL },
    ...transformLayers(drawExcavator(context), `translate(${centerX - 62} 250)`),
    fillLand(
      context,
      tracePolygon(
        roughenLine(
          random,
          [
            [-10, 310],
            [-10, 236],
            [70, 266],
            [190, 290],
            [320, 272],
            [410, 240],
            [410, 310],
          ],
          0.1,
        ),
      ),
      0.95,
    ),
  ];
}
