import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. Its container draws the border and the focus state. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { tw, colors, scheme } = useTheme();
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        tw`min-w-0 flex-1`,
        { fontFamily, fontSize, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
