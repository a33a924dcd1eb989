import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';

interface RecordFormScreenProps {
  title: string;
  isBusy: boolean;
  hasErrors: boolean;
  onSave: () => unknown;
  /** Absent for a new record. */
  deletion?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

/** The frame of the drone and licence forms. */
export function RecordFormScreen({ title, isBusy, hasErrors, onSave, deletion, children }: RecordFormScreenProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      {/* A date field takes no focus, so its error can be outside the viewport or behind the keyboard. */}
      {hasErrors && <Banner icon={CircleAlertIcon} tone="prohibited" message={t('offline.checkFields')} />}
      <Button label={t('common.save')} isLoading={isBusy} onPress={() => onSave()} />
    </>
  );
  return (
    <StackScreen
      title={title}
      action={deletion && <IconButton icon={TrashIcon} color="prohibited" {...deletion} />}
      footer={footer}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </StackScreen>
  );
}
