import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useRef } from 'react';

import type { MapLayer } from '@/adapters/map/map-adapter';
import type { ColorScheme } from '@/constants/theme';

import { getLoadedTile, loadTile } from './base-map-loader';
import { getTileFileName, TILE_ZOOMS } from './base-map-tile';
import { drawBaseMap, getBaseMapColors } from './draw-base-map';

interface BaseMapCanvasProps {
  map: LeafletMap;
  colorScheme: ColorScheme;
  layer: MapLayer;
}

function listVisibleTiles(map: LeafletMap) {
  const zoom = map.getZoom();
  const tileZoom = TILE_ZOOMS.findLast((candidate) => candidate <= zoom - 1) ?? 0;
  const tileCount = 2 ** tileZoom;
  const size = 256 * 2 ** (zoom - tileZoom);
  const origin = map.getPixelBounds().getTopLeft();
  const end = origin.add(map.getSize());
  const tiles = [];
  for (let x = Math.floor(origin.x / size); x * size < end.x; x++) {
    for (let y = Math.max(0, Math.floor(origin.y / size)); y * size < end.y && y < tileCount; y++) {
      const fileName = getTileFileName(tileZoom, ((x % tileCount) + tileCount) % tileCount, y);
      tiles.push({ fileName, left: x * size - origin.x, top: y * size - origin.y, size });
    }
  }
  return tiles;
}

/** The base map behind Leaflet's transparent container. `aria-busy` is true while tiles are loading. */
export function BaseMapCanvas({ map, colorScheme, layer }: BaseMapCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let isActive = true;
    let frameId = 0;

    const drawLoadedTiles = () => {
      const tiles = listVisibleTiles(map).flatMap(({ fileName, ...square }) => {
        const tile = getLoadedTile(fileName);
        return tile ? [{ tile, ...square }] : [];
      });
      drawBaseMap(canvas, tiles, map, getBaseMapColors(colorScheme, layer));
    };

    const refresh = async () => {
      drawLoadedTiles();
      const missingTiles = listVisibleTiles(map).filter(({ fileName }) => !getLoadedTile(fileName));
      canvas.ariaBusy = String(missingTiles.length > 0);
      if (missingTiles.length === 0) return;
      // A tile that fails to load, as it does offline, stays blank until the next move requests it again.
      await Promise.allSettled(missingTiles.map(({ fileName }) => loadTile(fileName)));
      if (!isActive) return;
      drawLoadedTiles();
      canvas.ariaBusy = 'false';
    };

    const scheduleRefresh = () => {
      cancelAnimationFrame(frameId);
      frameId = requestAnimationFrame(refresh);
    };

    // A canvas that was drawn while its screen was hidden has no pixels, so it is redrawn when it gets a size.
    const resizeObserver = new ResizeObserver(scheduleRefresh);
    resizeObserver.observe(canvas);
    map.on('move', scheduleRefresh);
    return () => {
      isActive = false;
      cancelAnimationFrame(frameId);
      resizeObserver.disconnect();
      map.off('move', scheduleRefresh);
    };
  }, [map, colorScheme, layer]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="base-map"
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
