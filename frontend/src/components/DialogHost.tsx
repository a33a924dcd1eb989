import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATIONS_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { useDialogStore } from '@/services/dialog';

import { Button } from './Button';
import { Text } from './Text';

/** An overlay instead of a native Modal: iOS cannot present a picker while a Modal is being dismissed. */
export function DialogHost() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dialog = useDialogStore((state) => state.dialog);

  useEffect(() => {
    if (!dialog) return;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dialog.close(null);
      return true;
    });
    return () => subscription.remove();
  }, [dialog]);

  if (!dialog) return null;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATIONS_MS.short)}
      style={[tw`absolute inset-0 justify-end bg-black/55`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={() => dialog.close(null)} style={tw`absolute inset-0`} />
      <View
        role="dialog"
        aria-modal
        aria-label={dialog.title}
        style={tw`m-3 shrink rounded-sheet border border-border bg-surface`}
      >
        <ScrollView bounces={false} contentContainerStyle={tw`gap-2 p-5`}>
          <Text role="heading" variant="title">
            {dialog.title}
          </Text>
          {dialog.message ? <Text color="textMuted">{dialog.message}</Text> : null}
          <View style={tw`mt-3 gap-2`}>
            {dialog.choices.map(({ label, variant = 'secondary' }, index) => (
              <Button key={label} label={label} variant={variant} onPress={() => dialog.close(index)} />
            ))}
            <Button
              label={dialog.cancelLabel ?? t('common.cancel')}
              variant="plain"
              isCompact
              onPress={() => dialog.close(null)}
            />
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}
