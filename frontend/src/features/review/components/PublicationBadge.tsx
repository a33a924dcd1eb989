import EyeIcon from 'lucide-react-native/icons/eye';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';

export function PublicationBadge({ published }: { published: boolean }) {
  const { t } = useTranslation();
  if (published) return <Badge tone="accent" icon={EyeIcon} label={t('review.rule.published')} />;
  return <Badge tone="unknown" icon={EyeOffIcon} label={t('review.rule.unpublished')} />;
}
