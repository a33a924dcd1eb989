import type { CountryRule, Drone } from '@/services/api-schema.gen';

export type DroneProfile = Pick<Drone, 'weightG' | 'hasCamera'>;
export type RegistrationNeed = 'required' | 'notRequired' | 'unknown';

export function getRegistrationNeed(rule: CountryRule, { weightG, hasCamera }: DroneProfile): RegistrationNeed {
  if (rule.registration === 'always') return 'required';
  if (rule.registration === 'none') return 'notRequired';
  if (rule.registration === 'unknown' || rule.registrationAboveG === null) return 'unknown';

  const thresholdG = rule.registrationAboveG;
  const isRequiredByWeight = rule.registrationIncludesThreshold ? weightG >= thresholdG : weightG > thresholdG;
  const isRequiredByCamera = rule.registrationIfCamera && hasCamera && weightG >= (rule.cameraRuleMinWeightG ?? 0);
  return isRequiredByWeight || isRequiredByCamera ? 'required' : 'notRequired';
}
