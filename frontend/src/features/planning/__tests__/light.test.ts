import { computeDayLight } from '../light';
import { convertToLocal } from '../time-zone';

const TROMSO = { lat: 69.65, lng: 18.96 };

it.each(['2027-06-20T15:05:00Z', '2027-06-21T14:55:00Z'])('uses the local day in Tokyo at %s', (instant) => {
  const { sunriseMs, sunsetMs } = computeDayLight({ lat: 35.68, lng: 139.69 }, Date.parse(instant), 'Asia/Tokyo');
  expect([sunriseMs, sunsetMs].map((timeMs) => convertToLocal(timeMs ?? 0, 'Asia/Tokyo'))).toEqual([
    { date: '2027-06-21', time: expect.stringMatching(/^04:2[4-6]/) },
    { date: '2027-06-21', time: expect.stringMatching(/^19:0[01]/) },
  ]);
});

it('has no sunrise or sunset in polar day, but a golden hour', () => {
  const light = computeDayLight(TROMSO, Date.parse('2027-06-21T10:00:00Z'), 'Europe/Oslo');
  expect(light).toMatchObject({ polarState: 'polarDay', sunriseMs: null, sunsetMs: null });
  expect(new Set(light.phases)).toEqual(new Set(['golden', 'day']));
});

it('has only twilight in polar night', () => {
  const light = computeDayLight(TROMSO, Date.parse('2027-12-21T10:00:00Z'), 'Europe/Oslo');
  expect(light).toMatchObject({ polarState: 'polarNight', sunriseMs: null, goldenHourMs: null, sunsetMs: null });
  expect(new Set(light.phases)).toEqual(new Set(['night', 'twilight']));
});

it('has a sunrise but no start of the golden hour while the sun stays low', () => {
  const light = computeDayLight({ lat: 64.15, lng: -21.94 }, Date.parse('2027-12-21T12:00:00Z'), 'Atlantic/Reykjavik');
  expect(light).toMatchObject({ polarState: null, sunriseMs: expect.any(Number), goldenHourMs: null });
});
