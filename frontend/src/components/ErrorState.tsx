import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/use-is-online';
import { getErrorMessage } from '@/services/error-message';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces content that failed to load with the cause and Retry. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? CloudAlertIcon : CloudOffIcon}
      tone="unknown"
      title={t(isOnline ? 'common.loadFailedTitle' : 'common.offlineTitle')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.retry')} icon={RefreshIcon} onPress={() => onRetry()} />
    </EmptyState>
  );
}
