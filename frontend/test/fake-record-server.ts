import type MockAdapter from 'axios-mock-adapter';

import { COLLECTION_NAMES, COLLECTIONS, getRecordId } from '@/features/offline/collections';
import type { Collection, RecordInputs, RecordTypes } from '@/features/offline/collections';
import type { ErrorCode } from '@/services/api-schema.gen';

import { buildErrorBody } from './api-mock';

export type InitialRecords = { [Name in Collection]?: RecordTypes[Name][] };
export type Reply = [status: number, body?: unknown];

type StoredRecord = RecordTypes[Collection];
type PutBody = RecordInputs[Collection] & { updatedAt?: string; baseVersion?: number };

const RECORD_PATH = new RegExp(`^/(${COLLECTION_NAMES.join('|')})/([^/]+)$`);

function buildStoredRecord<Name extends Collection>(name: Name, id: string, input: RecordInputs[Name], time: string) {
  return COLLECTIONS[name].buildRecord({ id, input, editedAt: time, stored: undefined });
}

/** Holds one user's records in memory and follows the conflict rules of the OpenAPI description. */
export class FakeRecordServer {
  publishedCountryCodes: string[] = [];
  droneLimit = Infinity;
  getTimeMs = Date.now;
  onWrite?: (record: StoredRecord) => void;
  readonly refusals: Reply[] = [];
  private readonly records = new Map<string, StoredRecord>();
  private readonly tombstones = new Set<string>();

  constructor(initialRecords: InitialRecords = {}) {
    for (const name of COLLECTION_NAMES) initialRecords[name]?.forEach((record) => this.store(name, record));
  }

  list<Name extends Collection>(name: Name): RecordTypes[Name][] {
    const entries = [...this.records].filter(([path]) => path.startsWith(`/${name}/`));
    return entries.map(([, record]) => record as RecordTypes[Name]);
  }

  store<Name extends Collection>(name: Name, record: RecordTypes[Name]): void {
    this.records.set(`/${name}/${getRecordId(record)}`, record);
  }

  /** Fails the next write. */
  refuseNext(status: number, code: ErrorCode): void {
    this.refusals.push([status, buildErrorBody(code)]);
  }

  /** Answers the record routes of `mock`. */
  attach(mock: MockAdapter): void {
    for (const path of ['/drones', '/licences', '/favourites', '/me/spots', '/reports']) {
      mock.onGet(path).reply(() => this.handle('get', path));
    }
    mock.onPut(RECORD_PATH).reply(({ url = '', data }) => this.handle('put', url, data));
    mock.onDelete(RECORD_PATH).reply(({ url = '' }) => this.handle('delete', url));
  }

  handle(method: string, path: string, body?: string): Reply {
    if (method === 'get') {
      const items = this.list(path.replace(/.*\//, '') as Collection);
      return [200, { items, publishedCountryCodes: this.publishedCountryCodes }];
    }
    return this.refusals.shift() ?? (method === 'put' ? this.put(path, JSON.parse(body ?? '{}')) : this.delete(path));
  }

  private delete(path: string): Reply {
    if (this.records.delete(path) && !path.startsWith('/favourites/')) this.tombstones.add(path);
    return [204];
  }

  private put(path: string, { updatedAt, baseVersion, ...input }: PutBody): Reply {
    const [, name, id] = path.split('/') as [string, Collection, string];
    if (this.tombstones.has(path)) return [410, buildErrorBody('deleted')];
    const stored = this.records.get(path);
    if (!stored && name === 'drones' && this.list(name).length >= this.droneLimit) {
      return [403, buildErrorBody('plan_limit_reached')];
    }
    const time = new Date(Math.min(updatedAt ? Date.parse(updatedAt) : Infinity, this.getTimeMs())).toISOString();
    if (name === 'favourites') {
      this.records.set(path, stored ?? { spotId: id, spot: null, createdAt: time });
      return [204];
    }
    const previous = stored && 'version' in stored ? stored : undefined;
    if (previous && baseVersion !== previous.version && time <= previous.updatedAt) {
      const superseded = Object.entries(input).some(([key, value]) => `${Reflect.get(previous, key)}` !== `${value}`);
      return [200, { ...previous, superseded }];
    }
    const record = { ...buildStoredRecord(name, id, input, time), version: (previous?.version ?? 0) + 1 };
    this.records.set(path, record);
    this.onWrite?.(record);
    return [200, record];
  }
}
