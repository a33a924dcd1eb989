import LinkIcon from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import type { RootScreenProps } from '@/navigation/route-params';

export function InvalidLinkScreen({ navigation }: RootScreenProps<'InvalidLink'>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('map.invalidLink.screenTitle')} dismissal="close">
      <ScreenScrollView>
        <EmptyState
          icon={LinkIcon}
          tone="unknown"
          title={t('map.invalidLink.title')}
          message={t('map.invalidLink.message')}
        >
          <Button label={t('map.openMap')} onPress={() => navigation.popTo('Tabs', { screen: 'Map' })} />
        </EmptyState>
      </ScreenScrollView>
    </StackScreen>
  );
}
