import { useNavigation } from '@react-navigation/native';

import { runInBackground } from '@/services/logger';

import { PDF_TYPE, type MediaFile } from '../media-file';
import { useMediaActions } from './use-media-actions';

/** Returns a function that shows a private photo in the app, and a PDF in the system viewer. */
export function useViewAttachment(): (file: MediaFile) => void {
  const navigation = useNavigation();
  const { openMedia } = useMediaActions();
  return function viewAttachment(file) {
    if (file.contentType === PDF_TYPE) runInBackground('open PDF', openMedia(file));
    else navigation.navigate('Attachment', { file });
  };
}
