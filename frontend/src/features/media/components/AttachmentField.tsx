import CameraIcon from 'lucide-react-native/icons/camera';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field, type FieldProps } from '@/components/Field';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/hooks/use-theme';

import type { FormAttachment } from '../hooks/use-form-attachment';
import { useViewAttachment } from '../hooks/use-view-attachment';
import { PDF_TYPE, type MediaFile } from '../media-file';
import { MediaImage } from './MediaImage';

interface AttachmentFieldProps extends FieldProps {
  attachment: FormAttachment;
  addLabel: string;
  viewLabel: string;
}

function AttachmentPreview({ file, label }: { file: MediaFile; label: string }) {
  const { tw } = useTheme();
  const viewAttachment = useViewAttachment();
  if (file.contentType === PDF_TYPE) {
    return <ListRow icon={FileTextIcon} title={label} value="PDF" onPress={() => viewAttachment(file)} />;
  }
  return (
    <Touchable aria-label={label} onPress={() => viewAttachment(file)}>
      <MediaImage
        mediaId={file.id}
        purpose={file.purpose}
        contentFit={file.purpose === 'licence_scan' ? 'contain' : 'cover'}
        style={tw`h-44 bg-surfaceRaised`}
      />
    </Touchable>
  );
}

/** The form field of a drone photo or a licence scan. */
export function AttachmentField({ attachment, addLabel, viewLabel, ...fieldProps }: AttachmentFieldProps) {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { file, isProcessing, pickFile, removeFile } = attachment;
  return (
    <Field {...fieldProps}>
      {file ? (
        <Card>
          <AttachmentPreview file={file} label={viewLabel} />
          <View style={tw`flex-row border-t border-border`}>
            <Button
              label={t('common.replace')}
              variant="plain"
              isCompact
              isLoading={isProcessing}
              onPress={pickFile}
              style={tw`flex-1`}
            />
            <Button label={t('common.remove')} variant="plain" isCompact onPress={removeFile} style={tw`flex-1`} />
          </View>
        </Card>
      ) : (
        <Touchable
          aria-busy={isProcessing}
          disabled={isProcessing}
          onPress={pickFile}
          style={tw`min-h-24 items-center justify-center gap-2 rounded-card border border-dashed border-textMuted/50 bg-surface p-3`}
        >
          {isProcessing ? <ActivityIndicator aria-hidden color={colors.accent} /> : <IconTile icon={CameraIcon} />}
          <Text variant="label" color="accent">
            {addLabel}
          </Text>
        </Touchable>
      )}
    </Field>
  );
}
