import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { PickerSheet } from '@/components/PickerSheet';
import { useTheme } from '@/hooks/use-theme';
import { toCalendarDate, toLocalInstant, toTimeOfDay } from '@/services/calendar-date';
import { LOCALE_TAGS } from '@/services/format';
import { getLanguage } from '@/services/i18n';
import { logError, runInBackground } from '@/services/logger';

import type { DatePicker, DatePickerProps } from './date-picker';

/** A day without a clock change, on which every time of day exists. */
const TIME_REFERENCE_DATE = '2021-01-12';

function toInstant(mode: DatePickerProps['mode'], value: string): Date {
  return mode === 'date' ? toLocalInstant(value) : toLocalInstant(TIME_REFERENCE_DATE, value);
}

function toValue(mode: DatePickerProps['mode'], instant: Date): string {
  return mode === 'date' ? toCalendarDate(instant) : toTimeOfDay(instant);
}

function buildNativeOptions({ mode, minimumDate, maximumDate }: DatePickerProps, value: string) {
  return {
    mode,
    value: toInstant(mode, value),
    minimumDate: minimumDate ? toLocalInstant(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? toLocalInstant(maximumDate, '23:59') : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const { mode } = props;
  const confirm = useEffectEvent((instant: Date) => props.onConfirm(toValue(mode, instant)));
  const cancel = useEffectEvent(() => props.onCancel());
  const getOptions = useEffectEvent(() => buildNativeOptions(props, props.initialValue));

  // The library's component reopens the dialog, and resets its selection, whenever a prop changes identity.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      onValueChange: (_event, instant) => confirm(instant),
      onDismiss: () => cancel(),
      onError(error) {
        logError('open date picker', error);
        cancel();
      },
    });
    return () => runInBackground('dismiss date picker', DateTimePickerAndroid.dismiss(mode));
  }, [mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { tw, scheme } = useTheme();
  const [value, setValue] = useState(props.initialValue);
  return (
    <PickerSheet title={props.title} onConfirm={() => props.onConfirm(value)} onCancel={props.onCancel}>
      <DateTimePicker
        {...buildNativeOptions(props, value)}
        display="spinner"
        locale={LOCALE_TAGS[getLanguage()]}
        themeVariant={scheme}
        onValueChange={(_event, instant) => setValue(toValue(props.mode, instant))}
        style={tw`self-center`}
      />
    </PickerSheet>
  );
}

export const PhoneDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
