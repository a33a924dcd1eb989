import { memo, useEffect, useState } from 'react';
import { Image, Platform } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { convertToLatLng } from './google-coordinates';
import type { MapPoint } from './map-adapter';
import type { MarkerImageName } from './marker-appearance';
import { markerImages } from './marker-images.gen';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** The time that the map gets to draw a loaded image before the marker is frozen. */
const TRACKING_AFTER_LOAD_MS = 300;

type ImageMarkerProps = Omit<MapMarkerProps, 'image'> & { image: number };

/** Android clips view children and ignores the saturation of `pinColor`, so it takes the bundled image as a prop. */
function AndroidImageMarker(props: ImageMarkerProps) {
  return <Marker {...props} tracksViewChanges={false} />;
}

/** iOS loads the `image` and `icon` props through `RCTBridge.currentBridge`, which is nil in React Native 0.86. */
function IosImageMarker({ image, ...props }: ImageMarkerProps) {
  const [isLoaded, setIsLoaded] = useState(false);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    if (!isLoaded) return;
    const timer = setTimeout(() => setIsTracking(false), TRACKING_AFTER_LOAD_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  return (
    <Marker {...props} tracksViewChanges={isTracking}>
      <Image source={image} onLoad={() => setIsLoaded(true)} />
    </Marker>
  );
}

const ImageMarker = Platform.OS === 'ios' ? IosImageMarker : AndroidImageMarker;

interface GoogleMarkerProps extends MapPoint {
  id?: string;
  imageName: MarkerImageName;
  zIndex: number;
  accessibilityLabel?: string;
}

export const GoogleMarker = memo(function GoogleMarker(props: GoogleMarkerProps) {
  return (
    <ImageMarker
      // An untracked marker does not redraw, so a new image needs a remount.
      key={props.imageName}
      identifier={props.id}
      coordinate={convertToLatLng(props)}
      image={markerImages[props.imageName]}
      anchor={CENTER_ANCHOR}
      zIndex={props.zIndex}
      tappable={props.id !== undefined}
      accessibilityLabel={props.accessibilityLabel}
    />
  );
});
