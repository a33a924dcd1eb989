import CloudAlertIcon from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

import type { RecordEntry } from '../apply-pending-edits';
import { useRefusalActions } from '../hooks/use-refusal-actions';
import { getRefusalMessage } from '../refusal-message';

/** Shows why the server did not accept the edit of `entry`, and the ways to resolve that. */
export function RefusedEditNotice({ entry, onEdit }: { entry: RecordEntry; onEdit?: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const actions = useRefusalActions(entry, onEdit);
  if (!entry.refusal) return null;
  const tone = entry.refusal === 'superseded' ? 'restricted' : 'prohibited';

  return (
    <Card role="alert" style={tw`gap-3 border-${tone}/40 p-3.5`}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={CloudAlertIcon} tone={tone} />
        <View style={tw`flex-1`}>
          <Text variant="label">{t(`offline.notSaved.${entry.collection}`)}</Text>
          <Text variant="secondary" color="textMuted">
            {getRefusalMessage(entry.collection, entry.refusal)}
          </Text>
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            isCompact
            variant={index === 0 ? 'primary' : 'secondary'}
            style={tw`grow`}
          />
        ))}
      </View>
    </Card>
  );
}
