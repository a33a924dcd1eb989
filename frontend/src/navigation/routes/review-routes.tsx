import { ReviewQueueScreen } from '@/features/review/screens/ReviewQueueScreen';
import { ReviewReportScreen } from '@/features/review/screens/ReviewReportScreen';
import { ReviewReportsScreen } from '@/features/review/screens/ReviewReportsScreen';
import { ReviewRulesScreen } from '@/features/review/screens/ReviewRulesScreen';
import { ReviewSpotScreen } from '@/features/review/screens/ReviewSpotScreen';
import { ReviewZonesScreen } from '@/features/review/screens/ReviewZonesScreen';
import { RuleEditorScreen } from '@/features/review/screens/RuleEditorScreen';
import { UnpublishSpotScreen } from '@/features/review/screens/UnpublishSpotScreen';
import { ZoneEditorScreen } from '@/features/review/screens/ZoneEditorScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

/** Registered only for a reviewer, so these screens close when the role or the session ends. */
export const reviewRoutes = (
  <Stack.Group>
    <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <Stack.Screen name="ReviewSpot" component={ReviewSpotScreen} />
    <Stack.Screen name="UnpublishSpot" component={UnpublishSpotScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="ReviewReports" component={ReviewReportsScreen} />
    <Stack.Screen name="ReviewReport" component={ReviewReportScreen} />
    <Stack.Screen name="ReviewZones" component={ReviewZonesScreen} />
    <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="ReviewRules" component={ReviewRulesScreen} />
    <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
  </Stack.Group>
);
