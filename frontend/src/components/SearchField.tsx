import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FLOATING_SHADOW, ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  isFloating?: boolean;
}

export function SearchField({ isFloating, ...inputProps }: SearchFieldProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      style={[
        tw`flex-row items-center rounded-full border border-border bg-surface pl-4 pr-1`,
        isFloating && FLOATING_SHADOW,
      ]}
    >
      <SearchIcon size={ICON_SIZES.medium} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={tw`min-h-12 px-3`}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={XIcon}
          color="textMuted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
