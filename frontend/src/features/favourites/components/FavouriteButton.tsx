import HeartIcon from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useRecord } from '@/features/offline/hooks/use-records';
import type { Spot } from '@/services/api-schema.gen';

import { addFavourite, removeFavourite } from '../favourites';

/** Renders nothing for an unpublished spot, which cannot be a favourite. */
export function FavouriteButton({ spot, variant = 'floating' }: { spot: Spot; variant?: 'floating' | 'plain' }) {
  const { t } = useTranslation();
  const isFavourite = useRecord('favourites', spot.id) !== undefined;
  if (spot.status !== 'approved') return null;
  return (
    <IconButton
      icon={HeartIcon}
      variant={variant}
      color={isFavourite ? 'accent' : 'text'}
      isFilled={isFavourite}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      onPress={() => (isFavourite ? removeFavourite(spot.id, spot) : addFavourite(spot))}
    />
  );
}
