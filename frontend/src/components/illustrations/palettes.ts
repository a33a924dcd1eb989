export interface Palette {
  zenith: string;
  horizon: string;
  /** The sun or moon, snow, foam and sunlit walls. */
  light: string;
  /** Land colours by distance. */
  far: string;
  middle: string;
  near: string;
  waterFar: string;
  waterNear: string;
  isNight?: boolean;
}

export type PaletteList = readonly [Palette, ...Palette[]];

const DAY: Palette = {
  zenith: '#2B8FDC',
  horizon: '#D3EFFA',
  light: '#FFFFFF',
  far: '#8FC3DF',
  middle: '#3C8496',
  near: '#0F3A4A',
  waterFar: '#8ADAEE',
  waterNear: '#1877B4',
};
const MORNING: Palette = {
  zenith: '#2F8790',
  horizon: '#F3EDBE',
  light: '#FFFDEB',
  far: '#9CC7A6',
  middle: '#478A6C',
  near: '#11372F',
  waterFar: '#C5E8D2',
  waterNear: '#2A8E94',
};
const GOLDEN_HOUR: Palette = {
  zenith: '#4E8FC0',
  horizon: '#FFDC9A',
  light: '#FFF8E1',
  far: '#D5BC8C',
  middle: '#6F8752',
  near: '#1B382F',
  waterFar: '#F7E2B0',
  waterNear: '#34849F',
};
const SUNSET: Palette = {
  zenith: '#7A4392',
  horizon: '#FFBE78',
  light: '#FFF0D6',
  far: '#E08B72',
  middle: '#8F4A5C',
  near: '#341535',
  waterFar: '#FFC795',
  waterNear: '#8D5290',
};
const DUSK: Palette = {
  zenith: '#3A4BA0',
  horizon: '#F7B39C',
  light: '#FFEEE8',
  far: '#B981A8',
  middle: '#675088',
  near: '#1C1C4A',
  waterFar: '#EFB7B8',
  waterNear: '#4C56A8',
};
const NIGHT: Palette = {
  zenith: '#121E52',
  horizon: '#5C9AC8',
  light: '#EAF6FF',
  far: '#4A78B0',
  middle: '#274780',
  near: '#0B173A',
  waterFar: '#7DBBDD',
  waterNear: '#1F4A8E',
  isNight: true,
};
const ARID_DAY: Palette = {
  zenith: '#2F93C9',
  horizon: '#FCE9C4',
  light: '#FFFBEF',
  far: '#F0BE88',
  middle: '#CF7A45',
  near: '#5C2620',
  waterFar: '#9BE3DC',
  waterNear: '#1E95A6',
};
const ARID_EVENING: Palette = {
  zenith: '#CE5F5A',
  horizon: '#FFD98F',
  light: '#FFF6DC',
  far: '#F2A466',
  middle: '#B9553C',
  near: '#471A28',
  waterFar: '#BDE5D0',
  waterNear: '#2F8C99',
};

export const TEMPERATE_PALETTES: PaletteList = [DAY, MORNING, GOLDEN_HOUR, SUNSET, DUSK, NIGHT];
export const GREEN_PALETTES: PaletteList = [DAY, MORNING, GOLDEN_HOUR, DUSK];
export const TWILIGHT_PALETTES: PaletteList = [SUNSET, DUSK, NIGHT, ARID_EVENING];
export const ARID_PALETTES: PaletteList = [ARID_DAY, ARID_EVENING, SUNSET];

export const LAMP_COLOR = '#FFE08A';
export const LAVA_COLOR = '#FF7A3C';
export const PAINT_COLOR = '#DE4A52';

/** Interpolates between two `#RRGGBB` colours. `ratio` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Returns the land colour at `proximity`: 0 on the horizon, 1 in the foreground. */
export function getLandColor({ far, middle, near }: Palette, proximity: number): string {
  return proximity < 0.5 ? mixColors(far, middle, proximity * 2) : mixColors(middle, near, proximity * 2 - 1);
}
