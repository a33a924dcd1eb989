import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import type { NotificationPermission } from '@/adapters/notifications/notification-adapter';
import { THEME_COLORS } from '@/constants/theme';
import { removeAccountFromPhone, updateSessionUser } from '@/features/auth/session';
import { navigationRef } from '@/navigation/stack';
import type { Licence } from '@/services/api-schema.gen';
import { addCalendarDays, toCalendarDate } from '@/services/calendar-date';
import { usePreferencesStore } from '@/services/preferences';
import { buildDrone } from '@test/account-builders';
import { apiMock } from '@test/api-mock';
import { pickValue } from '@test/fake-date-picker';
import { createFakeNotificationAdapter } from '@test/fake-notification-adapter';
import { createMemoryFileStore } from '@test/memory-file-store';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';
import { mockTimeZone, TEST_TIME_ZONES } from '@test/time-zone';
import { buildLicence } from '@test/wallet-builders';

const getDateFromToday = (dayCount: number) => addCalendarDays(toCalendarDate(new Date()), dayCount);

async function openLicences(
  licences: Licence[],
  { plus = false, permission = 'granted' as NotificationPermission } = {},
) {
  const notifications = createFakeNotificationAdapter(permission);
  const app = await renderSignedInApp({ user: { plus }, records: { licences }, dependencies: { notifications } });
  await openScreen('Tabs', { screen: 'Licences' });
  return { ...app, notifications };
}

async function fillNewLicence(issuedOn: string, expiresOn: string) {
  await pressButton('Add licence');
  fireEvent.press(screen.getByRole('radio', { name: 'Insurance' }));
  await typeText('Issuing authority', 'Alpine Mutual');
  await typeText('Number', 'LI-77');
  pickValue('Issue date', issuedOn);
  pickValue('Expiry date', expiresOn);
}

it('shows a guest the empty state', async () => {
  await renderApp();
  await openScreen('Tabs', { screen: 'Licences' });
  expect(screen.getByText('No licences yet.')).toBeOnTheScreen();
  expect(screen.queryByText('Show my papers')).toBeNull();
});

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  mockTimeZone(timeZone);

  it('shows the badge of each licence for the local date', async () => {
    await openLicences([31, 30, 1, 0, -1].map((dayCount) => buildLicence({ expiresOn: getDateFromToday(dayCount) })));
    const badges = await screen.findAllByText(/^(Valid|Expire[sd].*)$/);
    expect(badges.map((badge) => badge.props.children)).toEqual([
      'Valid',
      'Expires in 30 days',
      'Expires tomorrow',
      'Expires today',
      'Expired',
    ]);
  });

  it('saves and shows the picked dates unchanged', async () => {
    const { server } = await openLicences([]);
    await fillNewLicence('2025-03-01', '2090-03-01');
    await pressButton('Save');
    expect(await screen.findByText('1 Mar 2090')).toBeOnTheScreen();
    const expectedLicence = { type: 'insurance', number: 'LI-77', issuedOn: '2025-03-01', expiresOn: '2090-03-01' };
    await waitFor(() => expect(server.list('licences')).toMatchObject([expectedLicence]));
  });
});

describe('the form', () => {
  const DATE_ERROR = 'The expiry date can’t be before the issue date.';

  it('refuses an expiry date before the issue date', async () => {
    const { server } = await openLicences([]);
    await fillNewLicence('2026-03-01', '2026-02-28');
    await pressButton('Save');
    expect(screen.getByText(DATE_ERROR)).toBeOnTheScreen();
    expect(server.list('licences')).toEqual([]);
  });

  it('points from the Save button to an error that can be off screen', async () => {
    await openLicences([]);
    await fillNewLicence('2026-03-01', '2026-02-28');
    await pressButton('Save');
    expect(screen.getByText('Check the marked fields.')).toBeOnTheScreen();
  });

  it('clears the date error when the issue date is corrected', async () => {
    await openLicences([]);
    await fillNewLicence('2026-03-01', '2026-02-28');
    await pressButton('Save');
    pickValue('Issue date', '2025-03-01');
    await waitForElementToBeRemoved(() => screen.queryByText(DATE_ERROR));
  });

  it('removes the expiry date and the scan', async () => {
    const { server } = await openLicences([
      buildLicence({ expiresOn: '2090-01-01', fileId: 'scan-1', fileContentType: 'application/pdf' }),
    ]);
    await pressButton(/GBR-OP-1234/);
    await pressButton('Clear: Expiry date');
    await pressButton('Remove');
    await pressButton('Save');
    await waitFor(() => expect(server.list('licences')).toMatchObject([{ expiresOn: null, fileId: null }]));
  });
});

describe('scans', () => {
  it('opens a PDF in the system viewer', async () => {
    const { dependencies } = await openLicences([
      buildLicence({ fileId: 'scan-1', fileContentType: 'application/pdf' }),
    ]);
    await pressButton(/View scan/);
    expect(dependencies.files.view).toHaveBeenCalledWith(expect.stringMatching(/scan-1\.pdf$/), 'application/pdf');
  });

  it('opens a photo in the app', async () => {
    await openLicences([buildLicence({ fileId: 'scan-1', fileContentType: 'image/jpeg' })]);
    await pressButton(/View scan/);
    expect(await screen.findByLabelText('Scan')).toBeOnTheScreen();
  });

  it('repeats a failed download on Retry', async () => {
    const files = createMemoryFileStore();
    files.download.mockRejectedValueOnce(new Error('connection reset'));
    await renderSignedInApp({ dependencies: { files } });
    await openScreen('Attachment', { file: { id: 'scan-1', purpose: 'licence_scan', contentType: 'image/jpeg' } });
    await pressButton('Retry');
    expect(await screen.findByLabelText('Scan')).toBeOnTheScreen();
  });
});

