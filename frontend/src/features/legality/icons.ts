import type { LucideIcon } from 'lucide-react-native';
import BanIcon from 'lucide-react-native/icons/ban';
import BuildingIcon from 'lucide-react-native/icons/building';
import CastleIcon from 'lucide-react-native/icons/castle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import GlobeIcon from 'lucide-react-native/icons/globe';
import HelicopterIcon from 'lucide-react-native/icons/helicopter';
import HexagonIcon from 'lucide-react-native/icons/hexagon';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import PlaneIcon from 'lucide-react-native/icons/plane';
import PlaneTakeoffIcon from 'lucide-react-native/icons/plane-takeoff';
import RadiationIcon from 'lucide-react-native/icons/radiation';
import ShieldIcon from 'lucide-react-native/icons/shield';
import TreesIcon from 'lucide-react-native/icons/trees';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type { ZoneCategory, ZoneSummary } from '@/services/api-schema.gen';

import type { VerdictStatus } from './verdict';

export const VERDICT_ICONS: Record<VerdictStatus, LucideIcon> = {
  allowed: CircleCheckIcon,
  restricted: TriangleAlertIcon,
  prohibited: BanIcon,
  unknown: CircleQuestionMarkIcon,
};

const CATEGORY_ICONS: Partial<Record<ZoneCategory, LucideIcon>> = {
  airport: PlaneIcon,
  airfield: PlaneTakeoffIcon,
  heliport: HelicopterIcon,
  country: GlobeIcon,
  park: TreesIcon,
  city: BuildingIcon,
  government: LandmarkIcon,
  heritage: CastleIcon,
  military: ShieldIcon,
  nuclear: RadiationIcon,
};

export function getZoneIcon({ category, type }: ZoneSummary): LucideIcon {
  return CATEGORY_ICONS[category] ?? (type === 'nature' ? TreesIcon : HexagonIcon);
}
