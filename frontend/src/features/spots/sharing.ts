import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { formatCoordinates } from '@/features/search/coordinates';
import { createCheckLink, createSpotLink } from '@/navigation/linking';
import type { Spot } from '@/services/api-schema.gen';
import { playSelectionHaptic } from '@/services/haptics';
import { i18n } from '@/services/i18n';
import { logError, runInBackground } from '@/services/logger';
import { showToast } from '@/services/toast';

async function copyText(text: string, confirmation: string): Promise<void> {
  await setStringAsync(text);
  playSelectionHaptic();
  showToast({ message: confirmation });
}

/** A shared text has no verdict: it would be read later, when the verdict may have changed. */
function shareText(lines: string[]): void {
  const message = lines.join('\n');
  const share = Share.share({ message }).catch((error: unknown) => {
    logError('open share sheet', error);
    return copyText(message, i18n.t('spots.linkCopied'));
  });
  runInBackground('share', share);
}

export function shareSpot(spot: Pick<Spot, 'id' | 'name' | 'lat' | 'lng'>): void {
  shareText([i18n.t('spots.shareSpot', { name: spot.name }), formatCoordinates(spot), createSpotLink(spot.id)]);
}

export function shareCheck(point: MapPoint): void {
  shareText([i18n.t('spots.shareCheck'), formatCoordinates(point), createCheckLink(point)]);
}

export function copyCoordinates(point: MapPoint): void {
  runInBackground('copy coordinates', copyText(formatCoordinates(point), i18n.t('spots.coordinatesCopied')));
}

/** Opens the user's maps app on Android, and Apple Maps on iOS. */
export function openDirections({ lat, lng }: MapPoint): void {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const url =
    Platform.OS === 'android' ? `geo:${destination}?q=${destination}` : `https://maps.apple.com/?daddr=${destination}`;
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('spots.noMapsApp'), isError: true }));
}
