import type { Licence, LicenceType } from '@/services/api-schema.gen';

import { LICENCE_TYPES } from './licence-types';
import { isLicenceValidOn } from './licence-validity';

export interface PaperSection {
  type: LicenceType;
  licences: Licence[];
}

/** Groups `licences` by type, with those that are valid on `today` first. Only the section `other` is omitted when empty. */
export function groupPapers(licences: Licence[], today: string): PaperSection[] {
  const getRank = (licence: Licence) => (isLicenceValidOn(licence, today) ? 0 : 1);
  const orderedLicences = [...licences].sort((first, second) => getRank(first) - getRank(second));
  return LICENCE_TYPES.map((type) => ({
    type,
    licences: orderedLicences.filter((licence) => licence.type === type),
  })).filter((section) => section.type !== 'other' || section.licences.length > 0);
}
