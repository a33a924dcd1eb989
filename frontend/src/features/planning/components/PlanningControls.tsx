import { useNavigation } from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import DroneIcon from 'lucide-react-native/icons/drone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { Text } from '@/components/Text';
import { TimeField } from '@/components/TimeField';
import { useCurrentTimeMs } from '@/features/legality/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';

import { useChosenDrone } from '../hooks/use-chosen-drone';
import { setPlannedTime, usePlannedTimeStore } from '../store';
import { convertToInstant, convertToLocal, formatUtcOffset } from '../time-zone';

function PlannedTimeEditor({ timeZone, onReset }: { timeZone: string; onReset: () => void }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const nowMs = useCurrentTimeMs();
  const plannedAtMs = usePlannedTimeStore((state) => state.plannedAtMs);
  const timeMs = plannedAtMs ?? nowMs;
  const local = convertToLocal(timeMs, timeZone);
  const notes = [
    t('planning.time.localTime', { offset: formatUtcOffset(timeMs, timeZone) }),
    timeMs > nowMs && t('planning.time.checkAgain'),
    timeMs < nowMs && t('planning.time.past'),
  ];
  return (
    <Card style={tw`mt-1 gap-2 p-3.5`}>
      <View style={tw`flex-row gap-3`}>
        <View style={tw`flex-3`}>
          <DateField
            label={t('planning.time.date')}
            value={local.date}
            minimumDate={convertToLocal(nowMs, timeZone).date}
            onChange={(date) => setPlannedTime(convertToInstant({ ...local, date }, timeZone))}
          />
        </View>
        <View style={tw`flex-2`}>
          <TimeField
            label={t('planning.time.time')}
            value={local.time}
            onChange={(time) => setPlannedTime(convertToInstant({ ...local, time }, timeZone))}
          />
        </View>
      </View>
      <Text variant="secondary" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </Text>
      {plannedAtMs !== null && (
        <Button variant="secondary" isCompact label={t('planning.time.reset')} onPress={onReset} />
      )}
    </Card>
  );
}

/** The chips that set the time and the drone of the check. */
export function PlanningControls({ timeZone }: { timeZone: string }) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatter();
  const drone = useChosenDrone();
  const nowMs = useCurrentTimeMs();
  const plannedAtMs = usePlannedTimeStore((state) => state.plannedAtMs);
  const isPlanned = plannedAtMs !== null && plannedAtMs > nowMs;
  const [isEditorOpen, setIsEditorOpen] = useState(false);

  function resetTime() {
    setPlannedTime(null);
    setIsEditorOpen(false);
  }

  return (
    <View style={tw`-mb-1 mt-1.5`}>
      <View style={tw`flex-row flex-wrap gap-x-2`}>
        <Chip
          role="button"
          icon={ClockIcon}
          label={isPlanned ? formatDateTime(plannedAtMs, timeZone) : t('planning.time.now')}
          isSelected={isPlanned}
          onPress={() => setIsEditorOpen(!isEditorOpen)}
        />
        <Chip
          role="button"
          icon={DroneIcon}
          label={drone?.label ?? t('planning.drone.title')}
          onPress={() => navigation.navigate('MyDrone')}
        />
      </View>
      {isEditorOpen && <PlannedTimeEditor timeZone={timeZone} onReset={resetTime} />}
    </View>
  );
}
