import { getRefusalMessage } from '../refusal-message';

it.each([
  ['licences', /^Your storage is full/],
  ['spots', /^Too many of your spots/],
  ['reports', /^Too many of your reports/],
] as const)('names the quota that refused an edit of %s', (collection, expectedMessage) => {
  expect(getRefusalMessage(collection, 'quota_exceeded')).toMatch(expectedMessage);
});
