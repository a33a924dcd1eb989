import { ZoneDetailScreen } from '@/features/legality/screens/ZoneDetailScreen';
import { MyDroneScreen } from '@/features/planning/screens/MyDroneScreen';
import { CountryRuleScreen } from '@/features/rules/screens/CountryRuleScreen';
import { CountryRulesScreen } from '@/features/rules/screens/CountryRulesScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export const legalityRoutes = (
  <Stack.Group>
    <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
    <Stack.Screen name="CountryRules" component={CountryRulesScreen} />
    <Stack.Screen name="CountryRule" component={CountryRuleScreen} />
    <Stack.Screen name="MyDrone" component={MyDroneScreen} options={SLIDE_UP_OPTIONS} />
  </Stack.Group>
);
