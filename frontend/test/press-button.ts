import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button `name`, presses it, and lets the promises of its handler settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // fireEvent returns the handler's promise, which stays pending while a dialog that it opened is unanswered.
  await act(async () => void fireEvent.press(button));
}
