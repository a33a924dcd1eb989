import { useTranslation } from 'react-i18next';

import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import type { ZoneSource, ZoneSummary } from '@/services/api-schema.gen';

import { translateSourceText } from '../source-translation';

type ZoneText = Pick<ZoneSummary, 'name' | 'authority' | 'notes'>;
type SourceText = Pick<ZoneSource, 'name' | 'attribution'>;

/** Returns functions that give the texts of a zone and of a source in the app's language. They are for display only. */
export function useSourceTranslation() {
  const { t, i18n } = useTranslation();
  const sources = useZoneSources();

  function translateZone({ sourceId, name, authority, notes }: ZoneSummary): ZoneText {
    const translations = sources.find(({ id }) => id === sourceId)?.translations;
    const translateText = (text: string) => translateSourceText(text, translations, i18n.language);
    return { name: translateText(name), authority: translateText(authority), notes: translateText(notes) };
  }

  function translateSource({ kind, name, attribution, translations }: ZoneSource): SourceText {
    const translateText = (text: string) => translateSourceText(text, translations, i18n.language);
    return {
      name: kind === 'reviewer' ? t('legality.source.reviewerName') : translateText(name),
      attribution: translateText(attribution),
    };
  }

  /** A country rule has no source, but its authority often appears in the zones of one. */
  function translateAuthority(authority: string): string {
    return sources.map(({ translations }) => translations?.[i18n.language]?.[authority]).find(Boolean) ?? authority;
  }

  return { translateZone, translateSource, translateAuthority };
}
