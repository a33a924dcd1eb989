import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import RefreshIcon from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useTheme } from '@/hooks/use-theme';
import { getErrorMessage } from '@/services/error-message';

import { findMissingData } from '../missing-data';
import type { PointCheck } from '../point-check';
import { openWebPage } from '../services/open-web-page';
import { retryCheck } from '../services/retry-check';

/** Says why the verdict is unknown, and offers the action that can resolve the cause. */
export function UnknownExplanation({ check, error }: { check: PointCheck; error: Error | null }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { unknownReason } = check.verdict;
  if (!unknownReason) return null;

  const officialMapUrl = check.rule?.officialMapUrl;
  const missingData = findMissingData(check, error);
  // The offline label above already explains outdated zones.
  const offlineCause = unknownReason !== 'outdatedZoneData' && t('legality.unknown.offlineCause');
  const cause = isOnline ? error && getErrorMessage(error) : offlineCause;
  return (
    <ListSection title={t('legality.unknown.title')}>
      <View style={tw`gap-3 p-3.5`}>
        <Text>
          {t(
            missingData === 'rules'
              ? 'legality.unknown.rulesNotLoadedMessage'
              : `legality.unknown.${unknownReason}.message`,
          )}
        </Text>
        {missingData && cause ? (
          <Text variant="secondary" color="textMuted">
            {cause}
          </Text>
        ) : null}
        {missingData ? (
          <Button variant="secondary" isCompact icon={RefreshIcon} label={t('common.retry')} onPress={retryCheck} />
        ) : null}
        {!missingData && officialMapUrl ? (
          <Button
            role="link"
            variant="secondary"
            isCompact
            icon={ExternalLinkIcon}
            label={t('legality.openOfficialMap')}
            onPress={() => openWebPage(officialMapUrl)}
          />
        ) : null}
      </View>
    </ListSection>
  );
}
