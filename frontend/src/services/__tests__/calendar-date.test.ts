import { mockTimeZone } from '@test/time-zone';

import { addCalendarDays, countCalendarDays, toCalendarDate, toLocalInstant } from '../calendar-date';
import { createFormatter } from '../format';

describe.each([
  ['Asia/Tokyo', '2027-02-28T15:00:00.000Z'],
  ['America/Los_Angeles', '2027-03-01T08:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-02-28T10:00:00.000Z'],
  ['America/Santiago', '2027-03-01T03:00:00.000Z'],
])('calendar dates in %s', (timeZone, midnightInstant) => {
  mockTimeZone(timeZone);

  it('reads a date and a time as local', () => {
    expect(toLocalInstant('2027-03-01', '00:00').toISOString()).toBe(midnightInstant);
  });

  it('changes the date at local midnight', () => {
    const midnightMs = Date.parse(midnightInstant);
    expect(toCalendarDate(new Date(midnightMs - 1))).toBe('2027-02-28');
    expect(toCalendarDate(new Date(midnightMs))).toBe('2027-03-01');
  });

  it('converts every day of a leap year to an instant and back', () => {
    const dates = Array.from({ length: 366 }, (_, index) => addCalendarDays('2028-01-01', index));
    expect(dates.map((date) => toCalendarDate(toLocalInstant(date)))).toEqual(dates);
    expect(dates.at(-1)).toBe('2028-12-31');
  });

  it('counts whole days across a clock change', () => {
    expect(countCalendarDays('2027-03-01', '2027-04-10')).toBe(40);
  });

  it('formats a date without shifting it', () => {
    expect(createFormatter('en', 'metric').formatCalendarDate('2027-03-01')).toBe('1 Mar 2027');
  });
});
