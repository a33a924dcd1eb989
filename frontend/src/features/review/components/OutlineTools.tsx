import type { LucideIcon } from 'lucide-react-native';
import CircleDotIcon from 'lucide-react-native/icons/circle-dot';
import CircleMinusIcon from 'lucide-react-native/icons/circle-minus';
import CirclePlusIcon from 'lucide-react-native/icons/circle-plus';
import MoveIcon from 'lucide-react-native/icons/move';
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

function getHintKey({ kind, outline, problem }: ZoneShape) {
  if (kind === 'circle') return 'circle';
  if (problem?.cause === 'tooFewVertices') return 'draw';
  return outline.selectedIndex === null ? 'select' : 'selected';
}

/** The next action, or why the outline is invalid. It is below the map, where it hides no vertex. */
function OutlineHint({ shape }: { shape: ZoneShape }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const cause = shape.problem?.cause;
  const isInvalid = cause !== undefined && cause !== 'tooFewVertices';
  return (
    <Text
      role={isInvalid ? 'alert' : undefined}
      variant={isInvalid ? 'label' : 'secondary'}
      color={isInvalid ? 'prohibited' : 'textMuted'}
      // A constant height keeps the map from resizing under the finger when the text changes.
      style={tw`min-h-9 text-center`}
    >
      {t(isInvalid ? `review.outline.problem.${cause}` : `review.outline.hint.${getHintKey(shape)}`)}
    </Text>
  );
}

interface OutlineToolsProps {
  shape: ZoneShape;
  /** Adds a vertex, or sets the centre of the circle, at the crosshair. */
  onAdd: () => void;
  onMove: () => void;
}

function CircleTools({ shape, onAdd }: OutlineToolsProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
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
      <Card style={tw`min-h-18.5 w-1/3 flex-row`}>
        <ToolButton icon={CircleDotIcon} label={t('review.outline.setCenter')} onPress={onAdd} />
      </Card>
    </View>
  );
}

function PolygonTools({ shape, onAdd, onMove }: OutlineToolsProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const hasNoSelection = shape.outline.selectedIndex === null;
  return (
    <Card style={tw`flex-row`}>
      <ToolButton
        icon={CircleMinusIcon}
        label={t('review.outline.remove')}
        disabled={hasNoSelection}
        onPress={() => shape.dispatch({ type: 'removeVertex' })}
      />
      <ToolButton icon={MoveIcon} label={t('review.outline.move')} disabled={hasNoSelection} onPress={onMove} />
      <ToolButton icon={CirclePlusIcon} label={t('review.outline.add')} onPress={onAdd} />
    </Card>
  );
}

export function OutlineTools(props: OutlineToolsProps) {
  return (
    <>
      <OutlineHint shape={props.shape} />
      {props.shape.kind === 'circle' ? <CircleTools {...props} /> : <PolygonTools {...props} />}
    </>
  );
}
