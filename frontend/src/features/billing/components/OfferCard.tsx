import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import InfoIcon from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

import type { Offer } from '../billing';

export function OfferCard({ offerQuery }: { offerQuery: UseQueryResult<Offer | null> }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { data: offer, isPending, isLoadingError, refetch } = offerQuery;

  if (isPending) {
    return (
      <SkeletonGroup>
        <Skeleton style={tw`h-17 rounded-card`} />
      </SkeletonGroup>
    );
  }
  if (isLoadingError) {
    const action = { label: t('common.retry'), onPress: () => refetch() };
    return <Banner icon={CloudAlertIcon} tone="restricted" message={t('billing.offerFailed')} action={action} />;
  }
  if (!offer) return <Banner icon={InfoIcon} message={t('billing.unavailable')} />;
  return (
    <Card style={tw`flex-row items-center gap-3 border-2 border-accent px-3.5 py-3`}>
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong">{t('billing.monthly')}</Text>
        <Text variant="secondary" color="textMuted">
          {t('billing.cancelAnyTime')}
        </Text>
      </View>
      <Text variant="title">{offer.formattedPrice}</Text>
    </Card>
  );
}
