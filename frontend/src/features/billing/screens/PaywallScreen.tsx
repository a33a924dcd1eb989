import BellIcon from 'lucide-react-native/icons/bell';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';
import type { RootScreenProps } from '@/navigation/route-params';

import { OfferCard } from '../components/OfferCard';
import { PaywallActions } from '../components/PaywallActions';
import { usePaywall } from '../hooks/use-paywall';
import { useSubscriptionStatus } from '../hooks/use-subscription-status';
import { useHasPlus } from '../plan';

const BENEFITS = [
  { name: 'limits', icon: InfinityIcon },
  { name: 'regions', icon: DownloadIcon },
  { name: 'reminders', icon: BellIcon },
] as const;

/** The picture takes the height that the offer and the buttons leave, so the price is visible without scrolling. */
const CONTENT_HEIGHT = 570;
const MIN_PICTURE_HEIGHT = 84;

function BenefitList() {
  const { t } = useTranslation();
  return (
    <ListSection>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`billing.benefits.${name}`)}
          subtitle={t(`billing.benefits.${name}Hint`)}
        />
      ))}
    </ListSection>
  );
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const freeHeight = useWindowDimensions().height - insets.bottom - CONTENT_HEIGHT;
  const hasPlus = useHasPlus();
  const status = useSubscriptionStatus();

  // A slow purchase can finish after the user has left the screen.
  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }
  const paywall = usePaywall(close);

  return (
    <View style={[tw`flex-1 bg-background`, { paddingBottom: insets.bottom }]}>
      <ScrollView tabIndex={0} bounces={false}>
        <View style={{ height: Math.max(freeHeight, insets.top + MIN_PICTURE_HEIGHT) }}>
          <SpotIllustration kind="other" seed="plus-12" />
        </View>
        <View style={tw`-mt-6 gap-3 rounded-t-sheet bg-background px-4 pb-2 pt-5`}>
          <View style={tw`gap-1`}>
            <Text role="heading" variant="display">
              {t('billing.title')}
            </Text>
            <Text color="textMuted">{t('billing.pitch')}</Text>
          </View>
          <BenefitList />
          {hasPlus ? (
            <Banner icon={CircleCheckIcon} tone="allowed" title={status} message={t('billing.manage')} />
          ) : (
            <OfferCard offerQuery={paywall.offerQuery} />
          )}
        </View>
      </ScrollView>
      <View style={tw`gap-1 px-4 py-2`}>
        {hasPlus ? <Button label={t('common.done')} onPress={close} /> : <PaywallActions paywall={paywall} />}
      </View>
      <IconButton
        variant="floating"
        icon={XIcon}
        label={t('common.close')}
        onPress={close}
        style={[tw`absolute right-4 mt-2`, { top: insets.top }]}
      />
    </View>
  );
}
