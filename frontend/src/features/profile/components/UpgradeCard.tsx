import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useTheme } from '@/hooks/use-theme';

export function UpgradeCard() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={tw`border-accent/40`}>
      <ListRow
        title={t('billing.title')}
        subtitle={t('profile.upgradeHint')}
        accessory={<Button isCompact label={t('profile.upgrade')} onPress={() => navigation.navigate('Paywall')} />}
      />
    </Card>
  );
}
