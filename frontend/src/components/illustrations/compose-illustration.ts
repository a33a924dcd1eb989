import type { SpotKind } from '@/services/api-schema.gen';

import {
  ARID_PALETTES,
  GREEN_PALETTES,
  type Palette,
  type PaletteList,
  TEMPERATE_PALETTES,
  TWILIGHT_PALETTES,
} from './palettes';
import { createRandom } from './random';
import { type DrawScene, drawSky, type Layer } from './scene';
import { drawLake, drawRiver, drawWaterfall } from './scenes/freshwater-scenes';
import { drawCanyon, drawDesert, drawQuarry } from './scenes/rock-scenes';
import { drawCliff, drawCoast, drawIsland, drawLighthouse } from './scenes/sea-scenes';
import { drawBridge, drawCastle } from './scenes/structure-scenes';
import { drawField, drawForest, drawMountain, drawRidges, drawVolcano } from './scenes/upland-scenes';

interface Scene {
  draw: DrawScene;
  palettes: PaletteList;
  /** The sun's lowest position at which the scene does not hide it. */
  maxSunY: number;
}

export const SCENES: Record<SpotKind, Scene> = {
  coast: { draw: drawCoast, palettes: TEMPERATE_PALETTES, maxSunY: 136 },
  cliff: { draw: drawCliff, palettes: TEMPERATE_PALETTES, maxSunY: 140 },
  island: { draw: drawIsland, palettes: TEMPERATE_PALETTES, maxSunY: 130 },
  lighthouse: { draw: drawLighthouse, palettes: TEMPERATE_PALETTES, maxSunY: 168 },
  lake: { draw: drawLake, palettes: TEMPERATE_PALETTES, maxSunY: 104 },
  river: { draw: drawRiver, palettes: GREEN_PALETTES, maxSunY: 90 },
  waterfall: { draw: drawWaterfall, palettes: GREEN_PALETTES, maxSunY: 70 },
  mountain: { draw: drawMountain, palettes: TEMPERATE_PALETTES, maxSunY: 96 },
  volcano: { draw: drawVolcano, palettes: TWILIGHT_PALETTES, maxSunY: 150 },
  forest: { draw: drawForest, palettes: GREEN_PALETTES, maxSunY: 100 },
  field: { draw: drawField, palettes: GREEN_PALETTES, maxSunY: 120 },
  canyon: { draw: drawCanyon, palettes: ARID_PALETTES, maxSunY: 96 },
  desert: { draw: drawDesert, palettes: ARID_PALETTES, maxSunY: 124 },
  quarry: { draw: drawQuarry, palettes: TEMPERATE_PALETTES, maxSunY: 88 },
  castle: { draw: drawCastle, palettes: TEMPERATE_PALETTES, maxSunY: 100 },
  bridge: { draw: drawBridge, palettes: TEMPERATE_PALETTES, maxSunY: 80 },
  other: { draw: drawRidges, palettes: TEMPERATE_PALETTES, maxSunY: 116 },
};

export interface Illustration {
  palette: Palette;
  layers: Layer[];
  /** Scenes are composed with the sun on the right, and half of them are displayed mirrored. */
  isMirrored: boolean;
}

export function composeIllustration(kind: SpotKind, seed: string): Illustration {
  // A newer server can send a kind that this version of the app does not know.
  const { draw, palettes, maxSunY } = SCENES[kind] ?? SCENES.other;
  const random = createRandom(`${kind}:${seed}`);
  const context = { random, palette: random.getItem(palettes), sunX: random.getNumber(255, 305) };
  return {
    palette: context.palette,
    layers: [...drawSky(context, maxSunY - random.getNumber(0, 24)), ...draw(context)],
    isMirrored: random.getItem([true, false]),
  };
}
