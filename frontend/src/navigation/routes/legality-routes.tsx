import { ZoneDetailScreen } from '@/features/legality/screens/ZoneDetailScreen';
import { CountryRuleScreen } from '@/features/rules/screens/CountryRuleScreen';
import { CountryRulesScreen } from '@/features/rules/screens/CountryRulesScreen';

import { Stack } from '../stack';

export const legalityRoutes = (
  <Stack.Group>
    <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
    <Stack.Screen name="CountryRules" component={CountryRulesScreen} />
    <Stack.Screen name="CountryRule" component={CountryRuleScreen} />
  </Stack.Group>
);
