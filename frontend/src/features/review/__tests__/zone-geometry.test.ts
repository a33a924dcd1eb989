import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';

import { convertToPoint, measureDistanceM, type Position } from '@/features/legality/geodesy';

import { closeRing } from '../outline';
import { buildCircleVertices, findGeometryProblem, parseGeometryRefusal } from '../zone-geometry';

/** Reads positions such as "0,0 1,0 1,1". */
function parsePositions(text: string): Position[] {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as Position);
}

describe('findGeometryProblem', () => {
  it.each([
    ['0,0 1,0', 'tooFewVertices'],
    ['0,0 1,0 2,0', 'noArea'],
    ['179,0 -179,0 -179,1', 'crossesAntimeridian'],
    ['0,0 2,0 2,2 1,1 0,2', undefined],
  ])('classifies %s as %s', (text, expectedCause) => {
    expect(findGeometryProblem(parsePositions(text), [])?.cause).toBe(expectedCause);
  });

  it('returns the position at which two edges cross', () => {
    const problem = findGeometryProblem(parsePositions('0,0 2,2 2,0 0,2'), []);
    expect(problem).toEqual({ cause: 'selfIntersects', position: [1, 1] });
  });

  it.each([
    ['1,1 2,1 2,2 1,1', undefined],
    ['3,1 5,1 5,2 3,1', 'holeOutside'],
  ])('classifies a square with the hole %s as %s', (text, expectedCause) => {
    expect(findGeometryProblem(parsePositions('0,0 4,0 4,4 0,4'), [parsePositions(text)])?.cause).toBe(expectedCause);
  });
});

describe('parseGeometryRefusal', () => {
  it.each([
    ['Self-intersection[2.5 48.5]', { cause: 'selfIntersects', position: [2.5, 48.5] }],
    ['Ring Self-intersection[-70.1 -1e-05]', { cause: 'selfIntersects', position: [-70.1, -0.00001] }],
    ['Hole lies outside shell[3 1]', { cause: 'holeOutside' }],
    ['has more than 20000 vertices', { cause: 'invalid' }],
  ])('classifies "%s"', (cause, expectedProblem) => {
    expect(parseGeometryRefusal(cause)).toEqual(expectedProblem);
  });
});

describe('buildCircleVertices', () => {
  const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };
  const centerArbitrary = fc.tuple(fc.integer({ min: -170, max: 170 }), fc.integer({ min: -80, max: 80 }));
  const radiusArbitrary = fc.integer({ min: 10, max: 50_000 });

  it('keeps every edge between 1 and 1.02 radii from the centre', () => {
    const property = fc.property(centerArbitrary, radiusArbitrary, (center, radiusM) => {
      const vertices = buildCircleVertices(center, radiusM);
      return vertices.every(([lng, lat], index) => {
        const [nextLng, nextLat] = vertices[(index + 1) % vertices.length] as Position;
        const distanceM = measureDistanceM(convertToPoint(center), {
          lng: (lng + nextLng) / 2,
          lat: (lat + nextLat) / 2,
        });
        return distanceM >= radiusM && distanceM <= radiusM * 1.02;
      });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns a valid polygon around the centre', () => {
    const property = fc.property(centerArbitrary, radiusArbitrary, (center, radiusM) => {
      const vertices = buildCircleVertices(center, radiusM);
      expect(findGeometryProblem(vertices, [])).toBeNull();
      expect(booleanPointInPolygon(center, { type: 'Polygon', coordinates: [closeRing(vertices)] })).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns a refused polygon across 180 degrees', () => {
    expect(findGeometryProblem(buildCircleVertices([179.999, -17], 1_000), [])?.cause).toBe('crossesAntimeridian');
  });
});
