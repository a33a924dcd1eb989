import { useState } from 'react';

/**
 * Keeps the version of `latest` that the reviewer first saw until `showLatest` is called, so that a refetch never swaps
 * the content under a decision. Changes within one version, such as the zones of a spot, pass through.
 */
export function usePinnedVersion<Item extends { version: number }>(latest: Item) {
  const [pinned, setPinned] = useState(latest);
  const isOutdated = latest.version !== pinned.version;
  return { shown: isOutdated ? pinned : latest, isOutdated, showLatest: () => setPinned(latest) };
}
