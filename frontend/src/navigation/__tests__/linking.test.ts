import { findFocusedRoute } from '@react-navigation/native';

import { createCheckLink, createSpotLink, LINK_PREFIX, linking, parseSpotLink } from '../linking';

const SPOT_ID = '0b9f6c1e-52a7-4c0d-9d7e-3a1f2b4c5d6e';

function findRoute(url: string) {
  const state = linking.getStateFromPath?.(url.slice(LINK_PREFIX.length), linking.config);
  return state && findFocusedRoute(state);
}

it('opens the spot of a spot link', () => {
  expect(findRoute(createSpotLink(SPOT_ID))).toMatchObject({ name: 'SpotDetail', params: { spotId: SPOT_ID } });
});

it.each([
  { lat: -16.5, lng: -179.25 },
  { lat: 0, lng: 0 },
])('opens the map at the point %j of a check link', (point) => {
  expect(findRoute(createCheckLink(point))).toMatchObject({ name: 'Map', params: point });
});

it.each([
  'spots/',
  'spots/raven-ridge',
  `spots/${SPOT_ID.slice(0, -4)}`,
  'check?lat=46.5',
  'check?lat=46.5&lng=',
  'check?lat=46,5&lng=8,5',
  'check?lat=91&lng=8',
  'check?lat=%&lng=8',
])('opens the invalid link screen for %s', (path) => {
  expect(findRoute(LINK_PREFIX + path)).toMatchObject({ name: 'InvalidLink' });
});

it.each(['', 'check', 'SpotForm?spotId=1'])('leaves the navigation state unchanged for %j', (path) => {
  expect(findRoute(LINK_PREFIX + path)).toBeUndefined();
});

it('reads the spot id of a pasted spot link', () => expect(parseSpotLink(createSpotLink(SPOT_ID))).toBe(SPOT_ID));
