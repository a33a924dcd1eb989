import { useTranslation } from 'react-i18next';

import type { MapLine, MapMarker, MapPoint, MapPolygon } from '@/adapters/map/map-adapter';
import { convertToPoint, type Position } from '@/features/legality/geodesy';
import { sortByDistance } from '@/features/map/geometry';
import { useTheme } from '@/hooks/use-theme';

import type { Outline } from '../outline';
import type { ZoneShape } from './use-zone-shape';

/** An imported zone can have thousands of vertices, so only those nearest to the centre of the map get a marker. */
const MAX_VERTEX_MARKER_COUNT = 60;
const STROKE_WIDTH = 2.5;
const HIGHLIGHT_WIDTH = 4;

export function getVertexIndex(marker: MapMarker): number | null {
  const index = /^vertex-(\d+)$/.exec(marker.id)?.[1];
  return index === undefined ? null : Number(index);
}

/** Returns the edge that the next vertex splits. */
function getNextEdge({ vertices, selectedIndex }: Outline): MapPoint[] {
  if (selectedIndex === null || vertices.length < 2) return [];
  return [selectedIndex, (selectedIndex + 1) % vertices.length].map((index) =>
    convertToPoint(vertices[index] as Position),
  );
}

/** Converts the edited shape to map overlays. */
export function useOutlineOverlays({ kind, outline, rings, problem }: ZoneShape, mapCenter: MapPoint) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  function createPointMarkers(id: 'crossing' | 'center', position?: Position | null): MapMarker[] {
    if (!position) return [];
    return [
      { type: 'checkedPoint', id, point: convertToPoint(position), accessibilityLabel: t(`review.outline.${id}`) },
    ];
  }

  function createVertexMarkers(): MapMarker[] {
    const points = outline.vertices.map((vertex, index) => ({ ...convertToPoint(vertex), index }));
    return sortByDistance(points, mapCenter)
      .slice(0, MAX_VERTEX_MARKER_COUNT)
      .sort((first, second) => first.item.index - second.item.index)
      .map(({ item: { index, ...point } }) => ({
        type: 'vertex',
        id: `vertex-${index}`,
        point,
        isSelected: index === outline.selectedIndex,
        accessibilityLabel: t('review.outline.vertex', { number: index + 1 }),
      }));
  }

  const color = problem ? colors.prohibited : colors.accent;
  const polygon: MapPolygon = {
    id: 'edited-zone',
    rings,
    strokeColor: color,
    strokeWidth: STROKE_WIDTH,
    fillColor: `${color}2E`,
  };
  const edge = kind === 'polygon' ? getNextEdge(outline) : [];
  const edgeLine: MapLine = {
    id: 'next-edge',
    points: edge,
    strokeColor: colors.text,
    strokeWidth: HIGHLIGHT_WIDTH,
    isDashed: true,
  };
  const shapeMarkers = kind === 'polygon' ? createVertexMarkers() : createPointMarkers('center', outline.circleCenter);
  return {
    polygons: [polygon],
    lines: edge.length > 0 ? [edgeLine] : [],
    markers: [...createPointMarkers('crossing', problem?.position), ...shapeMarkers],
  };
}
