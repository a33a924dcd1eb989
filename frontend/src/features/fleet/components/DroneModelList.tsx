import { FlashList } from '@shopify/flash-list';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ListRow } from '@/components/ListRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import type { DroneModel } from '@/services/api-schema.gen';

import { getModelName, searchModels } from '../drone-catalogue';
import { useDroneModels } from '../hooks/use-drone-models';
import { DroneModelListSkeleton } from './FleetSkeletons';

function DroneModelRow({ model, onPress }: { model: DroneModel; onPress: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const weight = useFormatter().formatWeight(model.weightG);
  return (
    <View style={tw`border-b border-border`}>
      <ListRow
        title={getModelName(model)}
        subtitle={model.weightBasis === 'dry' ? t('fleet.models.withoutBattery', { weight }) : weight}
        accessory={model.class && <Badge tone="accent" label={model.class} />}
        onPress={onPress}
      />
    </View>
  );
}

export function DroneModelList({ query, onSelect }: { query: string; onSelect: (model: DroneModel) => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { data: models, error, refetch } = useDroneModels();
  const matches = models ? searchModels(models, query) : [];

  if (matches.length === 0) {
    return (
      <ScreenScrollView>
        {models && (
          <EmptyState
            icon={SearchXIcon}
            tone="unknown"
            title={t('fleet.models.noMatchTitle')}
            message={t('fleet.models.noMatchMessage')}
          />
        )}
        {!models && (error ? <ErrorState error={error} onRetry={refetch} /> : <DroneModelListSkeleton />)}
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      // A new query starts at the first match.
      key={query}
      data={matches}
      keyExtractor={(model) => model.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`px-4 pb-4`}
      renderItem={({ item: model }) => <DroneModelRow model={model} onPress={() => onSelect(model)} />}
    />
  );
}
