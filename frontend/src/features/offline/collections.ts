import { JPEG_TYPE, type MediaFile } from '@/features/media/media-file';
import type { Drone, Favourite, Licence, Report, Spot } from '@/services/api-schema.gen';

export interface RecordTypes {
  drones: Drone;
  licences: Licence;
  favourites: Favourite;
  spots: Spot;
  reports: Report;
}

/** The fields of each record that the user edits. */
export interface RecordInputs {
  drones: Pick<Drone, 'modelId' | 'nickname' | 'serial' | 'registrationNo' | 'weightG' | 'hasCamera' | 'photoId'>;
  licences: Pick<Licence, 'type' | 'authority' | 'number' | 'issuedOn' | 'expiresOn' | 'fileId' | 'fileContentType'>;
  favourites: Pick<Favourite, 'spot'>;
  spots: Pick<Spot, 'name' | 'description' | 'lat' | 'lng' | 'styles' | 'photoIds'>;
  reports: Pick<Report, 'text' | 'spotId' | 'spotName' | 'lat' | 'lng'>;
}

export type Collection = keyof RecordTypes;

interface PendingEdit<Name extends Collection> {
  id: string;
  input: RecordInputs[Name];
  editedAt: string;
  stored: RecordTypes[Name] | undefined;
}

interface CollectionDefinition<Name extends Collection> {
  /** The order of the server's list, which decides where a new record appears. */
  isNewestFirst: boolean;
  /** True when the files of synced records stay on the phone for offline use. */
  keepsMedia: boolean;
  /** Predicts the record that the server will store. */
  buildRecord(edit: PendingEdit<Name>): RecordTypes[Name];
  listMedia(input: RecordInputs[Name] | RecordTypes[Name]): MediaFile[];
  /** Replaces each media id, and drops the ids that `newIds` lacks. */
  replaceMedia(input: RecordInputs[Name], newIds: Map<string | null, string>): RecordInputs[Name];
}

function buildVersionFields({ id, editedAt, stored }: PendingEdit<'drones' | 'licences' | 'spots'>) {
  return { id, version: stored?.version ?? 0, createdAt: stored?.createdAt ?? editedAt, updatedAt: editedAt };
}

export const COLLECTIONS: { [Name in Collection]: CollectionDefinition<Name> } = {
  drones: {
    isNewestFirst: false,
    keepsMedia: true,
    buildRecord: (edit) => ({ ...edit.input, ...buildVersionFields(edit), photoUrl: null }),
    listMedia: ({ photoId }) => (photoId ? [{ id: photoId, purpose: 'drone_photo', contentType: JPEG_TYPE }] : []),
    replaceMedia: (input, newIds) => ({ ...input, photoId: newIds.get(input.photoId) ?? null }),
  },
  licences: {
    isNewestFirst: false,
    keepsMedia: true,
    buildRecord: (edit) => ({ ...edit.input, ...buildVersionFields(edit), fileUrl: null }),
    listMedia: ({ fileId, fileContentType }) =>
      fileId ? [{ id: fileId, purpose: 'licence_scan', contentType: fileContentType ?? JPEG_TYPE }] : [],
    replaceMedia: (input, newIds) => ({ ...input, fileId: newIds.get(input.fileId) ?? null }),
  },
  favourites: {
    isNewestFirst: true,
    keepsMedia: false,
    buildRecord: ({ id, input, editedAt, stored }) => stored ?? { spotId: id, spot: input.spot, createdAt: editedAt },
    listMedia: () => [],
    replaceMedia: (input) => input,
  },
  spots: {
    isNewestFirst: true,
    keepsMedia: false,
    buildRecord: (edit) => ({
      ...edit.input,
      ...buildVersionFields(edit),
      countryCode: null,
      kind: edit.stored?.kind ?? 'other',
      origin: 'pilot',
      status: 'pending',
      rejectReason: null,
      zones: [],
      submittedAt: edit.editedAt,
      reviewedAt: null,
    }),
    listMedia: ({ photoIds }) => photoIds.map((id) => ({ id, purpose: 'spot_photo', contentType: JPEG_TYPE })),
    replaceMedia: (input, newIds) => ({ ...input, photoIds: input.photoIds.flatMap((id) => newIds.get(id) ?? []) }),
  },
  reports: {
    isNewestFirst: true,
    keepsMedia: false,
    buildRecord: ({ id, input, editedAt }) => ({ ...input, id, createdAt: editedAt, resolvedAt: null }),
    listMedia: () => [],
    replaceMedia: (input) => input,
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];

/** A favourite is identified by its spot. */
export function getRecordId(record: RecordTypes[Collection]): string {
  return 'id' in record ? record.id : record.spotId;
}
