import { expect, type Page } from '@playwright/test';

import { addCalendarDays, toCalendarDate } from '@/services/calendar-date';

import { createAccount, type Account } from '../e2e/support/api';
import { createDrone, createLicence } from '../e2e/support/wallet';

export const LONGEST_IDENTIFIER = 'W0123456789'.repeat(6).slice(0, 60);

export const getDateFromToday = (dayCount: number) => addCalendarDays(toCalendarDate(new Date()), dayCount);

/** A toast keeps the language in which it opened, and covers the top of the screen. */
export async function waitForToastToClose(page: Page) {
  await expect(page.getByRole('status')).toBeHidden();
}

/** Creates a free account at its limits of drones and licences. */
export async function createPilotWithRecords(): Promise<Account> {
  const account = await createAccount('Sample pilot');
  const registrationNo = 'CHE87astrdge12k8';
  await createDrone(account, { modelId: 'dji-mini-4-pro', registrationNo, serial: '1581F6Z9C0000042' });
  await createDrone(account, { nickname: 'Five inch', weightG: 680 });
  await createLicence(account, {
    type: 'competency',
    authority: 'FOCA',
    number: 'CHE-RP-0000 4821',
    expiresOn: getDateFromToday(1150),
  });
  await createLicence(account, {
    type: 'insurance',
    authority: 'Alpine Mutual',
    number: 'LI-77 203 118',
    expiresOn: getDateFromToday(23),
  });
  await createLicence(account, { authority: 'FOCA', number: registrationNo });
  return account;
}
