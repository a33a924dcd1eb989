import { useMemo, useReducer, useState } from 'react';

import type { Position } from '@/features/legality/geodesy';
import type { Polygon } from '@/services/api-schema.gen';

import { createIntegerSchema } from '../integer-schema';
import { closeRing, createOutlineHistory, reduceOutline } from '../outline';
import { buildCircleVertices, findGeometryProblem, type GeometryProblem } from '../zone-geometry';

export const SHAPE_KINDS = ['polygon', 'circle'] as const;
export const RADIUS_RANGE_M = { min: 10, max: 50_000 };
const DEFAULT_RADIUS_M = 300;
const NO_RINGS: Position[][] = [];

const radiusSchema = createIntegerSchema('m', RADIUS_RANGE_M);

export type ZoneShape = ReturnType<typeof useZoneShape>;

/** Holds the outline that is being edited. The holes of `stored` are kept, and an untouched shape is returned as is. */
export function useZoneShape(stored?: Polygon) {
  const storedRings = (stored?.coordinates as Position[][] | undefined) ?? NO_RINGS;
  const [initialHistory] = useState(() => createOutlineHistory(storedRings[0]));
  const [{ current: outline, previous }, dispatch] = useReducer(reduceOutline, initialHistory);
  const [kind, setKind] = useState<(typeof SHAPE_KINDS)[number]>('polygon');
  const [radiusText, setRadiusText] = useState(String(DEFAULT_RADIUS_M));
  const [refusal, setRefusal] = useState<{ rings: number[][][]; problem: GeometryProblem } | null>(null);
  const radiusM = radiusSchema.safeParse(radiusText).data ?? null;
  const { vertices, circleCenter } = outline;

  const derived = useMemo(() => {
    const circleVertices = circleCenter && radiusM !== null ? buildCircleVertices(circleCenter, radiusM) : [];
    const shapeVertices = kind === 'circle' ? circleVertices : vertices;
    const isStored = storedRings.length > 0 && shapeVertices === initialHistory.current.vertices;
    const holes = storedRings.slice(1);
    return {
      rings: isStored ? storedRings : [closeRing(shapeVertices), ...holes],
      problem: isStored ? null : findGeometryProblem(shapeVertices, holes),
    };
  }, [kind, vertices, circleCenter, radiusM, storedRings, initialHistory]);

  return {
    rings: derived.rings,
    problem: refusal?.rings === derived.rings ? refusal.problem : derived.problem,
    /** Records the server's refusal of `rings`. It is the shape's problem until the next edit. */
    setRefusal,
    kind,
    setKind,
    outline,
    dispatch,
    canUndo: previous.length > 0,
    radiusM,
    radiusText,
    setRadiusText,
  };
}
