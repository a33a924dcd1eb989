import { buildCountryRule, buildZoneSource } from '@test/airspace-fixtures';

import { getRuleValues, hasOfficialCoverage, listCountrySources, ruleFormSchema } from '../rule-values';

const VALUES = getRuleValues(buildCountryRule());

it.each([
  { registration: 'by_weight', registrationAboveG: '', invalidField: 'registrationAboveG' },
  { officialMapUrl: 'map.example.com', invalidField: 'officialMapUrl' },
  { summary: '  ', invalidField: 'summary' },
])('refuses an invalid $invalidField', ({ invalidField, ...edit }) => {
  const issues = ruleFormSchema.safeParse({ ...VALUES, ...edit }).error?.issues;
  expect(issues?.map(({ path }) => path)).toEqual([[invalidField]]);
});

it('sends a blank link as null', () => {
  expect(ruleFormSchema.parse({ ...VALUES, officialMapUrl: ' ' }).officialMapUrl).toBeNull();
});

it.each([
  [{}, true],
  [{ partial: true }, false],
  [{ expired: true }, false],
  [{ kind: 'reviewer' }, false],
] as const)('counts an official source with %j as coverage: %s', (fields, expectedResult) => {
  expect(hasOfficialCoverage([buildZoneSource({ kind: 'official', ...fields })])).toBe(expectedResult);
});

it('lists the sources of the country before the worldwide ones', () => {
  const sources = [
    buildZoneSource({ id: 'world', countryCodes: [] }),
    buildZoneSource({ id: 'france', countryCodes: ['FR'] }),
    buildZoneSource({ id: 'switzerland', countryCodes: ['CH'] }),
  ];
  expect(listCountrySources(sources, 'CH').map(({ id }) => id)).toEqual(['switzerland', 'world']);
});
