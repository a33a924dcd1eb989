import fc from 'fast-check';

import { computeFitCamera, computeViewport, normalizePoint } from '../map-camera';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const SQUARE_FRAME = { width: 256, height: 256, padding: NO_PADDING };
const PHONE_FRAME = { width: 390, height: 844, padding: { top: 120, right: 0, bottom: 260, left: 0 } };

describe('normalizePoint', () => {
  it.each([
    [181, -179],
    [-190, 170],
    [545, -175],
    [180, 180],
    [7.9, 7.9],
  ])('maps longitude %d to %d', (lng, expectedLng) => {
    expect(normalizePoint({ lat: 1, lng })).toEqual({ lat: 1, lng: expectedLng });
  });
});

describe('computeViewport', () => {
  it('covers one map tile in a frame of 256 points', () => {
    const { bounds } = computeViewport({ center: { lat: 0, lng: 0 }, zoom: 1 }, SQUARE_FRAME, false);

    expect(bounds).toEqual({
      west: -90,
      east: 90,
      south: expect.closeTo(-66.513, 2),
      north: expect.closeTo(66.513, 2),
    });
  });

  it('returns west > east across the antimeridian', () => {
    const { bounds } = computeViewport({ center: { lat: 0, lng: 170 }, zoom: 2 }, SQUARE_FRAME, false);

    expect(bounds).toMatchObject({ west: 125, east: -145 });
  });

  it('returns all longitudes when the frame is wider than the world', () => {
    const { bounds } = computeViewport(
      { center: { lat: 0, lng: 40 }, zoom: 1 },
      { ...SQUARE_FRAME, width: 800 },
      false,
    );

    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });

  it('extends the bounds under the padding', () => {
    const frame = { ...SQUARE_FRAME, padding: { ...NO_PADDING, left: 128 } };

    expect(computeViewport({ center: { lat: 0, lng: 0 }, zoom: 2 }, frame, false).bounds).toMatchObject({
      west: -67.5,
      east: 22.5,
    });
  });
});

describe('computeFitCamera', () => {
  it('centres bounds that cross the antimeridian on the Pacific side', () => {
    const camera = computeFitCamera({ west: 170, south: -1, east: -145, north: 1 }, SQUARE_FRAME, 0);

    expect(camera).toEqual({ center: { lat: expect.closeTo(0), lng: -167.5 }, zoom: 3 });
  });

  it('limits the zoom for a single point', () => {
    expect(computeFitCamera({ west: 8, south: 47, east: 8, north: 47 }, PHONE_FRAME, 32).zoom).toBe(16);
  });

  it('gives a viewport that contains the bounds', () => {
    const generateDegrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const property = fc.property(
      generateDegrees(-90, 60),
      generateDegrees(-70, 50),
      generateDegrees(0, 20),
      generateDegrees(0, 20),
      (west, south, width, height) => {
        const expected = { west, south, east: west + width, north: south + height };
        const { bounds } = computeViewport(computeFitCamera(expected, PHONE_FRAME, 32), PHONE_FRAME, false);

        expect(bounds.west).toBeLessThan(expected.west);
        expect(bounds.south).toBeLessThan(expected.south);
        expect(bounds.east).toBeGreaterThan(expected.east);
        expect(bounds.north).toBeGreaterThan(expected.north);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
