import { useNavigation } from '@react-navigation/native';
import EyeOffIcon from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { Spot } from '@/services/api-schema.gen';

import { useIsReviewer } from '../hooks/use-is-reviewer';

/** Renders only for a reviewer and an approved spot. */
export function UnpublishSpotButton({ spot }: { spot: Pick<Spot, 'id' | 'name' | 'status' | 'version'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useIsReviewer() || spot.status !== 'approved') return null;
  const { id: spotId, name, version } = spot;
  return (
    <Button
      variant="destructive"
      icon={EyeOffIcon}
      label={t('review.unpublish.title')}
      onPress={() => navigation.navigate('UnpublishSpot', { spotId, name, version })}
    />
  );
}
