import { getMarkerImageName } from '../marker-appearance';

const MARKER = { id: 'marker', point: { lat: 0, lng: 0 }, accessibilityLabel: 'Marker' };

it.each([
  [2, 2],
  [9, 9],
  [19, 10],
  [499, 200],
  [25_000, 1000],
])('shows a cluster of %d with the image for %d', (count, bucket) => {
  expect(getMarkerImageName({ ...MARKER, type: 'cluster', count }, 'dark')).toBe(`cluster-${bucket}-dark`);
});

it('keeps the verdict in the image of a selected, unpublished pin', () => {
  const pin = { ...MARKER, type: 'pin', verdict: 'prohibited', isSelected: true, isUnpublished: true } as const;

  expect(getMarkerImageName(pin, 'light')).toBe('pin-prohibited-unpublished-selected');
});
