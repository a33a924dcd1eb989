import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DatePickerProps } from '@/adapters/date-picker/date-picker';

/** Renders its props on a view with the test id `date-picker`. */
export function FakeDatePicker(props: DatePickerProps) {
  return <View testID="date-picker" {...props} />;
}

/** Opens the DateField or TimeField with `label` and confirms `value`. */
export function pickValue(label: string, value: string): void {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label},`) }));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', value);
}
