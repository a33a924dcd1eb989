import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { Tone } from '@/constants/theme';
import type { Regime } from '@/services/api-schema.gen';

/** An open country is not green: that colour is reserved for a checked point. */
const REGIME_TONES: Record<Regime, Tone> = {
  open: 'accent',
  permit: 'restricted',
  visitors_barred: 'restricted',
  banned: 'prohibited',
};

export function RegimeBadge({ regime }: { regime: Regime }) {
  const { t } = useTranslation();
  return <Badge label={t(`rules.regime.${regime}`)} tone={REGIME_TONES[regime]} />;
}
