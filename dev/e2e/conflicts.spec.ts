import { expect, test } from '@playwright/test';

import { createAccount } from './support/api';
import { pressButton } from './support/buttons';
import { createDrone, listNicknames, openSignedInTab, renameDroneOffline } from './support/wallet';

test('an offline edit that a later one superseded can still be applied', async ({ page }) => {
  const account = await createAccount();
  const { id: droneId } = await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await renameDroneOffline(page, 'Renamed offline');
  await createDrone(account, { nickname: 'Renamed elsewhere' }, droneId);
  await page.context().setOffline(false);

  await expect(page.getByText('Renamed elsewhere')).toBeVisible();
  await pressButton(page, 'Use mine');
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});

test('an offline edit of a drone that was deleted elsewhere is saved as new', async ({ page }) => {
  const account = await createAccount();
  const { id: droneId } = await createDrone(account);
  await openSignedInTab(page, account, 'Fleet');
  await renameDroneOffline(page, 'Renamed offline');
  await account.api.delete(`/drones/${droneId}`);
  await page.context().setOffline(false);

  await pressButton(page, 'Save as new');
  await expect.poll(() => listNicknames(account)).toEqual(['Renamed offline']);
});
