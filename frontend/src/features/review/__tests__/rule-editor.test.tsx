import { act, screen } from '@testing-library/react-native';

import { invalidateEventData } from '@/features/live/invalidation';
import type { CountryRule } from '@/services/api-schema.gen';
import { buildCountryRule, buildZoneSource } from '@test/airspace-fixtures';
import { apiMock, buildErrorBody } from '@test/api-mock';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { listReviewBodies, renderReviewerApp } from '@test/reviewer-app';
import { typeText, waitUntilClosed } from '@test/screen-actions';

const ALTITUDE_LABEL = 'Altitude limit (metres above ground)';

function serveRule(fields: Partial<CountryRule>) {
  apiMock.onGet('/country-rules').reply(200, { items: [buildCountryRule({ version: 2, ...fields })] });
}

async function openRuleEditor(fields: Partial<CountryRule>) {
  serveRule(fields);
  apiMock.onGet('/zone-sources').reply(200, { items: [buildZoneSource({ partial: true })] });
  apiMock.onPut('/review/country-rules/CH').reply(200, {});
  await renderReviewerApp();
  await openScreen('RuleEditor', { countryCode: 'CH' });
  await screen.findByText('Swiss drone zones');
}

it('warns before publishing a country without complete official zones', async () => {
  await openRuleEditor({ published: false });
  await pressButton('Publish rule');
  expect(await screen.findByText(/may be told Allowed where flying is illegal/)).toBeOnTheScreen();
  expect(listReviewBodies('put')).toEqual([]);
});

it('withdraws a rule together with its edits', async () => {
  await openRuleEditor({ published: true });
  await typeText(ALTITUDE_LABEL, '100');
  await pressButton('Withdraw rule');
  await pressButton('Withdraw');
  await waitUntilClosed();
  expect(listReviewBodies('put')).toMatchObject([{ version: 2, published: false, defaultMaxAltitudeM: 100 }]);
});

it('does not publish again a rule that an import has withdrawn', async () => {
  await openRuleEditor({ published: true });
  await typeText(ALTITUDE_LABEL, '100');
  serveRule({ published: false });
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Publish rule' });
  expect(listReviewBodies('put')).toEqual([]);
});

it('requires an altitude limit of a published rule', async () => {
  await openRuleEditor({ published: true });
  await typeText(ALTITUDE_LABEL, '');
  await pressButton('Save');
  expect(await screen.findByText('A published rule needs an altitude limit.')).toBeOnTheScreen();
});

it('offers no publication for a country that bans drones', async () => {
  await openRuleEditor({ published: false, regime: 'banned' });
  expect(screen.queryByRole('button', { name: 'Publish rule' })).toBeNull();
});

it('blocks saving over the edit of another reviewer', async () => {
  await openRuleEditor({ published: true });
  serveRule({ version: 3 });
  await act(async () => invalidateEventData({ type: 'country_rules' }));
  await screen.findByText('Show the latest version');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('sends the current values on Retry', async () => {
  await openRuleEditor({ published: true });
  apiMock.onPut('/review/country-rules/CH').reply(503, buildErrorBody('unavailable'));
  await typeText(ALTITUDE_LABEL, '100');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Retry' });
  await typeText(ALTITUDE_LABEL, '90');
  await pressButton('Retry');
  expect(listReviewBodies('put')).toMatchObject([{ defaultMaxAltitudeM: 100 }, { defaultMaxAltitudeM: 90 }]);
});
