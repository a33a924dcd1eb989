import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { create, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { AccountMedia } from '@/features/media/account-media';
import type { MediaFile } from '@/features/media/media-file';
import { applyPendingEdits } from '@/features/offline/apply-pending-edits';
import type { Collection } from '@/features/offline/collections';
import { LocalRecords } from '@/features/offline/local-records';
import { RecordEditor } from '@/features/offline/record-editor';
import { createRecordStorage } from '@/features/offline/record-storage';
import { RecordSynchronizer } from '@/features/offline/record-synchronizer';
import { createRecordsApi } from '@/features/offline/services/records.api';
import { ApiError, createResponseError } from '@/services/api-error';

import type { FakeRecordServer, Reply } from './fake-record-server';
import { createMemoryFileStore } from './memory-file-store';

interface InFlightRequest {
  config: InternalAxiosRequestConfig;
  /** Set once the server has handled the request. */
  reply?: Reply;
  resolve: (response: AxiosResponse) => void;
  reject: (error: ApiError) => void;
}

const flushPromises = () => setImmediate();

/** Runs the app's queue against `server`, over a network that moves only when the test advances it. */
export class SimulatedDevice {
  readonly files = createMemoryFileStore();
  readonly storage = createRecordStorage(this.files, randomUUID());
  /** The error of this device's estimate of the server time. */
  clockErrorMs = 0;
  requests: InFlightRequest[] = [];
  local!: LocalRecords;
  media!: AccountMedia;
  editor!: RecordEditor;
  synchronizer!: RecordSynchronizer;

  constructor(private readonly server: FakeRecordServer) {}

  /** Starts the app from what is on disk. The requests of the previous run never complete. */
  async start(): Promise<this> {
    this.requests = [];
    const { signal } = new AbortController();
    const getServerTimeMs = () => this.server.getTimeMs() + this.clockErrorMs;
    const client = create({
      adapter: (config) => new Promise((resolve, reject) => this.requests.push({ config, resolve, reject })),
    });
    const session = { apiUrl: '', userId: 'user', token: 'token', signal, onTokenRefused: jest.fn() };
    const media = new AccountMedia({ files: this.files, ...session });
    const local = await LocalRecords.open({ storage: this.storage, media, onChange: jest.fn() });
    const api = createRecordsApi(client, session.token, signal);
    const listeners = { onUploadProgress: jest.fn(), onSettled: jest.fn() };
    this.local = local;
    this.media = media;
    this.editor = new RecordEditor({ local, media, createId: randomUUID, getServerTimeMs });
    this.synchronizer = new RecordSynchronizer({ local, media, api, getServerTimeMs, ...listeners });
    return this;
  }

  getEntries<Name extends Collection>(collection: Name) {
    return applyPendingEdits<Name>(collection, this.local.state.snapshots[collection], this.local.state.queue);
  }

  importFile(file: MediaFile): Promise<void> {
    return this.files.importFile('content', this.media.getPath(file));
  }

  /** Returns the id of a new drone photo on the phone. */
  async pickPhoto(): Promise<string> {
    const id = randomUUID();
    await this.importFile({ id, purpose: 'drone_photo', contentType: 'image/jpeg' });
    return id;
  }

  /** Lets `task` run until it waits for the network. A failed request is expected, and any other error is not. */
  async startTask(task: Promise<void>): Promise<void> {
    task.catch((error: unknown) => expect(error).toBeInstanceOf(ApiError));
    await flushPromises();
  }

  /** Delivers a request to the server, or its response to the app when the server has handled it. */
  async advanceRequest(index = 0): Promise<void> {
    const request = this.requests[index % this.requests.length];
    if (!request) return;
    const { config, reply } = request;
    if (!reply) {
      request.reply = this.server.handle(config.method ?? '', config.url ?? '', config.data);
      return;
    }
    this.requests.splice(this.requests.indexOf(request), 1);
    const [status, data] = reply;
    if (status >= 400) request.reject(createResponseError(status, data));
    else request.resolve({ status, data, statusText: '', headers: {}, config });
    await flushPromises();
  }

  /** Loses each request in flight, or its response when the server has handled it. */
  async disconnect(): Promise<void> {
    this.requests.splice(0).forEach((request) => request.reject(new ApiError('network')));
    await flushPromises();
  }

  async completeRequests(): Promise<void> {
    while (this.requests.length > 0) await this.advanceRequest();
  }

  /** Sends the queue and fetches `collection`, with no network fault. */
  async synchronize(collection: Collection = 'drones'): Promise<void> {
    await this.startTask(this.synchronizer.sendQueue());
    await this.completeRequests();
    await this.startTask(this.synchronizer.fetchCollection(collection));
    await this.completeRequests();
  }
}
