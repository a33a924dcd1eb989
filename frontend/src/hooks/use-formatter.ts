import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/services/api-schema.gen';
import { createFormatter, type Formatter } from '@/services/format';
import { usePreferencesStore } from '@/services/preferences';

export function useFormatter(): Formatter {
  const language = useTranslation().i18n.language as Language;
  const units = usePreferencesStore((preferences) => preferences.units);
  return useMemo(() => createFormatter(language, units), [language, units]);
}
