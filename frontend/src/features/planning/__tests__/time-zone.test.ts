import { convertToInstant, convertToLocal, formatUtcOffset, getTimeZone } from '../time-zone';

it('finds the time zone of a point', () => {
  expect(getTimeZone({ lat: 35.36, lng: 138.73 })).toBe('Asia/Tokyo');
});

it('gives the local date, which can differ from the UTC date', () => {
  expect(convertToLocal(Date.parse('2027-03-01T15:00:00Z'), 'Asia/Tokyo')).toEqual({
    date: '2027-03-02',
    time: '00:00',
  });
});

it.each([
  ['an ordinary time', '2027-03-01', '18:30', 'America/Los_Angeles', '2027-03-02T02:30:00Z'],
  ['a time after the clocks went forward', '2027-03-28', '03:30', 'Europe/Zurich', '2027-03-28T01:30:00Z'],
  ['a skipped time', '2027-03-28', '02:30', 'Europe/Zurich', '2027-03-28T01:30:00Z'],
  ['a repeated time', '2027-10-31', '02:30', 'Europe/Zurich', '2027-10-31T00:30:00Z'],
])('converts %s to an instant', (_name, date, time, timeZone, expectedInstant) => {
  expect(convertToInstant({ date, time }, timeZone)).toBe(Date.parse(expectedInstant));
});

it.each([
  ['Asia/Kathmandu', 'UTC+5:45'],
  ['America/St_Johns', 'UTC−3:30'],
  ['Atlantic/Reykjavik', 'UTC'],
])('formats the offset of %s', (timeZone, expectedText) => {
  expect(formatUtcOffset(Date.parse('2027-01-15T12:00:30Z'), timeZone)).toBe(expectedText);
});
