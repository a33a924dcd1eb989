import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const WIDTH = 40;
/** The tip is at half of this height, so centring the drawing puts it on the centre of the map. */
const HEIGHT = 104;
const PIN_PATH = 'M20 52C17 42 3 32 3 19a17 17 0 0 1 34 0c0 13-14 23-17 33Z';

export function FixedMapPin() {
  const { tw, colors } = useTheme();
  return (
    <View style={[tw`absolute inset-0 items-center justify-center`, { pointerEvents: 'none' }]}>
      <Svg width={WIDTH} height={HEIGHT} aria-hidden>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={7} fill={colors.accent} opacity={0.25} />
        <Path d={PIN_PATH} fill={colors.accent} stroke={colors.surface} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={WIDTH / 2} cy={19} r={6} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
