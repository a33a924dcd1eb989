import { useRef } from 'react';

import type { DatePickerProps } from '@/adapters/date-picker/date-picker';
import { PickerSheet } from '@/components/PickerSheet';
import { RADII, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export function BrowserDatePicker(props: DatePickerProps) {
  const { colors, scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValidInput() {
    if (inputRef.current?.reportValidity()) props.onConfirm(inputRef.current.value);
  }

  return (
    <PickerSheet title={props.title} onConfirm={confirmValidInput} onCancel={props.onCancel}>
      <input
        ref={inputRef}
        required
        data-testid="date-picker"
        type={props.mode}
        aria-label={props.title}
        defaultValue={props.initialValue}
        min={props.minimumDate}
        max={props.mode === 'date' ? (props.maximumDate ?? '9999-12-31') : undefined}
        style={{
          margin: '8px 0 12px',
          padding: 14,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.field,
          background: colors.surfaceRaised,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: TEXT_STYLES.heading.fontFamily,
          fontSize: TEXT_STYLES.heading.fontSize,
        }}
      />
    </PickerSheet>
  );
}
