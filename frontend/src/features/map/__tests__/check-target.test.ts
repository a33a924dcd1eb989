import { buildZone, offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';

import { convertPositionToCheckedPoint, findCheckTarget, updatePositionCheck } from '../check-target';

const POSITION = { point: SWISS_POINT, accuracyM: 40 };

it('returns the device position with its accuracy when the map is centred on it', () => {
  const camera = { center: offsetPoint(SWISS_POINT, 20), zoom: 12 };

  expect(findCheckTarget(camera, POSITION, undefined)).toEqual({ ...SWISS_POINT, origin: 'position', accuracyM: 40 });
});

it('returns the map centre when the same offset is visible at a closer zoom', () => {
  const camera = { center: offsetPoint(SWISS_POINT, 20), zoom: 18 };

  expect(findCheckTarget(camera, POSITION, undefined)).toEqual({ ...camera.center, origin: 'mapCentre' });
});

it('returns the selected spot when the map is centred on it', () => {
  const spot = { ...SWISS_POINT, name: 'Raven Ridge' };
  const spotZones = { zones: [buildZone()], coverage: null };

  expect(findCheckTarget({ center: SWISS_POINT, zoom: 12 }, null, { ...spot, ...spotZones })).toEqual({
    ...spot,
    origin: 'spot',
    spotZones,
  });
});

describe('updatePositionCheck', () => {
  const checked = convertPositionToCheckedPoint(POSITION);

  it('keeps the point for a move within the accuracy radius', () => {
    expect(updatePositionCheck(checked, { ...POSITION, point: offsetPoint(SWISS_POINT, 30) })).toMatchObject(
      SWISS_POINT,
    );
  });

  it('widens the accuracy radius to contain that of the moved position', () => {
    expect(updatePositionCheck(checked, { ...POSITION, point: offsetPoint(SWISS_POINT, 30) })?.accuracyM).toBeCloseTo(
      70,
      0,
    );
  });

  it('returns the same check for a position whose accuracy radius it contains', () => {
    expect(updatePositionCheck(checked, { point: offsetPoint(SWISS_POINT, 5), accuracyM: 30 })).toBe(checked);
  });

  it('follows a move beyond the accuracy radius', () => {
    const point = offsetPoint(SWISS_POINT, 50);

    expect(updatePositionCheck(checked, { ...POSITION, point })).toMatchObject(point);
  });

  it('follows a much larger accuracy radius', () => {
    expect(updatePositionCheck(checked, { ...POSITION, accuracyM: 2_000 })?.accuracyM).toBe(2_000);
  });

  it('closes the check when the position is lost', () => expect(updatePositionCheck(checked, null)).toBeNull());

  it('leaves the check of a chosen point unchanged', () => {
    const chosenPoint = { ...SWISS_POINT, origin: 'chosenPoint' } as const;

    expect(updatePositionCheck(chosenPoint, null)).toBe(chosenPoint);
  });
});
