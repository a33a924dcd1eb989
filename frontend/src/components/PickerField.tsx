import type { LucideIcon } from 'lucide-react-native';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  icon: LucideIcon;
  /** The formatted value, or null to show `placeholder`. */
  text: string | null;
  placeholder: string;
  onPress: () => void;
  /** Shows a clear button while the field has a value. */
  onClear?: () => void;
}

/** A form field whose value is chosen in a picker or on another screen. */
export function PickerField({ icon: Icon, text, placeholder, onPress, onClear, ...fieldProps }: PickerFieldProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const border = fieldProps.error ? 'border-prohibited' : 'border-border';
  return (
    <Field {...fieldProps}>
      <View style={tw`flex-row items-center rounded-field border bg-surface ${border}`}>
        <Touchable
          aria-label={`${fieldProps.label}, ${text ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={tw`min-h-12 flex-1 flex-row items-center gap-2.5 px-3.5 py-2`}
        >
          <Icon size={ICON_SIZES.medium} color={colors.textMuted} style={tw`shrink-0`} />
          <Text color={text === null ? 'textMuted' : 'text'} style={tw`flex-1`}>
            {text ?? placeholder}
          </Text>
        </Touchable>
        {onClear && text !== null && (
          <IconButton
            icon={XIcon}
            color="textMuted"
            label={`${t('common.clear')}: ${fieldProps.label}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
