import { expect } from '@playwright/test';

import { API_URL, createAccount } from './support/api';
import { openApp, openTab } from './support/app';
import { pressButton } from './support/buttons';
import { getPin } from './support/discovery';
import { test } from './support/review-fixtures';
import { signIn } from './support/session';
import { fillSpotForm, openProfileRow, typeCoordinates } from './support/submission-actions';
import {
  createApprovedSpot,
  createPendingSpot,
  createUniqueName,
  getOutbackPoint,
  listOwnSpots,
  rejectSpot,
} from './support/submissions';

test('acceptance 5: a spot with 2 photos is Pending in My submissions and hidden from another account', async ({
  page,
  otherPage,
  pilot,
}) => {
  const point = getOutbackPoint(0);
  const name = createUniqueName('Salt Lake');
  const neighbour = await createApprovedSpot(pilot, { ...point, lat: point.lat + 0.005 });
  await openProfileRow(page, pilot, 'My submissions');

  await fillSpotForm(page, point, name);
  await pressButton(page, 'Submit for review');

  await expect(page.getByTestId('submission').filter({ hasText: name })).toContainText('Pending');
  const spot = (await listOwnSpots(pilot)).find((candidate) => candidate.name === name);
  expect(spot).toMatchObject({ ...point, status: 'pending', photoIds: [expect.any(String), expect.any(String)] });
  const otherPilot = await createAccount();
  await signIn(otherPage, otherPilot);
  await openApp(otherPage, { position: point });
  await expect(getPin(otherPage, neighbour.name)).toBeVisible();
  await expect(getPin(otherPage, name)).toHaveCount(0);
  await expect(otherPilot.api.get(`/spots/${spot?.id}`)).rejects.toMatchObject({ status: 404 });
});

test('a draft keeps its step, text and photos across a restart', async ({ page, pilot }) => {
  const point = getOutbackPoint(1);
  await openProfileRow(page, pilot, 'My submissions');
  await fillSpotForm(page, point, 'Dry Creek');

  await openApp(page, { position: point });
  await openTab(page, 'Profile');
  await pressButton(page, /^My submissions/);
  await pressButton(page, /^Dry Creek/);
  await expect(page.getByText('2 of 6 photos')).toBeVisible();
  await pressButton(page, 'Submit for review');

  await expect(page.getByTestId('submission')).toContainText('Pending');
  expect(await listOwnSpots(pilot)).toMatchObject([{ ...point, name: 'Dry Creek', styles: ['cinematic'] }]);
  await expect(page.getByText('Draft · not submitted yet')).toBeHidden();
});

test('a spot that is added offline is sent after reconnecting', async ({ page, context, pilot }) => {
  await openProfileRow(page, pilot, 'My submissions');
  await expect(page.getByText('No spots submitted yet')).toBeVisible();
  await context.setOffline(true);

  await fillSpotForm(page, getOutbackPoint(2), 'Far Ridge');
  await pressButton(page, 'Submit for review');
  await expect(page.getByTestId('submission')).toContainText('Waiting to sync');
  expect(await listOwnSpots(pilot)).toEqual([]);
  await context.setOffline(false);

  await expect(page.getByTestId('submission')).toContainText('Pending');
  expect((await listOwnSpots(pilot))[0]?.photoIds).toHaveLength(2);
});

test('a failed upload keeps the submission for a retry', async ({ page, pilot }) => {
  await openProfileRow(page, pilot, 'My submissions');
  await fillSpotForm(page, getOutbackPoint(3), 'Windy Gap');
  await page.route(`${API_URL}/media`, (route) => route.abort());

  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('alert').getByText('1 change is safe on this phone')).toBeVisible();
  await page.unroute(`${API_URL}/media`);

  await expect(page.getByTestId('submission')).toContainText('Pending', { timeout: 60_000 });
  expect((await listOwnSpots(pilot))[0]?.photoIds).toHaveLength(2);
});

test('a pin within 50 m of an approved spot warns and still continues', async ({ page, pilot }) => {
  const point = getOutbackPoint(4);
  const existing = await createApprovedSpot(pilot, point);
  await openProfileRow(page, pilot, 'My submissions');

  await pressButton(page, 'Add spot');
  await typeCoordinates(page, { ...point, lat: point.lat + 0.0003 });

  await expect(page.getByText(`${existing.name} is 33 m away`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next: details' })).toBeEnabled();
});

test('a rejected spot shows the reason', async ({ page, pilot }) => {
  await rejectSpot(await createPendingSpot(pilot, getOutbackPoint(6)), 'Say where to park.');

  await openProfileRow(page, pilot, 'My submissions');

  await expect(page.getByTestId('submission')).toContainText('Say where to park.');
});

test('a rejected spot is pending again after an edit', async ({ page, pilot }) => {
  const point = getOutbackPoint(5);
  const spot = await createPendingSpot(pilot, point);
  await rejectSpot(spot, 'Say where to park.');
  await openProfileRow(page, pilot, 'My submissions');

  await pressButton(page, 'Edit and resubmit');
  await pressButton(page, 'Next: details');
  await page.getByRole('textbox', { name: 'Description' }).fill('Park at the cattle grid.');
  await pressButton(page, 'Next: photos');
  await pressButton(page, 'Submit for review');

  await expect(page.getByTestId('submission')).toContainText('Pending');
  expect(await listOwnSpots(pilot)).toMatchObject([{ id: spot.id, ...point, status: 'pending', rejectReason: null }]);
});
