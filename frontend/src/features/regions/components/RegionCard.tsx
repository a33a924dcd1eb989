import CheckIcon from 'lucide-react-native/icons/check';
import ClockIcon from 'lucide-react-native/icons/clock';
import GlobeIcon from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { MAX_ZONE_DATA_AGE_MS } from '@/features/legality/verdict';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { ApiError } from '@/services/api-error';
import { getErrorMessage } from '@/services/error-message';

import { useRegionActions } from '../hooks/use-region-actions';
import { useRegionText } from '../hooks/use-region-text';
import { useTransferStore, type CompleteRegionCopy, type Region, type Transfer } from '../store';

function CopySummary({ copy }: { copy: CompleteRegionCopy | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatSize } = useRegionText();
  const details = copy
    ? [formatSize(copy.sizeBytes), t('regions.spotCount', { count: copy.spotCount }), formatDate(copy.startedAtMs)]
    : [t('regions.notReady')];
  return (
    <Text variant="secondary" color="textMuted">
      {details.join(' · ')}
    </Text>
  );
}

function CopyValidity({ copy }: { copy: CompleteRegionCopy }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const expiresAtMs = copy.startedAtMs + MAX_ZONE_DATA_AGE_MS;
  const isOutdated = useCurrentTimeMs() > expiresAtMs;
  if (isOutdated) return <Banner icon={ClockIcon} tone="restricted" message={t('regions.outdated')} />;
  return <Badge icon={CheckIcon} tone="accent" label={t('regions.readyUntil', { date: formatDate(expiresAtMs) })} />;
}

function TransferStatus({ transfer }: { transfer: Transfer | undefined }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (!transfer) {
    return (
      <Text variant="secondary" color="textMuted">
        {t('regions.paused')}
      </Text>
    );
  }
  if (transfer.error) {
    return (
      <Text role="alert" variant="secondary" color="prohibited">
        {transfer.error instanceof ApiError ? getErrorMessage(transfer.error) : t('regions.saveFailed')}
      </Text>
    );
  }
  const label = t('regions.downloading', { percentage: Math.floor(transfer.fraction * 100) });
  return (
    <View style={tw`gap-2`}>
      <ProgressBar fraction={transfer.fraction} label={label} />
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

export function RegionCard({ region }: { region: Region }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const name = useRegionText().getRegionName(region);
  const actions = useRegionActions(region.id, name);
  const transfer = useTransferStore((transfers) => transfers[region.id]);
  const { current } = region;
  const isSettled = current !== null && region.partial === null && !transfer;
  const buttonProps = { variant: 'secondary', isCompact: true, style: tw`min-w-2/5 grow` } as const;

  return (
    <Card style={tw`gap-3 p-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={'countryCode' in region.area ? GlobeIcon : MapIcon} />
        <View style={tw`flex-1`}>
          <Text variant="heading">{name}</Text>
          <CopySummary copy={current} />
        </View>
      </View>
      {current && <CopyValidity copy={current} />}
      {!isSettled && <TransferStatus transfer={transfer} />}
      {isSettled ? (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button {...buttonProps} label={t('regions.update')} onPress={actions.download} />
          <Button {...buttonProps} variant="destructive" label={t('common.delete')} onPress={actions.remove} />
        </View>
      ) : (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {transfer && !transfer.error ? (
            <Button {...buttonProps} label={t('regions.pause')} onPress={actions.pause} />
          ) : (
            <Button {...buttonProps} variant="primary" label={t('regions.resume')} onPress={actions.download} />
          )}
          <Button {...buttonProps} label={t('common.cancel')} onPress={actions.cancel} />
        </View>
      )}
    </Card>
  );
}
