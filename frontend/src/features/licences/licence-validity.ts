import type { Licence } from '@/services/api-schema.gen';
import { addCalendarDays, countCalendarDays } from '@/services/calendar-date';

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

/** True when `licences` has one of the same type and number that is valid on the day after `licence` expires. */
export function isLicenceRenewed({ type, number, expiresOn }: Licence, licences: Licence[]): boolean {
  if (expiresOn === null) return false;
  const nextDate = addCalendarDays(expiresOn, 1);
  return licences.some((other) => other.type === type && other.number === number && isLicenceValidOn(other, nextDate));
}
