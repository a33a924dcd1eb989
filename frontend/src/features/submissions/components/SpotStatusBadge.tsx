import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { SpotStatus } from '@/services/api-schema.gen';

/** Approved is not green, because green means that flying is allowed. */
const APPEARANCES = {
  pending: { tone: 'unknown', icon: HourglassIcon },
  approved: { tone: 'accent', icon: CircleCheckIcon },
  rejected: { tone: 'prohibited', icon: CircleXIcon },
} as const;

export function SpotStatusBadge({ status }: { status: SpotStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`submissions.status.${status}`)} {...APPEARANCES[status]} />;
}
