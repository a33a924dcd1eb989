import { StackActions, useNavigation } from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useIsReviewer } from '../hooks/use-is-reviewer';

/** Renders only for a reviewer. The editor replaces the zone detail, whose params would be stale after an edit. */
export function EditZoneButton({ zoneId }: { zoneId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsReviewer()) return null;
  return (
    <IconButton
      icon={PencilIcon}
      label={t('review.zone.edit')}
      onPress={() => navigation.dispatch(StackActions.replace('ZoneEditor', { zoneId }))}
    />
  );
}