describe('the papers', () => {
  async function openPapers() {
    const stopPresentation = jest.fn();
    const display = { startPresentation: jest.fn(() => stopPresentation) };
    const records = { licences: [buildLicence()], drones: [buildDrone({ serial: 'SN-42' })] };
    await renderSignedInApp({ records, dependencies: { display } });
    await openScreen('Papers');
    return { ...display, stopPresentation };
  }

  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  it('shows the pilot, the operator number and the drones', async () => {
    await openPapers();
    for (const text of ['Test pilot', 'GBR-OP-1234', 'Travel Mini', 'SN-42']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('does not claim that no licence is saved when the list never loaded', async () => {
    apiMock.onGet('/licences').networkErrorOnce();
    await renderSignedInApp({ records: { drones: [buildDrone()] } });
    apiMock.onGet('/licences').networkError();
    await openScreen('Papers');
    expect(await screen.findAllByText('Not on this phone yet')).toHaveLength(3);
    expect(screen.queryByText('None saved')).toBeNull();
  });

  it('stays light in the dark scheme', async () => {
    await openPapers();
    await act(async () => usePreferencesStore.setState({ theme: 'dark' }));
    expect(await screen.findByText('GBR-OP-1234')).toHaveStyle({ color: THEME_COLORS.light.text });
  });

  it('restores the display when it closes', async () => {
    const { startPresentation, stopPresentation } = await openPapers();
    expect(startPresentation).toHaveBeenCalledTimes(1);
    expect(stopPresentation).not.toHaveBeenCalled();
    await pressButton('Close');
    expect(stopPresentation).toHaveBeenCalledTimes(1);
  });

  it('restores the display while the app is in the background', async () => {
    const { startPresentation, stopPresentation } = await openPapers();
    await act(async () => focusManager.setFocused(false));
    expect(stopPresentation).toHaveBeenCalledTimes(1);
    await act(async () => focusManager.setFocused(true));
    expect(startPresentation).toHaveBeenCalledTimes(2);
  });
});

describe('expiry reminders', () => {
  const LICENCE = buildLicence({ expiresOn: '2090-03-31' });

  async function openWithReminder() {
    const app = await openLicences([LICENCE], { plus: true });
    await waitFor(() => expect(app.notifications.scheduled.has(LICENCE.id)).toBe(true));
    return app;
  }

  it('schedules none for a free user', async () => {
    const { notifications } = await openLicences([LICENCE]);
    expect(await screen.findByText('1 of 3 free licences used')).toBeOnTheScreen();
    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  it('follows an edited expiry date', async () => {
    const { notifications } = await openWithReminder();
    await pressButton(/GBR-OP-1234/);
    pickValue('Expiry date', '2091-03-31');
    await pressButton('Save');
    const expectedReminder = { id: LICENCE.id, triggerAtMs: new Date(2091, 2, 1, 9).getTime() };
    await waitFor(() => expect([...notifications.scheduled.values()]).toMatchObject([expectedReminder]));
  });

  it('cancels the reminder of a deleted licence', async () => {
    const { notifications } = await openWithReminder();
    await pressButton(/GBR-OP-1234/);
    await pressButton('Delete licence');
    await pressButton('Delete');
    await waitFor(() => expect(notifications.cancel).toHaveBeenCalledWith(LICENCE.id));
  });

  it('cancels scheduled and delivered reminders on sign-out', async () => {
    const { notifications, dependencies, user } = await openWithReminder();
    await act(() => removeAccountFromPhone(dependencies, user.id));
    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
    expect(notifications.dismissDelivered).toHaveBeenCalled();
  });

  it('cancels the reminders and keeps the licences when Plus lapses', async () => {
    const { notifications, user } = await openWithReminder();
    await act(() => updateSessionUser({ ...user, plusUntil: '2020-01-01T00:00:00Z' }));
    await waitFor(() => expect(notifications.scheduled.size).toBe(0));
    expect(screen.getByText('GBR-OP-1234')).toBeOnTheScreen();
  });

  it('requests the permission when a Plus user saves an expiry date, and then schedules', async () => {
    const { notifications } = await openLicences([], { plus: true, permission: 'undetermined' });
    await fillNewLicence('2025-03-01', '2090-03-01');
    expect(notifications.requestPermission).not.toHaveBeenCalled();
    await pressButton('Save');
    await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  });

  it('leads to the system settings when notifications are blocked', async () => {
    const { dependencies } = await openLicences([LICENCE], { plus: true, permission: 'blocked' });
    await pressButton(/Notifications are off/);
    expect(dependencies.openSystemSettings).toHaveBeenCalled();
  });

  it('shows a notice, and schedules nothing, within 30 days of expiry', async () => {
    const { notifications } = await openLicences([buildLicence({ expiresOn: getDateFromToday(10) })], { plus: true });
    expect(await screen.findByText(/A licence expires within 30 days/)).toBeOnTheScreen();
    expect(notifications.schedule).not.toHaveBeenCalled();
  });

  it('opens the Licences tab from the notification that launched the app', async () => {
    const notifications = createFakeNotificationAdapter();
    notifications.subscribeToOpen.mockImplementation((listener) => {
      listener();
      return () => undefined;
    });
    await renderSignedInApp({ dependencies: { notifications } });
    expect(navigationRef.getCurrentRoute()?.name).toBe('Licences');
  });
});
