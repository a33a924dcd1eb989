import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { countCharacters } from '@/services/text-schema';

import { Field, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows a counter. The input is never truncated, so pasted text is not lost. */
  characterLimit?: number;
  /** A unit or a button at the end of the input. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-accent' : 'border-border';
  const characterCount = countCharacters(inputProps.value ?? '');
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={tw`rounded-field border bg-surface ${error ? 'border-prohibited' : validBorder}`}>
        <View style={tw`flex-row items-center`}>
          <TextInput
            aria-label={label}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={tw`px-3.5 py-3 ${inputProps.multiline ? 'min-h-28' : 'min-h-12'}`}
            {...inputProps}
          />
          {accessory}
        </View>
        {characterLimit !== undefined && (
          <Text
            variant="secondary"
            color={characterCount > characterLimit ? 'prohibited' : 'textMuted'}
            style={tw`px-3.5 pb-2 text-right`}
          >
            {characterCount} / {characterLimit}
          </Text>
        )}
      </View>
    </Field>
  );
}
