import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import UmbrellaIcon from 'lucide-react-native/icons/umbrella';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import type { Tone } from '@/constants/theme';
import { useCurrentUser } from '@/features/auth/session-store';
import { useLicences } from '@/features/licences/hooks/use-licences';
import { useFormatter } from '@/hooks/use-formatter';

import { convertToLocal } from '../time-zone';
import { getWalletStatus, type WalletStatus } from '../wallet-status';

const DOCUMENTS = [
  { type: 'registration', icon: IdCardIcon },
  { type: 'competency', icon: GraduationCapIcon },
  { type: 'insurance', icon: UmbrellaIcon },
] as const;

const STATUS_TONES: Record<WalletStatus, Tone> = {
  valid: 'allowed',
  notYetValid: 'restricted',
  expired: 'prohibited',
  missing: 'unknown',
};

/** Says which documents of the wallet are valid on the local date of the flight. A guest has no wallet. */
export function WalletSection({ atMs, timeZone }: { atMs: number; timeZone: string }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const user = useCurrentUser();
  const { licences, isLoading, error } = useLicences();
  if (!user || isLoading || error) return null;

  const { date } = convertToLocal(atMs, timeZone);
  return (
    <ListSection
      title={t('planning.papers.title', { date: formatCalendarDate(date) })}
      footer={t('planning.papers.note')}
    >
      {DOCUMENTS.map(({ type, icon }) => {
        const status = getWalletStatus(licences, type, date);
        const badge = <Badge label={t(`planning.papers.status.${status}`)} tone={STATUS_TONES[status]} />;
        return <ListRow key={type} icon={icon} title={t(`licences.types.${type}`)} badge={badge} />;
      })}
    </ListSection>
  );
}
