import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import DroneIcon from 'lucide-react-native/icons/drone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { ICON_SIZES } from '@/constants/theme';
import { useCurrentUser } from '@/features/auth/session-store';
import { useDrones } from '@/features/fleet/hooks/use-drones';
import { useTheme } from '@/hooks/use-theme';
import { ThemeProvider } from '@/shell/ThemeProvider';

import { DronePaper } from '../components/DronePaper';
import { LicenceListSkeleton } from '../components/LicenceListSkeleton';
import { LicencePaper } from '../components/LicencePaper';
import { useLicences } from '../hooks/use-licences';
import { usePresentationMode } from '../hooks/use-presentation-mode';
import { useToday } from '../hooks/use-today';
import { LICENCE_ICONS } from '../licence-types';
import { groupPapers } from '../papers';

interface PapersSectionProps {
  title: string;
  icon: LucideIcon;
  /** The result of `useRecords`. */
  records: { isLoading: boolean; error: unknown };
  children: ReactNode[];
}

/** "None saved" would misinform an inspector while the list is unknown. */
function EmptySection({ records }: Pick<PapersSectionProps, 'records'>) {
  const { t } = useTranslation();
  if (records.isLoading) return <LicenceListSkeleton cardCount={1} />;
  return (
    <Text variant="bodyLarge" color="textMuted">
      {t(records.error ? 'licences.papers.notLoaded' : 'licences.papers.none')}
    </Text>
  );
}

function PapersSection({ title, icon: Icon, records, children }: PapersSectionProps) {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon size={ICON_SIZES.medium} color={colors.accent} />
        <Text role="heading" variant="heading" color="accent" style={tw`flex-1`}>
          {title}
        </Text>
      </View>
      {children.length > 0 ? children : <EmptySection records={records} />}
    </View>
  );
}

function Papers() {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const today = useToday();
  const user = useCurrentUser();
  const licenceRecords = useLicences();
  const droneRecords = useDrones();
  return (
    <ScreenScrollView contentContainerStyle={tw`gap-5`}>
      {user && (
        <View>
          <Text color="textMuted">{t('licences.papers.pilot')}</Text>
          <Text variant="display">{user.displayName}</Text>
        </View>
      )}
      {groupPapers(licenceRecords.licences, today).map((section) => (
        <PapersSection
          key={section.type}
          title={t(`licences.papers.sections.${section.type}`)}
          icon={LICENCE_ICONS[section.type]}
          records={licenceRecords}
        >
          {section.licences.map((licence) => (
            <LicencePaper key={licence.id} licence={licence} today={today} />
          ))}
        </PapersSection>
      ))}
      <PapersSection title={t('licences.papers.drones')} icon={DroneIcon} records={droneRecords}>
        {droneRecords.drones.map((drone) => (
          <DronePaper key={drone.id} drone={drone} />
        ))}
      </PapersSection>
      <Text variant="secondary" color="textMuted" style={tw`text-center`}>
        {t('licences.papers.disclaimer')}
      </Text>
    </ScreenScrollView>
  );
}

/** The documents to show at an inspection. The screen is light in both schemes, so that it is legible in sunlight. */
export function PapersScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  usePresentationMode();
  return (
    <ThemeProvider scheme="light">
      {isFocused && <StatusBar style="dark" />}
      <StackScreen title={t('licences.papers.title')} dismissal="close">
        <Papers />
      </StackScreen>
    </ThemeProvider>
  );
}
