import { createContext, type ReactNode } from 'react';
import { create, type TailwindFn } from 'twrnc';

import { RADII, THEME_COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Resolves colour roles for `scheme`, as in tw`bg-surface border-border rounded-card`. */
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = THEME_COLORS[scheme];
  const borderRadius = Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]));
  return { scheme, colors, tw: create({ theme: { extend: { colors, borderRadius } } }) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

export const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}
