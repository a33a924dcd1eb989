import TrashIcon from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { StackScreen } from '@/components/StackScreen';

interface RecordFormScreenProps {
  title: string;
  isBusy: boolean;
  onSave: () => unknown;
  /** Absent for a new record. */
  deletion?: { label: string; onPress: () => unknown };
  children: ReactNode;
}

/** The frame of the drone and licence forms. */
export function RecordFormScreen({ title, isBusy, onSave, deletion, children }: RecordFormScreenProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={title}
      action={deletion && <IconButton icon={TrashIcon} color="prohibited" {...deletion} />}
      footer={<Button label={t('common.save')} isLoading={isBusy} onPress={() => onSave()} />}
    >
      <ScreenScrollView>{children}</ScreenScrollView>
    </StackScreen>
  );
}
