import { getLicenceStatus, isLicenceValidOn } from '@/features/licences/licence-validity';
import type { Licence, LicenceType } from '@/services/api-schema.gen';

export type WalletStatus = 'valid' | 'notYetValid' | 'expired' | 'missing';

/** Returns the best status among the licences of `type` on `date`, which is YYYY-MM-DD. */
export function getWalletStatus(licences: readonly Licence[], type: LicenceType, date: string): WalletStatus {
  const licencesOfType = licences.filter((licence) => licence.type === type);
  if (licencesOfType.length === 0) return 'missing';
  if (licencesOfType.some((licence) => isLicenceValidOn(licence, date))) return 'valid';
  return licencesOfType.some((licence) => getLicenceStatus(licence, date) === 'notYetValid')
    ? 'notYetValid'
    : 'expired';
}
