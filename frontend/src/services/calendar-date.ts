// A calendar date is a YYYY-MM-DD string, and a time of day is an HH:mm string. Both sort as text.

const DAY_MS = 86_400_000;

const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');

/** Returns the date of `instant` on the device. `toISOString` would return the previous day east of Greenwich. */
export function toCalendarDate(instant: Date): string {
  return `${padNumber(instant.getFullYear(), 4)}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

export function toTimeOfDay(instant: Date): string {
  return `${padNumber(instant.getHours())}:${padNumber(instant.getMinutes())}`;
}

/** Returns the instant of `date` and `time` on the device. The default is noon, which no clock change skips. */
export function toLocalInstant(date: string, time = '12:00'): Date {
  const [year = NaN, month = NaN, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
