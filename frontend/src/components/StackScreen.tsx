import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  dismissal?: 'back' | 'close';
  /** Defaults to going back. */
  onDismiss?: () => void;
  /** An IconButton at the end of the header. */
  action?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. The children bring their own list or ScreenScrollView. */
export function StackScreen({ title, dismissal = 'back', onDismiss, action, footer, children }: StackScreenProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <View style={[tw`flex-1`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={tw`min-h-14 flex-row items-center gap-2 px-2 py-1`}>
          <IconButton
            icon={dismissal === 'back' ? ChevronLeftIcon : XIcon}
            label={t(`common.${dismissal}`)}
            onPress={onDismiss ?? (() => navigation.goBack())}
          />
          <Text role="heading" variant="heading" numberOfLines={2} style={tw`min-w-0 flex-1 text-center`}>
            {title}
          </Text>
          <View style={tw`min-w-11`}>{action}</View>
        </View>
        <View style={tw`flex-1`}>{children}</View>
        {footer && <View style={tw`gap-2 border-t border-border px-4 py-3`}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
