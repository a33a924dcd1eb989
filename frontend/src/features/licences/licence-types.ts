import type { LucideIcon } from 'lucide-react-native';
import AwardIcon from 'lucide-react-native/icons/award';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import IdCardIcon from 'lucide-react-native/icons/id-card';
import UmbrellaIcon from 'lucide-react-native/icons/umbrella';

import type { LicenceType } from '@/services/api-schema.gen';

export const LICENCE_TYPES = ['registration', 'competency', 'insurance', 'other'] as const satisfies LicenceType[];

export const LICENCE_ICONS: Record<LicenceType, LucideIcon> = {
  registration: IdCardIcon,
  competency: AwardIcon,
  insurance: UmbrellaIcon,
  other: FileTextIcon,
};
