import { use } from 'react';

import { ThemeContext, type Theme } from '@/shell/ThemeProvider';

export function useTheme(): Theme {
  return use(ThemeContext);
}
