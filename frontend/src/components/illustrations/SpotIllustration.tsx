import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { SpotKind } from '@/services/api-schema.gen';

interface SpotIllustrationProps {
  kind: SpotKind;
  /** Usually the spot's id. Equal seeds give equal pictures. */
  seed: string;
}

/** A decorative landscape that fills its parent and is cropped like `cover`. */
export function SpotIllustration(_props: SpotIllustrationProps) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice" aria-hidden>
      <Rect width={400} height={300} fill="#D79A94" />
      <Circle cx={240} cy={110} r={24} fill="#FBE9E2" />
      <Path d="M0 170l90-50 80 50 90-30 140 40v120H0z" fill="#8D6490" />
      <Path d="M0 230l120-30 110 35 170-25v90H0z" fill="#3A3060" />
    </Svg>
  );
}
