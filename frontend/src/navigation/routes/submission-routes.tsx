import { ReportScreen } from '@/features/reports/screens/ReportScreen';
import { MySubmissionsScreen } from '@/features/submissions/screens/MySubmissionsScreen';
import { SpotFormScreen } from '@/features/submissions/screens/SpotFormScreen';

import { SLIDE_UP_OPTIONS, Stack } from '../stack';

export const submissionRoutes = (
  <Stack.Group>
    <Stack.Screen name="SpotForm" component={SpotFormScreen} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
    <Stack.Screen name="Report" component={ReportScreen} options={SLIDE_UP_OPTIONS} />
  </Stack.Group>
);
