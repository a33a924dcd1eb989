import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the field with `label`, replaces its text, and lets the form's validation settle. */
export async function typeInto(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
