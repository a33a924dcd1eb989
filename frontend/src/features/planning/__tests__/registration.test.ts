import { buildCountryRule } from '@test/airspace-fixtures';

import type { CountryRule } from '@/services/api-schema.gen';

import countryRules from '../../../../../data/country-rules.json';
import { getRegistrationNeed } from '../registration';

const WEIGHTS_G = [99, 100, 249, 250, 252];

function getShippedRule(countryCode: string): CountryRule {
  return buildCountryRule(countryRules.find((rule) => rule.countryCode === countryCode) as Partial<CountryRule>);
}

it.each([
  ['GB', true, [100, 249, 250, 252]],
  ['JP', true, [100, 249, 250, 252]],
  ['DE', true, [99, 100, 249, 250, 252]],
  ['CA', true, [250, 252]],
  ['US', true, [252]],
  ['GB', false, [250, 252]],
  ['DE', false, [250, 252]],
])('requires registration in %s with hasCamera=%s for %j g', (countryCode, hasCamera, expectedWeightsG) => {
  const rule = getShippedRule(countryCode);
  expect(WEIGHTS_G.filter((weightG) => getRegistrationNeed(rule, { weightG, hasCamera }) === 'required')).toEqual(
    expectedWeightsG,
  );
});

it.each<[Partial<CountryRule>, string]>([
  [{ registration: 'always' }, 'required'],
  [{ registration: 'none' }, 'notRequired'],
  [{ registration: 'unknown' }, 'unknown'],
  [{ registrationAboveG: null }, 'unknown'],
  [{ registrationIncludesThreshold: false }, 'notRequired'],
])('evaluates 250 g without a camera under %j', (overrides, expectedNeed) => {
  expect(getRegistrationNeed(buildCountryRule(overrides), { weightG: 250, hasCamera: false })).toBe(expectedNeed);
});
