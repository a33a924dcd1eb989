import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapPadding } from '@/adapters/map/map-adapter';
import { useTheme } from '@/hooks/use-theme';

const SIZE = 32;
const ARMS_PATH = 'M16 3v7M16 22v7M3 16h7M22 16h7';

/** Marks the camera centre of a sibling map that has the same `padding`. */
export function Crosshair({ padding }: { padding?: Partial<MapPadding> }) {
  const { tw, colors } = useTheme();
  return (
    <View
      testID="crosshair"
      style={[tw`absolute inset-0 items-center justify-center`, padding, { pointerEvents: 'none' }]}
    >
      <Svg width={SIZE} height={SIZE} strokeLinecap="round" aria-hidden>
        <Path d={ARMS_PATH} stroke={colors.surface} strokeWidth={4.5} />
        <Path d={ARMS_PATH} stroke={colors.text} strokeWidth={2} />
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={2.2} fill={colors.text} stroke={colors.surface} />
      </Svg>
    </View>
  );
}
