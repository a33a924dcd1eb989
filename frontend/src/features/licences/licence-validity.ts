import type { Licence } from '@/services/api-schema.gen';
import { countCalendarDays } from '@/services/calendar-date';

export const EXPIRY_NOTICE_DAYS = 30;

export type LicenceStatus = 'valid' | 'expiring' | 'expired' | 'notYetValid';

export type LicencePeriod = Pick<Licence, 'issuedOn' | 'expiresOn'>;

/** `date` is YYYY-MM-DD. A licence is valid from `issuedOn` through `expiresOn`, both inclusive. */
export function getLicenceStatus({ issuedOn, expiresOn }: LicencePeriod, date: string): LicenceStatus {
  if (date < issuedOn) return 'notYetValid';
  if (expiresOn === null) return 'valid';
  if (date > expiresOn) return 'expired';
  return countCalendarDays(date, expiresOn) <= EXPIRY_NOTICE_DAYS ? 'expiring' : 'valid';
}

export function isLicenceValidOn(licence: LicencePeriod, date: string): boolean {
  const status = getLicenceStatus(licence, date);
  return status === 'valid' || status === 'expiring';
}
