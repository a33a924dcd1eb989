import fc from 'fast-check';

import { formatCoordinates, parseCoordinates } from '../coordinates';

function expectPoint(text: string, lat: number, lng: number) {
  expect(parseCoordinates(text)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
}

it.each([
  '46.5, -8.25',
  '46.5,-8.25',
  ' (46.5\u00a0−8.25)\n',
  '46,5 -8,25',
  '46,5, -8,25',
  '46,5; -8,25',
  '46.5°, -8.25°',
  '46.5° N, 8.25° W',
  '46.5n 8.25w',
  'N46.5W8.25',
  '8.25 W 46.5 N',
  'Lat: 46.5, Long: -8.25',
  `46°30'00.0"N 8°15'00.0"W`,
  '46° 30′ 0″ N, 8° 15′ 0″ W',
  '46°30’00”N8°15’00”W',
  'N 46° 30.000 W 008° 15.000',
  '46 30 0 N 8 15 0 W',
  `46°30', -8°15'`,
  'geo:46.5,-8.25;u=35',
  'geo:0,0?q=46.5,-8.25(Ridge)',
  'https://www.google.com/maps/@46.5,-8.25,14z',
  'https://www.google.com/maps/place/Ridge/@46.1,-8.9,17z/data=!3m1!4b1!8m2!3d46.5!4d-8.25',
  'https://www.google.com/maps/search/?api=1&query=46.5%2C-8.25',
  'https://www.google.com/maps/search/46.5,+-8.25?entry=tts',
  'https://maps.apple.com/?ll=46.5,-8.25&q=Ridge',
  'https://maps.apple.com/place?coordinate=46.5%2C-8.25&name=Ridge',
  'https://www.openstreetmap.org/#map=15/46.5/-8.25',
  'https://www.openstreetmap.org/?mlat=46.5&mlon=-8.25#map=9/46.1/-8.9',
  'Look at this: hoverspot://check?lat=46.5&lng=-8.25',
])('parses %s', (text) => expectPoint(text, 46.5, -8.25));

it('keeps the sign of an angle between -1 and 0 degrees', () => expectPoint(`51°30', -0°30'`, 51.5, -0.5));

it('parses decimal commas that a comma without a space separates', () => expectPoint('46,5,8,25', 46.5, 8.25));

it('parses integers that a comma and a space separate', () => expectPoint('46, 8', 46, 8));

it.each([
  '',
  'Zürich',
  '46.5',
  '46,5',
  '114 55',
  '46,5,8',
  '91.0, 8.0',
  '46.5, 181.0',
  '46.5 N 8.25 S',
  '-46.5 S 8.25 E',
  '46.5 N 8.25 O',
  `46°61'N 8°15'E`,
  'geo:0,0?q=Brienz',
  'https://maps.app.goo.gl/abc123',
])('returns null for %j', (text) => expect(parseCoordinates(text)).toBeNull());

it('parses every point that formatCoordinates prints', () => {
  const createAngle = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(createAngle(90), createAngle(180), (lat, lng) =>
      expectPoint(formatCoordinates({ lat, lng }), lat, lng),
    ),
    { seed: 1 },
  );
});
