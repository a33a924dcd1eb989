import type { PinVerdict } from '@/adapters/map/map-adapter';
import { CLUSTER_BUCKETS, type ClusterBucket, type MarkerImageName } from '@/adapters/map/marker-appearance';
import { type ColorScheme, FONT_FAMILIES, ON_VERDICT_FILL, THEME_COLORS, VERDICT_FILLS } from '@/constants/theme';

export interface MarkerArtwork {
  /** Width and height in points, including the transparent margin that enlarges the touch target. */
  size: number;
  svg: string;
}

type ArtworkEntry = [MarkerImageName, MarkerArtwork];

const TOUCH_TARGET_SIZE = 44;
const OUTLINE_COLOR = '#FFFFFF';

const VERDICT_GLYPHS: Record<PinVerdict, string> = {
  allowed: '<path d="M-6 0.5-2 4.5 6-4" stroke-width="2.4"/>',
  restricted: '<path d="M0-8 8 6H-8z" stroke-width="1.8"/><path d="M0-2.4v3.2M0 3.4v.1" stroke-width="1.8"/>',
  prohibited: '<circle r="7" stroke-width="2.1"/><path d="M-4.8-4.8 4.8 4.8" stroke-width="2.1"/>',
  unknown: '<path d="M-3.8-3.4C-3.2-8 4-7.8 4-3.2 4-.6 0-.4 0 2.2M0 6.2v.1" stroke-width="2.3"/>',
};

function createArtwork(size: number, content: string): MarkerArtwork {
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return {
    size,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`,
  };
}

function drawDisc(radius: number, fill: string, stroke: string, strokeWidth: number): string {
  const shadow = [0.5, 1.5, 2.5].map(
    (spread) => `<circle cy="0.8" r="${radius + strokeWidth / 2 + spread}" fill="${ON_VERDICT_FILL}" opacity="0.07"/>`,
  );
  return `${shadow.join('')}<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function drawPin(verdict: PinVerdict, isUnpublished: boolean): string {
  const color = VERDICT_FILLS[verdict];
  const disc = isUnpublished
    ? `${drawDisc(14, color, ON_VERDICT_FILL, 2.4)}<circle r="14" fill="none" stroke="${OUTLINE_COLOR}" stroke-width="2.4" stroke-dasharray="5.3 3.5"/>`
    : drawDisc(14, color, OUTLINE_COLOR, 2.2);
  return `${disc}<g fill="none" stroke="${ON_VERDICT_FILL}" stroke-linecap="round" stroke-linejoin="round">${VERDICT_GLYPHS[verdict]}</g>`;
}

function listPins(verdict: PinVerdict): ArtworkEntry[] {
  return (['', '-unpublished'] as const).flatMap((suffix): ArtworkEntry[] => {
    const pin = drawPin(verdict, suffix !== '');
    const halo = `<circle r="30" fill="${VERDICT_FILLS[verdict]}" opacity="0.25"/>`;
    return [
      [`pin-${verdict}${suffix}`, createArtwork(TOUCH_TARGET_SIZE, pin)],
      [`pin-${verdict}${suffix}-selected`, createArtwork(60, `${halo}<g transform="scale(1.45)">${pin}</g>`)],
    ];
  });
}

function formatClusterLabel(bucket: ClusterBucket): string {
  if (bucket < 10) return String(bucket);
  return bucket < 1000 ? `${bucket}+` : `${bucket / 1000}k+`;
}

function createCluster(bucket: ClusterBucket, colorScheme: ColorScheme): ArtworkEntry {
  const { surface, accent, text } = THEME_COLORS[colorScheme];
  const radius = 15 + 2 * String(bucket).length;
  const label = `<text y="4.7" text-anchor="middle" font-family="${FONT_FAMILIES.semibold}, Inter" font-size="13" fill="${text}">${formatClusterLabel(bucket)}</text>`;
  return [
    `cluster-${bucket}-${colorScheme}`,
    createArtwork(2 * radius + 10, drawDisc(radius, surface, accent, 2) + label),
  ];
}

function listAccentMarkers(colorScheme: ColorScheme): ArtworkEntry[] {
  const { accent, surface } = THEME_COLORS[colorScheme];
  const drawHalo = (radius: number) => `<circle r="${radius}" fill="${accent}" opacity="0.22"/>`;
  const drawCrosshair = (stroke: string, strokeWidth: number) =>
    `<g fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"><circle r="12"/><path d="M0-18v8M0 10v8M-18 0h8M10 0h8"/><circle r="1.2"/></g>`;
  const contents = [
    ['checked-point', drawHalo(12) + drawCrosshair(surface, 5.5) + drawCrosshair(accent, 2.5)],
    ['vertex', drawDisc(7, OUTLINE_COLOR, accent, 3)],
    ['vertex-selected', drawHalo(20) + drawDisc(10, accent, OUTLINE_COLOR, 3)],
    ['user-position', drawHalo(22) + drawDisc(7.5, accent, OUTLINE_COLOR, 3)],
  ] as const;
  return contents.map(([name, content]) => [`${name}-${colorScheme}`, createArtwork(TOUCH_TARGET_SIZE, content)]);
}

/** The source of the phone's marker PNGs. The browser preview displays the SVG directly. */
export const markerArtworks = Object.fromEntries([
  ...(['allowed', 'restricted', 'prohibited', 'unknown'] as const).flatMap(listPins),
  ...(['light', 'dark'] as const).flatMap((colorScheme) => [
    ...CLUSTER_BUCKETS.map((bucket) => createCluster(bucket, colorScheme)),
    ...listAccentMarkers(colorScheme),
  ]),
]) as Record<MarkerImageName, MarkerArtwork>;
