import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { PaywallScreen } from '@/features/billing/screens/PaywallScreen';
import { AboutScreen } from '@/features/profile/screens/AboutScreen';
import { ChangePasswordScreen } from '@/features/profile/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@/features/profile/screens/DeleteAccountScreen';
import { DisplayNameScreen } from '@/features/profile/screens/DisplayNameScreen';
import { PreferenceScreen } from '@/features/profile/screens/PreferenceScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export const accountRoutes = (
  <Stack.Group>
    <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Preference" component={PreferenceScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </Stack.Group>
);
