import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { mockTimeZone, TEST_TIME_ZONES } from '@test/time-zone';

import type { DatePickerProps } from '../date-picker';
import { PhoneDatePicker } from '../PhoneDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const androidPicker = jest.mocked(DateTimePickerAndroid);
const isAndroid = Platform.OS === 'android';

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const props = { mode: 'date', title: 'Issue date', initialValue: '2027-03-01', ...callbacks, ...overrides } as const;
  render(<PhoneDatePicker {...props} />);
  return props;
}

function getNativeProps() {
  return isAndroid ? androidPicker.open.mock.lastCall?.[0] : screen.UNSAFE_getByType(DateTimePicker).props;
}

function confirmInstant(instant: Date) {
  act(() => getNativeProps().onValueChange({ nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } }, instant));
  if (!isAndroid) fireEvent.press(screen.getByText('Done'));
}

beforeEach(() => jest.clearAllMocks());

describe.each(TEST_TIME_ZONES)('in %s', (timeZone) => {
  mockTimeZone(timeZone);

  it('opens on the given day', () => {
    renderPicker();
    expect(getNativeProps()).toMatchObject({ mode: 'date', value: new Date(2027, 2, 1, 12) });
  });

  it('includes the first and the last day of the range', () => {
    renderPicker({ minimumDate: '2027-03-01', maximumDate: '2027-03-01' });
    expect(getNativeProps()).toMatchObject({
      minimumDate: new Date(2027, 2, 1, 0, 0),
      maximumDate: new Date(2027, 2, 1, 23, 59),
    });
  });

  it.each([0, 23])('confirms the local day of an instant at hour %i', (hour) => {
    const { onConfirm } = renderPicker();
    confirmInstant(new Date(2027, 5, 15, hour, 30));
    expect(onConfirm).toHaveBeenCalledWith('2027-06-15');
  });

  it('opens on the given time and confirms the local time', () => {
    const { onConfirm } = renderPicker({ mode: 'time', initialValue: '02:30' });
    const { value } = getNativeProps();
    expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
    confirmInstant(new Date(2021, 0, 12, 7, 5));
    expect(onConfirm).toHaveBeenCalledWith('07:05');
  });
});

it('confirms nothing when it is cancelled', () => {
  const { onConfirm, onCancel } = renderPicker();
  if (isAndroid) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByText('Cancel'));
  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

if (isAndroid) {
  it('does not reopen the dialog when its parent renders again', () => {
    const props = renderPicker();
    screen.rerender(<PhoneDatePicker {...props} onConfirm={jest.fn()} />);
    expect(androidPicker.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog when it unmounts', () => {
    renderPicker();
    screen.unmount();
    expect(androidPicker.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  it('shows the spinner in the language and the scheme of the app', () => {
    renderPicker();
    expect(getNativeProps()).toMatchObject({ display: 'spinner', locale: 'en-GB', themeVariant: 'light' });
  });

  it('confirms the initial value when the spinner was not moved', () => {
    const { onConfirm } = renderPicker();
    fireEvent.press(screen.getByText('Done'));
    expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
  });
}
