import { SWISS_POINT } from '@test/airspace-fixtures';

import { areSpotValuesEqual, submissionSchema, type SpotValues } from '../spot-values';

const VALUES: SpotValues = {
  point: SWISS_POINT,
  name: 'Old Quarry',
  description: '',
  styles: ['fpv', 'fun'],
  photoIds: ['a', 'b'],
};

it.each<[string, Partial<SpotValues>, boolean]>([
  ['a name of 60 emoji', { name: '🚁'.repeat(60) }, true],
  ['a name of 61 characters', { name: 'x'.repeat(61) }, false],
  ['a name of 2 characters between spaces', { name: ' Qu ' }, false],
  ['a description of 1,000 characters', { description: 'x'.repeat(1000) }, true],
  ['a description of 1,001 characters', { description: 'x'.repeat(1001) }, false],
  ['7 photos', { photoIds: [...'abcdefg'] }, false],
  ['no point', { point: null }, false],
])('validates a submission with %s', (_name, edit, expectedResult) => {
  expect(submissionSchema.safeParse({ ...VALUES, ...edit }).success).toBe(expectedResult);
});

it.each<[Partial<SpotValues>, boolean]>([
  [{ name: ' Old Quarry ' }, true],
  [{ styles: ['fun', 'fpv'] }, true],
  [{ photoIds: ['b', 'a'] }, false],
  [{ point: { ...SWISS_POINT, lat: SWISS_POINT.lat + 1e-6 } }, false],
])('counts the edit %j as no change: %s', (edit, expectedResult) => {
  expect(areSpotValuesEqual(VALUES, { ...VALUES, ...edit })).toBe(expectedResult);
});
