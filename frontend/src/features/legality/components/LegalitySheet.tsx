import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapLine } from '@/adapters/map/map-adapter';
import { FLOATING_SHADOW } from '@/constants/theme';
import { setPlannedTime } from '@/features/planning/store';
import { useTheme } from '@/hooks/use-theme';

import type { CheckedPoint } from '../checked-point';
import { CheckContent } from './CheckContent';

/** The share of its parent's height that the sheet covers when it opens. */
export const SHEET_HEIGHT_FRACTION = 0.62;
const SNAP_POINTS = [`${SHEET_HEIGHT_FRACTION * 100}%`, '100%'];

interface LegalitySheetProps {
  point: CheckedPoint;
  onClose: () => void;
  /** Receives the line to the nearest zone, and no line when the sheet unmounts. */
  onLinesChange: (lines: MapLine[]) => void;
}

function useCloseOnAndroidBack(onClose: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
}

export function LegalitySheet({ point, onClose, onLinesChange }: LegalitySheetProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useCloseOnAndroidBack(onClose);
  // The next check must start at the current time.
  useEffect(() => () => setPlannedTime(null), []);

  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      enablePanDownToClose
      topInset={insets.top}
      onClose={onClose}
      // The default groups the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('legality.title')}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={[tw`rounded-t-sheet border-t border-border bg-background`, FLOATING_SHADOW]}
    >
      <BottomSheetScrollView testID="legality-sheet" contentContainerStyle={tw`gap-3 px-4 pb-8`}>
        <CheckContent key={`${point.lat},${point.lng}`} point={point} onClose={onClose} onLinesChange={onLinesChange} />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetHandle() {
  const { tw } = useTheme();
  return <View style={tw`mb-3 mt-2 h-1 w-10 self-center rounded-full bg-textMuted/40`} />;
}
