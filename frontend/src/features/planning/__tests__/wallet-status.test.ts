import { buildLicence } from '@test/wallet-builders';

import { getWalletStatus } from '../wallet-status';

const EXPIRED = { issuedOn: '2025-01-01', expiresOn: '2027-05-31' };

it.each([
  ['valid', [{ issuedOn: '2025-01-01', expiresOn: '2027-06-01' }]],
  ['valid', [EXPIRED, { issuedOn: '2027-06-01', expiresOn: null }]],
  ['notYetValid', [{ issuedOn: '2027-06-02', expiresOn: null }]],
  ['expired', [EXPIRED]],
  ['missing', []],
])('is %s on 2027-06-01 for the insurance periods %j', (expectedStatus, periods) => {
  const otherLicence = buildLicence({ type: 'competency', issuedOn: '2025-01-01', expiresOn: null });
  const licences = [otherLicence, ...periods.map((period) => buildLicence({ type: 'insurance', ...period }))];
  expect(getWalletStatus(licences, 'insurance', '2027-06-01')).toBe(expectedStatus);
});
