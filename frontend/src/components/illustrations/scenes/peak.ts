import { roughenLine, tracePolygon, type Vertex } from '../paths';
import { fillLand, fillLight, fillShadow, type Layer, type SceneContext } from '../scene';

/** A snow-capped peak whose left face is in shadow. */
export function drawPeak(context: SceneContext, summit: Vertex, baseY: number, proximity: number): Layer[] {
  const { random } = context;
  const [x, y] = summit;
  const height = baseY - y;
  const getVertex = (offsetX: number, offsetY: number): Vertex => [x + offsetX * height, y + offsetY * height];
  const leftSnowLimit = getVertex(-random.getNumber(0.26, 0.38), 0.36);
  const rightSnowLimit = getVertex(random.getNumber(0.28, 0.4), 0.34);
  const upperLeft = roughenLine(random, [leftSnowLimit, summit], 0.12);
  const upperRight = roughenLine(random, [summit, rightSnowLimit], 0.12);
  const lowerLeft = roughenLine(random, [getVertex(-1.2, 1), getVertex(-0.56, 0.46), leftSnowLimit], 0.1);
  const lowerRight = roughenLine(random, [rightSnowLimit, getVertex(0.52, 0.42), getVertex(1.25, 1)], 0.1);
  const snowLine = [0.22, 0.15, 0.07, -0.02, -0.12, -0.2].map((offsetX, index) =>
    getVertex(offsetX, index % 2 === 0 ? random.getNumber(0.27, 0.33) : random.getNumber(0.38, 0.5)),
  );
  const spur = roughenLine(random, [summit, getVertex(-0.07, 0.3), getVertex(0.08, 0.55), getVertex(-0.12, 1)], 0.14);
  return [
    fillLand(context, tracePolygon([...lowerLeft, ...upperLeft, ...upperRight, ...lowerRight]), proximity),
    fillLight(context, tracePolygon([...upperLeft, ...upperRight, ...snowLine]), 0.92),
    fillShadow(context, tracePolygon([...lowerLeft, ...upperLeft, ...spur]), 0.24),
  ];
}
