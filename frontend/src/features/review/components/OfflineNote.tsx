import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';

/** Says above a staff action that it is not queued, unlike a pilot's edits. */
export function OfflineNote() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Text role="alert" variant="secondary" color="restricted" style={tw`text-center`}>
      {t('review.offline')}
    </Text>
  );
}
