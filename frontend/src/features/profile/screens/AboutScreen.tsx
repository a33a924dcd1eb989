import Constants from 'expo-constants';
import { Image } from 'expo-image';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { openWebPage } from '@/features/legality/services/open-web-page';
import { useZoneSources } from '@/features/rules/hooks/use-zone-sources';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { DATA_CREDITS } from '../data-credits';

const appIcon: number = require('../../../../assets/icon.png');

function ZoneSourceCredits() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const officialSources = useZoneSources().filter((source) => source.kind === 'official');
  if (officialSources.length === 0) return null;
  return (
    <ListSection title={t('profile.about.zoneSources')}>
      {officialSources.map(({ id, name, attribution, dataDate }) => (
        <ListRow key={id} title={name} subtitle={attribution} value={formatDate(dataDate)} />
      ))}
    </ListSection>
  );
}

export function AboutScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <StackScreen title={t('profile.about.title')}>
      <ScreenScrollView>
        <View style={tw`items-center gap-1`}>
          <Image source={appIcon} accessibilityLabel="" style={tw`mb-2 h-20 w-20 rounded-card`} />
          <Text variant="title">Hoverspot</Text>
          <Text variant="secondary" color="textMuted">
            {t('profile.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Banner
          icon={TriangleAlertIcon}
          tone="restricted"
          title={t('profile.about.disclaimerTitle')}
          message={t('profile.about.disclaimer')}
        />
        <ZoneSourceCredits />
        <ListSection title={t('profile.about.credits')} footer={t('profile.about.ownData')}>
          {DATA_CREDITS.map(({ subject, credit, url }) => (
            <ListRow
              key={subject}
              role="link"
              title={t(`profile.about.subjects.${subject}`)}
              subtitle={credit}
              trailingIcon={ExternalLinkIcon}
              onPress={() => openWebPage(url)}
            />
          ))}
        </ListSection>
      </ScreenScrollView>
    </StackScreen>
  );
}
