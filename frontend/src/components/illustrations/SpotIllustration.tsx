import { memo, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { SpotKind } from '@/services/api-schema.gen';

import { composeIllustration } from './compose-illustration';
import { CANVAS_HEIGHT, CANVAS_WIDTH } from './paths';
import { WATER_FILL } from './scene';

interface SpotIllustrationProps {
  kind: SpotKind;
  /** Usually the spot's id. Equal seeds give equal pictures. */
  seed: string;
}

/** A decorative landscape that fills its parent and is cropped like `cover`. */
export const SpotIllustration = memo(function SpotIllustration({ kind, seed }: SpotIllustrationProps) {
  const { palette, layers, isMirrored } = composeIllustration(kind, seed);
  const instanceId = useId();
  const [skyId, waterId] = [`sky${instanceId}`, `water${instanceId}`];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={0.54}>
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
        <LinearGradient id={waterId} x1={0} y1={0} x2={0} y2={0.85}>
          <Stop offset={0} stopColor={palette.waterFar} />
          <Stop offset={1} stopColor={palette.waterNear} />
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${skyId})`} />
      <G
        transform={isMirrored ? `translate(${CANVAS_WIDTH} 0) scale(-1 1)` : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {layers.map(({ path, fill = 'none', opacity, ...style }, index) => (
          // `opacity` would make Android draw each path into an offscreen layer.
          <Path
            key={index}
            d={path}
            fill={fill === WATER_FILL ? `url(#${waterId})` : fill}
            fillOpacity={opacity}
            strokeOpacity={opacity}
            {...style}
          />
        ))}
      </G>
    </Svg>
  );
});
