import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { countCalendarDays } from '@/services/calendar-date';

import { getLicenceStatus, type LicencePeriod } from '../licence-validity';

const APPEARANCES = {
  valid: { tone: 'allowed', icon: CircleCheckIcon },
  expiring: { tone: 'restricted', icon: ClockIcon },
  expired: { tone: 'prohibited', icon: CircleXIcon },
  notYetValid: { tone: 'unknown', icon: CalendarClockIcon },
} as const;

/** Returns the status of `licence` on `today` with the label, tone and icon of its badge. */
export function useLicenceStatus(licence: LicencePeriod, today: string) {
  const { t } = useTranslation();
  const status = getLicenceStatus(licence, today);
  const count = countCalendarDays(today, licence.expiresOn ?? today);
  const label =
    status === 'expiring' && count === 0
      ? t('licences.status.expiresToday')
      : t(`licences.status.${status}`, { count });
  return { status, label, ...APPEARANCES[status] };
}
