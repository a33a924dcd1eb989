import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { getRingBounds } from '@/features/legality/geodesy';
import { getTimeZone } from '@/features/planning/time-zone';
import { StepButtons } from '@/features/submissions/components/StepButtons';
import { useAndroidBack } from '@/hooks/use-android-back';
import type { ZoneDetail } from '@/services/api-schema.gen';

import { useZoneForm } from '../hooks/use-zone-form';
import type { ZoneShape } from '../hooks/use-zone-shape';
import { OfflineNote } from './OfflineNote';
import { OutlineStep } from './OutlineStep';
import { ZoneFields } from './ZoneFields';
import { ZoneHistory } from './ZoneHistory';

function getShapeTimeZone({ rings: [ring = []] }: ZoneShape): string {
  const { west, south, east, north } = getRingBounds(ring);
  return getTimeZone({ lat: (south + north) / 2, lng: (west + east) / 2 });
}

interface ZoneEditorProps extends Partial<ZoneDetail> {
  startPoint?: MapPoint;
  /** Says why `zone` can no longer be saved. */
  conflictBanner?: ReactNode;
}

/** The outline on a map, then the fields. Without `zone` it creates one. */
export function ZoneEditor({ zone, changes, startPoint, conflictBanner }: ZoneEditorProps) {
  const { t } = useTranslation();
  const { zoneId, step, setStep, shape, form, submitZone, confirmDeletion, isSending } = useZoneForm(zone);
  useAndroidBack(step === 'details', () => setStep('outline'));
  // The reviewer's own write also changes the zone, while the screen is closing.
  const hasConflict = Boolean(conflictBanner) && !isSending;

  const deleteButton = zone && (
    <IconButton
      icon={TrashIcon}
      color="prohibited"
      label={t('review.zone.delete.label')}
      disabled={hasConflict || isSending}
      onPress={() => confirmDeletion(zone)}
    />
  );
  const frameProps = { title: zone?.name ?? t('review.zone.new'), dismissal: 'close', action: deleteButton } as const;

  if (step === 'outline') {
    return (
      <StackScreen {...frameProps}>
        <OutlineStep
          shape={shape}
          zoneId={zoneId}
          startPoint={startPoint}
          conflictBanner={hasConflict && conflictBanner}
          onNext={() => setStep('details')}
        />
      </StackScreen>
    );
  }
  const footer = (
    <>
      {hasConflict ? conflictBanner : <OfflineNote />}
      <StepButtons
        label={t('review.zone.save')}
        disabled={hasConflict}
        isLoading={isSending}
        onPress={() => submitZone()}
        onBack={() => setStep('outline')}
      />
    </>
  );
  return (
    <StackScreen {...frameProps} footer={footer}>
      <ScreenScrollView>
        <ZoneFields form={form} timeZone={getShapeTimeZone(shape)} />
        {changes && <ZoneHistory changes={changes} />}
      </ScreenScrollView>
    </StackScreen>
  );
}
