import { offsetPoint, SWISS_POINT } from '@test/airspace-fixtures';

import { findCheckTarget } from '../check-target';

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

  expect(findCheckTarget({ center: SWISS_POINT, zoom: 12 }, null, spot)).toEqual({ ...spot, origin: 'spot' });
});
