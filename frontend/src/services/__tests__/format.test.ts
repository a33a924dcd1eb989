import { createFormatter } from '../format';

it('rounds an altitude limit in feet down', () => {
  expect(createFormatter('en', 'imperial').formatAltitude(120)).toBe('393 ft');
});

it.each([
  ['en', 'metric', 999.9, '999 m'],
  ['en', 'metric', 4210, '4.2 km'],
  ['de', 'metric', 4210, '4,2 km'],
  ['en', 'metric', 38_400, '38 km'],
  ['en', 'imperial', 100, '328 ft'],
  ['en', 'imperial', 4210, '2.6 mi'],
] as const)('formats a distance in %s and %s units: %d m is %s', (language, units, distanceM, expected) => {
  expect(createFormatter(language, units).formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['metric', 999.9, '999 m'],
  ['metric', 1390, '1.3 km'],
  ['imperial', 450, '0.2 mi'],
] as const)('rounds a clearance in %s units down: %d m is %s', (units, distanceM, expected) => {
  expect(createFormatter('en', units).formatClearance(distanceM)).toBe(expected);
});

it('formats a calendar date without shifting the day', () => {
  expect(createFormatter('en', 'metric').formatCalendarDate('2027-03-01')).toBe('1 Mar 2027');
});
