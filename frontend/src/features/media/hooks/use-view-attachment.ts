import { useNavigation } from '@react-navigation/native';

import { runInBackground } from '@/services/logger';

import { PDF_TYPE, type MediaFile } from '../media-file';
import { useOpenMedia } from './use-open-media';

/** Returns a function that shows a private photo in the app, and a PDF in the system viewer. */
export function useViewAttachment(): (file: MediaFile) => void {
  const navigation = useNavigation();
  const openMedia = useOpenMedia();
  return function viewAttachment(file) {
    if (file.contentType === PDF_TYPE) runInBackground('open PDF', openMedia(file, 'view'));
    else navigation.navigate('Attachment', { file });
  };
}
