import type { LucideIcon } from 'lucide-react-native';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus';
import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import MoveIcon from 'lucide-react-native/icons/move';
import UndoIcon from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { ICON_SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { RADIUS_RANGE_M, type ZoneShape } from '../hooks/use-zone-shape';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function ToolButton({ icon: Icon, label, ...touchableProps }: ToolButtonProps) {
  const { tw, colors } = useTheme();
  return (
    <Touchable {...touchableProps} style={tw`min-h-15 flex-1 items-center justify-center gap-1 px-1 py-1.5`}>
      <Icon size={ICON_SIZES.medium} color={colors.accent} />
      <Text variant="badge" style={tw`text-center`}>
        {label}
      </Text>
    </Touchable>
  );
}

interface OutlineToolsProps {
  shape: ZoneShape;
  /** Adds a vertex, or sets the centre of the circle, at the crosshair. */
  onAdd: () => void;
  onMove: () => void;
}

export function OutlineTools({ shape, onAdd, onMove }: OutlineToolsProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { dispatch } = shape;
  const hasNoSelection = shape.outline.selectedIndex === null;
  const undoButton = (
    <ToolButton
      icon={UndoIcon}
      label={t('review.outline.undo')}
      disabled={!shape.canUndo}
      onPress={() => dispatch({ type: 'undo' })}
    />
  );

  if (shape.kind === 'circle') {
    return (
      <View style={tw`flex-row items-start gap-3`}>
        <View style={tw`flex-1`}>
          <TextField
            label={t('review.outline.radius')}
            inputMode="numeric"
            returnKeyType="done"
            value={shape.radiusText}
            onChangeText={shape.setRadiusText}
            error={shape.radiusM === null ? t('review.integerRange', RADIUS_RANGE_M) : undefined}
          />
        </View>
        <Card style={tw`min-h-18.5 w-1/2 flex-row`}>
          {undoButton}
          <ToolButton icon={CircleDotIcon} label={t('review.outline.setCenter')} onPress={onAdd} />
        </Card>
      </View>
    );
  }
  return (
    <Card style={tw`flex-row`}>
      {undoButton}
      <ToolButton
        icon={CircleMinusIcon}
        label={t('review.outline.remove')}
        disabled={hasNoSelection}
        onPress={() => dispatch({ type: 'removeVertex' })}
      />
      <ToolButton icon={MoveIcon} label={t('review.outline.move')} disabled={hasNoSelection} onPress={onMove} />
      <ToolButton icon={CirclePlusIcon} label={t('review.outline.add')} onPress={onAdd} />
    </Card>
  );
}
