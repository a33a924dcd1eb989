import type { AxiosInstance } from 'axios';

import { buildAuthorizationHeader } from '@/features/auth/session-store';
import type { DroneInput, LicenceInput, ReportInput, SpotInput } from '@/services/api-schema.gen';

import type { Collection, RecordInputs, RecordTypes } from '../collections';
import type { Mutation } from '../mutation-queue';

interface RecordList<Name extends Collection> {
  items: RecordTypes[Name][];
  publishedCountryCodes?: string[];
}

type EditFields = Pick<DroneInput, 'updatedAt' | 'baseVersion'>;
type BodyBuilders = { [Name in Collection]: (input: RecordInputs[Name], editFields: EditFields) => object | undefined };

const BODY_BUILDERS: BodyBuilders = {
  drones: (input, editFields): DroneInput => ({ ...input, ...editFields }),
  licences: ({ fileContentType, ...input }, editFields): LicenceInput => ({ ...input, ...editFields }),
  favourites: () => undefined,
  spots: (input, editFields): SpotInput => ({ ...input, ...editFields }),
  reports: ({ spotId, lat, lng, text }): ReportInput => (spotId ? { spotId, text } : { lat, lng, text }),
};

export type RecordsApi = ReturnType<typeof createRecordsApi>;

/** Creates the calls of one session. They carry its `token`, whoever is signed in when they are sent. */
export function createRecordsApi(client: AxiosInstance, token: string, signal: AbortSignal) {
  const config = { headers: buildAuthorizationHeader(token), signal };
  return {
    async listRecords<Name extends Collection>(collection: Name): Promise<RecordList<Name>> {
      return (await client.get<RecordList<Name>>(collection === 'spots' ? '/me/spots' : `/${collection}`, config)).data;
    },
    /** Returns the stored record, or null when the response has no body. */
    async putRecord<Name extends Collection>(mutation: Mutation<Name>, input: RecordInputs[Name]) {
      const { collection, recordId, editedAt, baseVersion } = mutation;
      const body = BODY_BUILDERS[collection](input, { updatedAt: editedAt, baseVersion: baseVersion ?? undefined });
      const response = await client.put<RecordTypes[Name]>(`/${collection}/${recordId}`, body, config);
      return response.status === 204 ? null : response.data;
    },
    async deleteRecord({ collection, recordId }: Mutation): Promise<void> {
      await client.delete(`/${collection}/${recordId}`, config);
    },
  };
}
