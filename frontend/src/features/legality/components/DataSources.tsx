import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';

import { listUsedSources } from '../check-sources';
import { useAgeText } from '../hooks/use-age-text';
import type { PointCheck } from '../point-check';
import { LinkRow } from './LinkRow';
import { SourceRow } from './SourceRow';

/** Lists the sources of the verdict, and what it does not check. */
export function DataSources({ check }: { check: PointCheck }) {
  const { t } = useTranslation();
  const getAgeText = useAgeText();
  const sources = listUsedSources(useZoneSources(), check);
  const { fetchedAtMs } = check.verdict;
  const officialMapUrl = check.rule?.officialMapUrl;
  return (
    <ListSection
      title={t('legality.sources')}
      footer={fetchedAtMs === null ? undefined : t('legality.downloadedAgo', { age: getAgeText(fetchedAtMs) })}
    >
      {sources.map((source) => (
        <SourceRow key={source.id} source={source} />
      ))}
      <ListRow
        icon={EyeOffIcon}
        tone="restricted"
        title={t('legality.notChecked')}
        subtitle={t('legality.notCheckedDetail')}
      />
      {officialMapUrl ? <LinkRow icon={MapIcon} title={t('rules.officialMap')} url={officialMapUrl} /> : null}
    </ListSection>
  );
}
