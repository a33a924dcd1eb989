import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/hooks/use-dependencies';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '12:00';

interface TimeFieldProps extends FieldProps {
  /** HH:mm, without a time zone. */
  value: string | null;
  onChange: (time: string) => void;
  onClear?: () => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { DatePicker } = useDependencies();
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={ClockIcon}
        text={value}
        placeholder={t('common.chooseTime')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          title={fieldProps.label}
          initialValue={value ?? DEFAULT_TIME}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(time);
          }}
        />
      )}
    </>
  );
}
