import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { MediaImage } from '@/features/media/components/MediaImage';
import { useTheme } from '@/hooks/use-theme';

interface PhotoTileProps {
  photoId: string;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function PhotoTile({ photoId, index, isLast, onMove, onRemove }: PhotoTileProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Card testID={`photo-${photoId}`}>
      <MediaImage
        mediaId={photoId}
        size="thumbnail"
        label={t('submissions.photos.label', { number })}
        style={tw`h-30`}
      />
      {index === 0 && (
        <View style={tw`absolute left-2 top-2 rounded-full bg-accent px-2.5 py-1`}>
          <Text variant="badge" color="onAccent">
            {t('submissions.photos.cover')}
          </Text>
        </View>
      )}
      <View style={tw`flex-row justify-between px-1`}>
        <IconButton
          icon={ArrowLeftIcon}
          label={t('submissions.photos.moveEarlier', { number })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon={TrashIcon}
          color="prohibited"
          label={t('submissions.photos.remove', { number })}
          onPress={onRemove}
        />
        <IconButton
          icon={ArrowRightIcon}
          label={t('submissions.photos.moveLater', { number })}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </Card>
  );
}
