import { buildLicence } from '@test/wallet-builders';

import { buildLicenceFormValues, licenceFormSchema } from '../licence-form';
import { getLicenceStatus, isLicenceValidOn } from '../licence-validity';
import { groupPapers } from '../papers';

const LICENCE = buildLicence({ issuedOn: '2026-04-01', expiresOn: '2027-03-31' });

it.each([
  ['2026-03-31', 'notYetValid', false],
  ['2026-04-01', 'valid', true],
  ['2027-02-28', 'valid', true],
  ['2027-03-01', 'expiring', true],
  ['2027-03-31', 'expiring', true],
  ['2027-04-01', 'expired', false],
])('on %s the status is %s', (date, expectedStatus, expectedValidity) => {
  expect(getLicenceStatus(LICENCE, date)).toBe(expectedStatus);
  expect(isLicenceValidOn(LICENCE, date)).toBe(expectedValidity);
});

it('never expires a licence without an expiry date', () => {
  expect(getLicenceStatus({ ...LICENCE, expiresOn: null }, '2999-01-01')).toBe('valid');
});

it.each([
  ['2026-04-01', '2026-04-01', []],
  ['2026-04-01', null, []],
  ['2026-04-01', '2026-03-31', ['expiresOn']],
  [null, '2026-03-31', ['issuedOn']],
])('validates issuedOn=%s expiresOn=%s', (issuedOn, expiresOn, expectedFields) => {
  const result = licenceFormSchema.safeParse({ ...buildLicenceFormValues(LICENCE), issuedOn, expiresOn });
  expect(result.error?.issues.flatMap((issue) => issue.path) ?? []).toEqual(expectedFields);
});

it('lists a valid licence before an expired one in the papers', () => {
  const renewed = buildLicence();
  expect(groupPapers([LICENCE, renewed], '2028-01-01')).toEqual([
    { type: 'registration', licences: [renewed, LICENCE] },
    { type: 'competency', licences: [] },
    { type: 'insurance', licences: [] },
  ]);
});
