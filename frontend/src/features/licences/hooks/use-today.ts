import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { toCalendarDate } from '@/services/calendar-date';

/** Returns the date in the device's time zone as YYYY-MM-DD. It changes at midnight. */
export function useToday(): string {
  return toCalendarDate(new Date(useCurrentTimeMs()));
}
