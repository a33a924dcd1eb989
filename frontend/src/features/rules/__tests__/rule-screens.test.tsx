import { buildCountryRule } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { mockRules } from '@test/check-app';
import { openScreen, renderApp } from '@test/render-app';
import { buildSpotList } from '@test/spot-fixtures';
import { fireEvent, screen } from '@testing-library/react-native';

it('opens the rule of a searched country', async () => {
  mockRules([buildCountryRule(), buildCountryRule({ countryCode: 'MA', regime: 'banned', published: false })]);
  await renderApp();
  await openScreen('CountryRules');
  fireEvent.changeText(screen.getByLabelText('Search countries'), 'moroc');
  fireEvent.press(await screen.findByRole('button', { name: /Morocco/ }));
  expect(await screen.findByText('Flying for fun is banned everywhere in this country.')).toBeOnTheScreen();
});

it('offers Retry when the rules fail to load', async () => {
  apiMock.onGet('/spots').reply(200, buildSpotList([]));
  apiMock.onGet('/country-rules').networkError();
  await renderApp();
  await openScreen('CountryRule', { countryCode: 'CH' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockRules();
  fireEvent.press(retryButton);
  expect(await screen.findByText('Stay below 120 m')).toBeOnTheScreen();
});
