import { useNavigation } from '@react-navigation/native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useRecords } from '@/features/offline/hooks/use-records';

import { countTowardLimit, FREE_LIMITS, useHasPlus, type LimitedCollection } from '../plan';

/** Shows a free user how much of the limit of `collection` is used. */
export function PlanUsageRow({ collection }: { collection: LimitedCollection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  const usedCount = countTowardLimit(useRecords(collection).entries);
  if (hasPlus || usedCount === 0) return null;

  const limit = FREE_LIMITS[collection];
  const title =
    usedCount > limit
      ? t('billing.usage.overLimit', { limit })
      : t(`billing.usage.${collection}`, { used: usedCount, limit });
  return (
    <Card>
      <ListRow
        icon={SparklesIcon}
        title={title}
        subtitle={t(`billing.usage.${collection}Hint`)}
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
