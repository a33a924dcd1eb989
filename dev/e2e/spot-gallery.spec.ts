import { expect } from '@playwright/test';

import { openApp } from './support/app';
import { createGallerySpot } from './support/discovery';
import { test } from './support/review-fixtures';

test('the gallery swipes to the second photo', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.7, lng: 125.7 });
  await openApp(page, { path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Photo 1 of 2' }).hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('the second photo opens full screen', async ({ page, pilot }) => {
  const spot = await createGallerySpot(pilot, { lat: -23.7, lng: 126.2 });
  await openApp(page, { path: `/spots/${spot.id}` });

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 0.9 });
});
