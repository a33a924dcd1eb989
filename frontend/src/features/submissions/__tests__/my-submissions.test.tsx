import { screen, waitFor } from '@testing-library/react-native';

import { pickMediaFiles } from '@/features/media/pick-media';
import { pressButton } from '@test/press-button';
import { openScreen } from '@test/render-app';
import { renderSignedInApp } from '@test/signed-in-app';
import { buildSpot } from '@test/spot-fixtures';

jest.mock('@/features/media/pick-media');

beforeEach(() => jest.mocked(pickMediaFiles).mockReset().mockResolvedValue([]));

async function openSubmission(fields: Parameters<typeof buildSpot>[0]) {
  const app = await renderSignedInApp({ records: { spots: [buildSpot({ photoIds: ['a'], ...fields })] } });
  await openScreen('MySubmissions');
  await screen.findByText('Raven Ridge');
  return app;
}

it('shows the reason of a rejection', async () => {
  await openSubmission({ status: 'rejected', rejectReason: 'The pin is in a garden.' });
  expect(screen.getByText('The pin is in a garden.')).toBeOnTheScreen();
});

it('deletes a pending spot after a confirmation', async () => {
  const { server } = await openSubmission({ status: 'pending' });
  await pressButton('Delete Raven Ridge');
  await pressButton('Delete');
  await waitFor(() => expect(server.list('spots')).toEqual([]));
});

it('offers no deletion of an approved spot', async () => {
  await openSubmission({ status: 'approved' });
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

it('warns before an approved spot is edited', async () => {
  await openSubmission({ status: 'approved' });
  await pressButton('Edit');
  expect(await screen.findByText(/hidden from other pilots until/)).toBeOnTheScreen();
});

it('does not submit an unchanged spot', async () => {
  await openSubmission({ status: 'pending' });
  await pressButton('Edit');
  await pressButton('Next: details');
  await pressButton('Next: photos');
  expect(await screen.findByRole('button', { name: 'Submit for review' })).toBeDisabled();
});
