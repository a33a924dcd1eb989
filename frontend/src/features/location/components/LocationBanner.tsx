import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { IconButton } from '@/components/IconButton';
import { useDependencies } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';
import { runInBackground } from '@/services/logger';

import { refreshPosition } from '../device-position';
import { useLocationStore } from '../store';

/** Says why there is no precise position and how to get one. Renders nothing when there is one. */
export function LocationBanner({ onDismiss }: { onDismiss?: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { openSystemSettings } = useDependencies();
  const status = useLocationStore((state) => state.status);
  if (status === 'pending' || status === 'granted') return null;

  const action =
    status === 'timedOut'
      ? { label: t('common.retry'), onPress: () => void refreshPosition({ shouldPrompt: true }) }
      : { label: t('common.openSettings'), onPress: () => runInBackground('open settings', openSystemSettings()) };
  const dismissButton = onDismiss && (
    <IconButton icon={XIcon} color="textMuted" label={t('map.dismiss')} onPress={onDismiss} style={tw`-mx-2.5`} />
  );
  return (
    <Banner
      icon={LocateOffIcon}
      tone="restricted"
      title={t(`map.location.${status}.title`)}
      message={t(`map.location.${status}.message`)}
      action={action}
      accessory={dismissButton}
    />
  );
}
