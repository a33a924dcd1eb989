import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTheme } from '@/hooks/use-theme';

interface SheetProps {
  label: string;
  /** The share of its parent's height that the sheet covers when it opens. */
  heightFraction: number;
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

function SheetHandle() {
  const { tw } = useTheme();
  return <View style={tw`mb-3 mt-2 h-1 w-10 self-center rounded-full bg-textMuted/40`} />;
}

/** A scrolling bottom sheet that is open while it is mounted. A swipe down and Android back close it. */
export function Sheet({ label, heightFraction, onClose, testID, children }: SheetProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const snapPoints = useMemo(() => [`${heightFraction * 100}%`, '100%'], [heightFraction]);
  useAndroidBack(true, onClose);
  return (
    <BottomSheet
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={onClose}
      // The default groups the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={label}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={[tw`rounded-t-sheet border-t border-border bg-background`, FLOATING_SHADOW]}
    >
      <BottomSheetScrollView
        testID={testID}
        contentContainerStyle={tw.style('gap-3 px-4', { paddingBottom: insets.bottom + 24 })}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
