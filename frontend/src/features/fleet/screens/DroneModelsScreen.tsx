import WrenchIcon from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';
import type { DroneModel } from '@/services/api-schema.gen';

import { DroneModelList } from '../components/DroneModelList';

export function DroneModelsScreen({ navigation, route }: RootScreenProps<'DroneModels'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectModel(model: DroneModel | null) {
    const params = { modelChoice: { model } };
    if (route.params.isFormOpen) navigation.popTo('DroneForm', params, { merge: true });
    else navigation.replace('DroneForm', params);
  }

  return (
    <StackScreen title={t('fleet.models.title')}>
      <View style={tw`gap-3 px-4 pb-2 pt-1`}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('fleet.models.search')} />
        <Card>
          <ListRow
            icon={WrenchIcon}
            title={t('fleet.models.custom')}
            subtitle={t('fleet.models.customHint')}
            onPress={() => selectModel(null)}
          />
        </Card>
      </View>
      <DroneModelList query={query} onSelect={selectModel} />
    </StackScreen>
  );
}
