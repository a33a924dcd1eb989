import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { RootScreenProps } from '@/navigation/route-params';
import type { ZoneDetail } from '@/services/api-schema.gen';

import { OutdatedBanner } from '../components/OutdatedBanner';
import { isRecordGone, UnloadedScreen } from '../components/UnloadedScreen';
import { ZoneEditor } from '../components/ZoneEditor';
import { usePinnedVersion } from '../hooks/use-pinned-version';
import { useZoneDetail } from '../hooks/use-review-queries';

function PinnedZoneEditor({ zone: latest, changes, isGone }: ZoneDetail & { isGone: boolean }) {
  const { t } = useTranslation();
  const { shown: zone, isOutdated, showLatest } = usePinnedVersion(latest);
  const conflictBanner = isGone ? (
    <Banner icon={TrashIcon} tone="restricted" message={t('review.zone.gone')} />
  ) : (
    isOutdated && <OutdatedBanner subject="zone" onShowLatest={showLatest} />
  );
  return <ZoneEditor key={zone.version} zone={zone} changes={changes} conflictBanner={conflictBanner} />;
}

function StoredZoneEditor({ zoneId }: { zoneId: string }) {
  const { t } = useTranslation();
  const query = useZoneDetail(zoneId);
  // The server still returns a zone that a reviewer deleted. One that an import removed gives a 404.
  const isGone = query.data?.changes[0]?.action === 'deleted' || isRecordGone(query.error);
  if (query.data) return <PinnedZoneEditor {...query.data} isGone={isGone} />;
  return <UnloadedScreen title={t('review.zone.edit')} query={query} goneText={{ title: t('review.zone.gone') }} />;
}

export function ZoneEditorScreen({ route: { params } }: RootScreenProps<'ZoneEditor'>) {
  return params?.zoneId ? <StoredZoneEditor zoneId={params.zoneId} /> : <ZoneEditor startPoint={params?.point} />;
}
