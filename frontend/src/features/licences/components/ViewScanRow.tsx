import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ICON_SIZES } from '@/constants/theme';
import { useViewAttachment } from '@/features/media/hooks/use-view-attachment';
import { PDF_TYPE } from '@/features/media/media-file';
import { useTheme } from '@/hooks/use-theme';
import type { Licence } from '@/services/api-schema.gen';

import { getScanFile } from '../licence-scan';

/** The last row of a licence's card. It renders nothing without a scan. */
export function ViewScanRow({ licence }: { licence: Licence }) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const viewAttachment = useViewAttachment();
  const file = getScanFile(licence);
  if (!file) return null;
  return (
    <Touchable
      onPress={() => viewAttachment(file)}
      style={tw`min-h-11 flex-row items-center gap-2 border-t border-border px-4 py-2`}
    >
      <PaperclipIcon size={ICON_SIZES.small} color={colors.accent} />
      <Text variant="label" color="accent" style={tw`flex-1`}>
        {t('licences.scan.view')}
      </Text>
      <Text variant="secondary" color="textMuted">
        {t(file.contentType === PDF_TYPE ? 'licences.scan.pdf' : 'licences.scan.photo')}
      </Text>
      <ChevronRightIcon size={ICON_SIZES.small} color={colors.textMuted} />
    </Touchable>
  );
}
