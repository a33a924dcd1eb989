import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import DroneIcon from 'lucide-react-native/icons/drone';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ICON_SIZES, TEXT_STYLES } from '@/constants/theme';
import { FleetScreen } from '@/features/fleet/screens/FleetScreen';
import { LicencesScreen } from '@/features/licences/screens/LicencesScreen';
import { MapScreen } from '@/features/map/screens/MapScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import { SpotsScreen } from '@/features/spots/screens/SpotsScreen';
import { useTheme } from '@/hooks/use-theme';

import type { TabParamList } from './route-params';

const TAB_BAR_HEIGHT = 60;
const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={ICON_SIZES.large} color={color} strokeWidth={1.8} /> };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height. iOS shows an enlarged label on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: TEXT_STYLES.tab,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen name="Map" component={MapScreen} options={createTabOptions(t('common.tabs.map'), MapIcon)} />
      <Tab.Screen name="Spots" component={SpotsScreen} options={createTabOptions(t('common.tabs.spots'), ListIcon)} />
      <Tab.Screen name="Fleet" component={FleetScreen} options={createTabOptions(t('common.tabs.fleet'), DroneIcon)} />
      <Tab.Screen
        name="Licences"
        component={LicencesScreen}
        options={createTabOptions(t('common.tabs.licences'), IdCardIcon)}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={createTabOptions(t('common.tabs.profile'), UserIcon)}
      />
    </Tab.Navigator>
  );
}
