import { useNavigation } from '@react-navigation/native';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { hasPlus } from '@/features/billing/plan';
import { useTheme } from '@/hooks/use-theme';
import type { User } from '@/services/api-schema.gen';

export function UserCard({ user }: { user: User }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initial = ''] = user.displayName;

  return (
    <Card style={tw`flex-row items-center gap-3 p-4`} onPress={() => navigation.navigate('DisplayName')}>
      <View aria-hidden style={tw`h-14 w-14 items-center justify-center rounded-full bg-accent`}>
        <Text variant="title" color="onAccent">
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={tw`flex-1 gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="heading" style={tw`shrink`}>
            {user.displayName}
          </Text>
          <View style={tw`flex-row gap-1`}>
            {hasPlus(user) ? (
              <Badge tone="accent" icon={SparklesIcon} label={t('profile.plus')} />
            ) : (
              <Badge tone="unknown" label={t('profile.free')} />
            )}
            {user.role === 'reviewer' && <Badge tone="allowed" label={t('profile.reviewer')} />}
          </View>
        </View>
        <Text variant="secondary" color="textMuted">
          {user.email}
        </Text>
      </View>
    </Card>
  );
}
