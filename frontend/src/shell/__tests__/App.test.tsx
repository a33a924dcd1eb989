import { act, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/services/api-error';
import { requestConfirmation } from '@/services/dialog';
import { showErrorToast } from '@/services/toast';
import { mockSpotApi } from '@test/discovery';
import { renderApp } from '@test/render-app';

it.each(['Map', 'Spots', 'Fleet', 'Licences', 'Profile'])('shows the %s tab', async (title) => {
  await renderApp();

  expect(screen.getAllByText(title)[0]).toBeOnTheScreen();
});

it('retries from the error toast', async () => {
  const retry = jest.fn();
  // The map shows its own Retry when its requests fail.
  mockSpotApi([]);
  await renderApp();
  act(() => showErrorToast(new ApiError('internal_error', 500), retry));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

it('resolves a cancelled confirmation with false', async () => {
  await renderApp();
  let confirmation;
  act(() => {
    confirmation = requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' });
  });

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await expect(confirmation).resolves.toBe(false);
});
