export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#0A1120',
  surface: '#121C30',
  surfaceRaised: '#1B2842',
  border: '#263552',
  text: '#EEF3FB',
  textMuted: '#97A8C3',
  accent: '#3BDCF7',
  onAccent: '#04222B',
  allowed: '#3DDC97',
  restricted: '#FFBE3D',
  prohibited: '#FF7480',
  unknown: '#9FAEC6',
  mapLand: '#15213A',
  mapWater: '#0A1426',
};

export type ColorRole = keyof typeof darkColors;
export type ThemeColors = Record<ColorRole, string>;

const lightColors: ThemeColors = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EBF0F7',
  border: '#DAE2EE',
  text: '#0D1728',
  textMuted: '#52627C',
  accent: '#0A55D1',
  onAccent: '#FFFFFF',
  allowed: '#076B42',
  restricted: '#8A5000',
  prohibited: '#B81C2E',
  unknown: '#52627C',
  mapLand: '#EEF1F4',
  mapWater: '#BFDDF2',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = { light: lightColors, dark: darkColors };

/** The colour roles that tint a badge, a banner or an icon tile. */
export type Tone = 'accent' | 'allowed' | 'restricted' | 'prohibited' | 'unknown';

/** Fills of pins, zones and verdict tiles. They are the same in both schemes. */
export const VERDICT_FILLS = { allowed: '#22C07E', restricted: '#FFB020', prohibited: '#F5455C', unknown: '#8A99B1' };

/** The colour of a glyph drawn on a verdict fill. */
export const ON_VERDICT_FILL = '#0A1120';

/** Backgrounds of the licence cards, the same in both schemes. */
export const LICENCE_GRADIENTS = {
  registration: ['#2C3650', '#4A5875'],
  competency: ['#123A8C', '#0A6CBA'],
  insurance: ['#0B4F49', '#13786A'],
  other: ['#43287F', '#7346B5'],
} as const;

export const ON_LICENCE_GRADIENT = '#FFFFFF';

export const FONT_FAMILIES = {
  heading: 'Sora_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.heading, fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.heading, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  bodyLarge: { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
};

export type TextVariant = keyof typeof TEXT_STYLES;

export const RADII = { field: 12, card: 16, sheet: 26 };
export const ICON_SIZES = { badge: 13, small: 16, medium: 20, large: 24, hero: 52 };
export const MOTION_DURATIONS_MS = { short: 150, medium: 200, long: 300, pulse: 800 };
export const MAX_FONT_SCALE = 1.6;
export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(4, 10, 24, 0.22)' };
