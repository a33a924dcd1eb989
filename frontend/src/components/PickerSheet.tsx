import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/use-theme';

import { Button } from './Button';
import { Text } from './Text';

interface PickerSheetProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The modal frame of a picker that has no dialog of its own. */
export function PickerSheet({ title, onConfirm, onCancel, children }: PickerSheetProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <View style={[tw`flex-1 justify-end bg-black/55`, { paddingBottom: insets.bottom }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onCancel} style={tw`absolute inset-0`} />
        <View style={tw`m-3 gap-2 rounded-sheet border border-border bg-surface p-5`}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
          <Button label={t('common.done')} onPress={onConfirm} />
          <Button label={t('common.cancel')} variant="plain" isCompact onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}
