import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** YYYY-MM-DD in date mode and HH:mm in time mode, as is the value passed to `onConfirm`. */
  initialValue: string;
  /** `minimumDate` must not be after `maximumDate`. */
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
