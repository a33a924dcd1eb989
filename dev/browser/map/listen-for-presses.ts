import type { Map as LeafletMap } from 'leaflet';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { normalizePoint } from '@/adapters/map/map-camera';

const LONG_PRESS_DELAY_MS = 500;

/** Reports clicks as presses, and a held pointer or a right click as a long press. Returns the unsubscribe function. */
export function listenForPresses(
  map: LeafletMap,
  onPress: (point: MapPoint) => void,
  onLongPress: (point: MapPoint) => void,
): () => void {
  const subscription = new AbortController();
  const listenerOptions = { signal: subscription.signal };
  let timerId: number | undefined;
  let isLongPress = false;

  const cancelTimer = () => window.clearTimeout(timerId);
  const reportLongPress = (event: MouseEvent) => {
    if (isLongPress) return;
    isLongPress = true;
    onLongPress(normalizePoint(map.mouseEventToLatLng(event)));
  };
  const startTimer = (event: PointerEvent) => {
    cancelTimer();
    isLongPress = false;
    if (event.isPrimary) timerId = window.setTimeout(() => reportLongPress(event), LONG_PRESS_DELAY_MS);
  };

  map.getContainer().addEventListener('pointerdown', startTimer, listenerOptions);
  window.addEventListener('pointerup', cancelTimer, listenerOptions);
  window.addEventListener('pointercancel', cancelTimer, listenerOptions);
  const handlers: Parameters<LeafletMap['on']>[0] = {
    dragstart: cancelTimer,
    contextmenu: ({ originalEvent }) => reportLongPress(originalEvent),
    click: ({ latlng }) => !isLongPress && onPress(normalizePoint(latlng)),
  };
  map.on(handlers);
  return () => {
    cancelTimer();
    subscription.abort();
    map.off(handlers);
  };
}
