import { useRecordStore } from '../store';

/** Returns the uploaded fraction of the record's files, or null while none is being uploaded. */
export function useUploadProgress(recordId: string): number | null {
  return useRecordStore(({ upload }) => (upload?.recordId === recordId ? upload.fraction : null));
}
