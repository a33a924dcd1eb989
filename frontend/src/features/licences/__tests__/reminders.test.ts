import type { Licence } from '@/services/api-schema.gen';
import { addCalendarDays } from '@/services/calendar-date';
import { createFormatter } from '@/services/format';
import { createFakeNotificationAdapter } from '@test/fake-notification-adapter';
import { mockTimeZone } from '@test/time-zone';
import { buildLicence } from '@test/wallet-builders';

import { planReminders, reconcileReminders } from '../reminders';

const NOW_MS = Date.parse('2027-01-01T00:00:00Z');
const LICENCE = buildLicence({ type: 'insurance', expiresOn: '2027-03-31' });

const planAt = (licences: Licence[], nowMs = NOW_MS) => planReminders(licences, nowMs, createFormatter('en', 'metric'));

// The clocks change in Los Angeles between the reminder and the expiry.
describe.each([
  ['Asia/Tokyo', Date.parse('2027-03-01T09:00:00+09:00')],
  ['America/Los_Angeles', Date.parse('2027-03-01T09:00:00-08:00')],
])('in %s', (timeZone, triggerAtMs) => {
  mockTimeZone(timeZone);

  it('plans a reminder at 09:00 local time, 30 days before expiry, without the number', () => {
    expect(planAt([LICENCE])).toEqual([
      {
        id: LICENCE.id,
        title: 'Your insurance expires in 30 days',
        body: 'The last valid day is 31 Mar 2027.',
        triggerAtMs,
      },
    ]);
  });

  it('plans no reminder once its time has come', () => {
    expect(planAt([LICENCE], triggerAtMs - 1)).toHaveLength(1);
    expect(planAt([LICENCE], triggerAtMs)).toEqual([]);
  });
});

it('plans no reminder for a licence without an expiry date', () => {
  expect(planAt([buildLicence()])).toEqual([]);
});

it.each([
  ['2027-04-01', 0],
  ['2027-04-02', 1],
])('with a renewal issued on %s, plans %i reminders for the old licence', (issuedOn, expectedCount) => {
  expect(planAt([LICENCE, buildLicence({ type: 'insurance', issuedOn })])).toHaveLength(expectedCount);
});

it('plans only the earliest 60 reminders', () => {
  const licences = Array.from({ length: 70 }, (_, index) =>
    buildLicence({ number: `OP-${index}`, expiresOn: addCalendarDays('2028-01-01', index) }),
  );
  expect(planAt([...licences].reverse()).map(({ id }) => id)).toEqual(licences.slice(0, 60).map(({ id }) => id));
});

it('does not schedule an unchanged reminder again', async () => {
  const notifications = createFakeNotificationAdapter();
  await reconcileReminders(notifications, planAt([LICENCE]));
  await reconcileReminders(notifications, planAt([LICENCE]));
  expect(notifications.schedule).toHaveBeenCalledTimes(1);
});

it('schedules the remaining reminders when one fails', async () => {
  const notifications = createFakeNotificationAdapter();
  const laterLicence = buildLicence({ expiresOn: '2030-01-01' });
  notifications.schedule.mockRejectedValueOnce(new Error('invalid trigger'));
  await reconcileReminders(notifications, planAt([LICENCE, laterLicence]));
  expect([...notifications.scheduled.keys()]).toEqual([laterLicence.id]);
});

it('ends with the schedule of the last of two concurrent calls', async () => {
  const notifications = createFakeNotificationAdapter();
  await Promise.all([reconcileReminders(notifications, planAt([LICENCE])), reconcileReminders(notifications, [])]);
  expect(notifications.scheduled.size).toBe(0);
});
