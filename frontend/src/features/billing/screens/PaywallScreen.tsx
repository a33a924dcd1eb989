import BellIcon from 'lucide-react-native/icons/bell';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import DownloadIcon from 'lucide-react-native/icons/download';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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

import { PaywallActions } from '../components/PaywallActions';
import { usePaywall } from '../hooks/use-paywall';
import { useSubscriptionStatus } from '../hooks/use-subscription-status';
import { FREE_LIMITS, useHasPlus } from '../plan';

const BENEFITS = [
  { name: 'limits', icon: InfinityIcon },
  { name: 'regions', icon: DownloadIcon },
  { name: 'reminders', icon: BellIcon },
] as const;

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

export function PaywallScreen({ navigation, route }: RootScreenProps<'Paywall'>) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasPlus = useHasPlus();
  const status = useSubscriptionStatus();
  const reachedLimit = route.params?.reachedLimit;
  const pitch = reachedLimit
    ? t(`billing.limitReached.${reachedLimit}`, { limit: FREE_LIMITS[reachedLimit] })
    : t('billing.pitch');

  // A slow purchase can finish after the user has left the screen.
  function close() {
    if (navigation.isFocused()) navigation.goBack();
  }
  const paywall = usePaywall(close);

  return (
    <View style={[tw`flex-1 bg-background`, { paddingBottom: insets.bottom }]}>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={tw`grow`}>
        <View style={[tw`grow`, { minHeight: insets.top + MIN_PICTURE_HEIGHT }]}>
          <View style={StyleSheet.absoluteFill}>
            <SpotIllustration kind="other" seed="plus-12" />
          </View>
        </View>
        <View style={tw`-mt-6 gap-3 rounded-t-sheet bg-background px-4 pb-3 pt-5`}>
          <View style={tw`gap-1`}>
            <Text role="heading" variant="display">
              {t('billing.title')}
            </Text>
            <Text color="textMuted">{pitch}</Text>
          </View>
          <BenefitList />
          {!hasPlus && paywall.offerQuery.data !== null && (
            <Text variant="secondary" color="textMuted" style={tw`px-1`}>
              {t('billing.terms')}
            </Text>
          )}
        </View>
      </ScrollView>
      {/* The price is outside the scroll view, so it is visible whenever the purchase button is. */}
      <View style={tw`gap-2 border-t border-border px-4 pb-2 pt-3`}>
        {hasPlus ? (
          <>
            <Banner icon={CircleCheckIcon} tone="allowed" title={status} message={t('billing.manage')} />
            <Button label={t('common.done')} onPress={close} />
          </>
        ) : (
          <PaywallActions paywall={paywall} />
        )}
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
