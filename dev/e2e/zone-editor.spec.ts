import { expect } from '@playwright/test';

import type { ZonePage } from '@/services/api-schema.gen';

import { openApp } from './support/app';
import { pressButton } from './support/buttons';
import { getPin } from './support/discovery';
import { test } from './support/review-fixtures';
import { openCard, openProfileRow, tapPickerMap, typeCoordinates } from './support/submission-actions';
import { createApprovedSpot, createUniqueName, getOutbackPoint } from './support/submissions';
import { deleteZone } from './support/zones';

test('a zone drawn over a green spot turns its pin red on another open map', async ({
  page,
  otherPage,
  pilot,
  reviewer,
}) => {
  const point = getOutbackPoint(13);
  const spot = await createApprovedSpot(pilot, point);
  const zoneName = createUniqueName('Test range');
  await openApp(otherPage, { position: point });
  await expect(getPin(otherPage, spot.name)).toHaveAttribute('data-image', 'pin-allowed');
  await openProfileRow(page, reviewer, 'Zones');

  await pressButton(page, 'Draw a zone');
  await typeCoordinates(page, point);
  await tapPickerMap(page, [
    [-90, 70],
    [90, 70],
    [0, -90],
  ]);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Name' }).fill(zoneName);
  await page.getByRole('radio', { name: 'Prohibited' }).click();
  await page.getByRole('textbox', { name: 'Authority' }).fill('Range control');
  await pressButton(page, 'Save zone');

  await expect(getPin(otherPage, spot.name)).toHaveAttribute('data-image', 'pin-prohibited');
  await pressButton(otherPage, 'Check here');
  await expect(otherPage.getByTestId('legality-sheet').getByText(zoneName)).toBeVisible();
  const zone = (await reviewer.api.get<ZonePage>('/review/zones')).data.items.find(({ name }) => name === zoneName);
  await reviewer.api.delete(`/review/zones/${zone?.id}`, { params: { version: zone?.version } });
});

test('a crossing that only the server finds is explained on the map', async ({ page, reviewer, addZone }) => {
  const zone = await addZone({ vertexCount: 400 });
  await openProfileRow(page, reviewer, 'Zones');
  await openCard(page, zone.name);
  // The second vertex follows the first one, across the outline.
  await tapPickerMap(page, [
    [170, 0],
    [-170, 0],
  ]);

  await pressButton(page, 'Next');
  await pressButton(page, 'Save zone');

  await expect(page.getByText('The outline crosses itself at the marked spot.')).toBeVisible();
});

test('the editor says that another reviewer has deleted the zone', async ({ page, reviewer, addZone }) => {
  const zone = await addZone();
  await openProfileRow(page, reviewer, 'Zones');
  await openCard(page, zone.name);
  await pressButton(page, 'Next');

  await deleteZone(reviewer, zone.id);

  await expect(page.getByText('This zone has been deleted.')).toBeVisible();
});
