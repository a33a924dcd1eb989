import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';
import { useFormatter } from '@/hooks/use-formatter';
import { toCalendarDate } from '@/services/calendar-date';
import { getServerTimeMs } from '@/services/server-clock';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** Every date is YYYY-MM-DD. */
  value: string | null;
  onChange: (date: string) => void;
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: string;
  maximumDate?: string;
}

/** Returns `value`, or today without one, clamped to the range. */
function getInitialDate({ value, minimumDate, maximumDate }: DateFieldProps): string {
  const date = value ?? toCalendarDate(new Date(getServerTimeMs()));
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function DateField(props: DateFieldProps) {
  const { value, onChange, placeholder, minimumDate, maximumDate, ...fieldProps } = props;
  const { DatePicker } = useDependencies();
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatter();
  const [initialDate, setInitialDate] = useState<string | null>(null);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={CalendarIcon}
        text={value && formatCalendarDate(value)}
        placeholder={placeholder ?? t('common.chooseDate')}
        onPress={() => setInitialDate(getInitialDate(props))}
      />
      {initialDate !== null && (
        <DatePicker
          mode="date"
          title={fieldProps.label}
          initialValue={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onCancel={() => setInitialDate(null)}
          onConfirm={(date) => {
            setInitialDate(null);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
