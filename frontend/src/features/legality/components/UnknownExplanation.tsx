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

import type { PointCheck } from '../point-check';
import { openWebPage } from '../services/open-web-page';
import { retryCheck } from '../services/retry-check';

/** Says why the verdict is unknown, and offers the action that can settle it. */
export function UnknownExplanation({ check, error }: { check: PointCheck; error: Error | null }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { unknownReason } = check.verdict;
  if (!unknownReason) return null;

  const officialMapUrl = check.rule?.officialMapUrl;
  const areRulesMissing = unknownReason === 'noCountryRule' && error !== null;
  const isDataMissing = areRulesMissing || unknownReason === 'noZoneData' || unknownReason === 'outdatedZoneData';
  const cause = isOnline ? error && getErrorMessage(error) : t('legality.unknown.offlineCause');
  return (
    <ListSection title={t('legality.unknown.title')}>
      <View style={tw`gap-3 p-3.5`}>
        <Text>
          {t(areRulesMissing ? 'legality.unknown.rulesNotLoadedMessage' : `legality.unknown.${unknownReason}.message`)}
        </Text>
        {isDataMissing && cause ? (
          <Text variant="secondary" color="textMuted">
            {cause}
          </Text>
        ) : null}
        {isDataMissing ? (
          <Button variant="secondary" isCompact icon={RefreshIcon} label={t('common.retry')} onPress={retryCheck} />
        ) : null}
        {!isDataMissing && officialMapUrl ? (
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
