import { screen, waitFor } from '@testing-library/react-native';

import { SWISS_POINT } from '@test/airspace-fixtures';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { typeText } from '@test/screen-actions';
import { renderSignedInApp } from '@test/signed-in-app';

describe('a report', () => {
  it('of a zone is sent with its point', async () => {
    const { server } = await renderSignedInApp();
    await openScreen('Report', SWISS_POINT);
    await typeText('What’s wrong?', 'A heliport is missing.');
    await pressButton('Send report');
    await waitFor(() =>
      expect(server.list('reports')).toMatchObject([{ ...SWISS_POINT, text: 'A heliport is missing.' }]),
    );
  });

  it('requires a text', async () => {
    await renderSignedInApp();
    await openScreen('Report', { ...SWISS_POINT, spotId: 'spot-1', spotName: 'Raven Ridge' });
    await pressButton('Send report');
    expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
  });
});
