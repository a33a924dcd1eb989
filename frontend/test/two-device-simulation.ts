import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { COLLECTIONS, getRecordId, type RecordInputs } from '@/features/offline/collections';
import { listMutationMedia } from '@/features/offline/mutation-queue';

import { buildDroneInput } from './account-builders';
import { FakeRecordServer } from './fake-record-server';
import { SimulatedDevice } from './simulated-device';

const STEP_DURATION_MS = 1_000;
const FAVOURITE_SPOT_IDS = ['spot-1', 'spot-2', 'spot-3'];

const ACTION_WEIGHTS = {
  create: 2,
  edit: 5,
  remove: 1,
  send: 5,
  fetch: 2,
  advanceRequest: 12,
  disconnect: 2,
  failServer: 1,
  restart: 1,
  crashBeforeQueueWrite: 1,
  synchronize: 1,
};

type Action = keyof typeof ACTION_WEIGHTS;

export const SIMULATED_COLLECTIONS = ['drones', 'licences', 'spots', 'favourites'] as const;

type SimulatedCollection = (typeof SIMULATED_COLLECTIONS)[number];

/** Each builder writes `label` to the field that `getLabel` reads. */
const INPUT_BUILDERS: { [Name in SimulatedCollection]: (label: string, fileId: string | null) => RecordInputs[Name] } =
  {
    drones: (nickname, photoId) => buildDroneInput({ nickname, photoId }),
    licences: (number, fileId) => ({
      type: 'registration',
      authority: 'CAA',
      number,
      issuedOn: '2025-01-01',
      expiresOn: null,
      fileId,
      fileContentType: fileId && 'image/jpeg',
    }),
    spots: (name, photoId) => ({
      name,
      description: '',
      lat: 46,
      lng: 8,
      styles: [],
      photoIds: photoId ? [photoId] : [],
    }),
    favourites: () => ({ spot: null }),
  };

/** Returns the text that identifies the edit that wrote `content`. A favourite has none. */
export function getLabel(content: object | null | undefined): string | undefined {
  const { nickname, number, name }: Record<string, string | undefined> = { ...content };
  return nickname ?? number ?? name;
}

interface Step {
  action: Action;
  collection: SimulatedCollection;
  deviceIndex: 0 | 1;
  /** Selects the record or the request. */
  targetIndex: number;
  hasNewFile: boolean;
  clockErrorMs: number;
}

/** An edit that the app confirmed to the user. `label` is unique, and null for a removal. */
interface Edit {
  device: SimulatedDevice;
  collection: SimulatedCollection;
  recordId: string;
  label: string | null;
}

/** A run uses at most two collections, so that its edits often meet on one record. */
export function buildStepsArbitrary(clockErrorsMs: number[]): fc.Arbitrary<Step[]> {
  const actions = Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
    arbitrary: fc.constant(action as Action),
    weight,
  }));
  return fc.subarray([...SIMULATED_COLLECTIONS], { minLength: 1, maxLength: 2 }).chain((collections) => {
    const step = fc.record({
      action: fc.oneof(...actions),
      collection: fc.constantFrom(...collections),
      deviceIndex: fc.constantFrom(0, 1),
      targetIndex: fc.nat(5),
      hasNewFile: fc.boolean(),
      clockErrorMs: fc.constantFrom(...clockErrorsMs),
    });
    return fc.array(step, { maxLength: 80, size: 'max' });
  });
}

export class TwoDeviceSimulation {
  readonly server = new FakeRecordServer();
  readonly devices = [new SimulatedDevice(this.server), new SimulatedDevice(this.server)] as const;
  readonly edits: Edit[] = [];
  /** Every label that the server has held at some time. */
  readonly storedLabels = new Set<string | undefined>();
  private timeMs = Date.parse('2027-01-01T00:00:00Z');

  /** Runs `steps`, and then lets both devices synchronize without faults. */
  async run(steps: Step[]): Promise<this> {
    await AsyncStorage.clear();
    this.server.droneLimit = 4;
    this.server.getTimeMs = () => this.timeMs;
    this.server.onWrite = (record) => this.storedLabels.add(getLabel(record));
    for (const collection of ['drones', 'drones', 'licences', 'licences', 'spots', 'spots'] as const) {
      this.server.handle(
        'put',
        `/${collection}/${randomUUID()}`,
        JSON.stringify(INPUT_BUILDERS[collection]('initial', null)),
      );
    }
    for (const device of this.devices) await device.start();
    await this.synchronizeDevices();

    for (const step of steps) {
      this.timeMs += STEP_DURATION_MS;
      await this.runStep(step);
    }

    this.server.refusals.length = 0;
    for (const device of this.devices) await device.completeRequests();
    await this.synchronizeDevices();
    await this.synchronizeDevices();
    return this;
  }

  /** Lists the records of the server, with their files. */
  listServerRecords() {
    const listRecords = <Name extends SimulatedCollection>(collection: Name) =>
      this.server.list(collection).map((record) => ({
        id: getRecordId(record),
        label: getLabel(record),
        files: COLLECTIONS[collection].listMedia(record),
      }));
    return SIMULATED_COLLECTIONS.flatMap(listRecords);
  }

  private async synchronizeDevices(): Promise<void> {
    for (const device of this.devices) {
      this.timeMs += STEP_DURATION_MS;
      for (const collection of SIMULATED_COLLECTIONS) await device.synchronize(collection);
    }
  }

  private async runStep(step: Step): Promise<unknown> {
    const device = this.devices[step.deviceIndex];
    device.clockErrorMs = step.clockErrorMs;
    switch (step.action) {
      case 'create':
      case 'edit':
      case 'remove':
        return this.writeRecord(device, step);
      case 'send':
        return device.startTask(device.synchronizer.sendQueue());
      case 'fetch':
        return device.startTask(device.synchronizer.fetchCollection(step.collection));
      case 'advanceRequest':
        return device.advanceRequest(step.targetIndex);
      case 'disconnect':
        return device.disconnect();
      case 'failServer':
        return this.server.refuseNext(500, 'internal_error');
      case 'restart':
        return device.start();
      case 'crashBeforeQueueWrite':
        return this.crashBeforeQueueWrite(device);
      case 'synchronize':
        return device.synchronize(step.collection);
    }
  }

  private async crashBeforeQueueWrite(device: SimulatedDevice): Promise<void> {
    const writeQueue = jest.spyOn(device.storage, 'writeQueue').mockReturnValue(new Promise(() => undefined));
    await device.completeRequests();
    writeQueue.mockRestore();
    await device.start();
  }

  private async writeRecord(device: SimulatedDevice, step: Step): Promise<void> {
    const { action, collection, targetIndex, hasNewFile } = step;
    const entries = device.getEntries(collection);
    const newId =
      collection === 'favourites' ? FAVOURITE_SPOT_IDS[targetIndex % FAVOURITE_SPOT_IDS.length] : randomUUID();
    const recordId = action === 'create' ? newId : entries[targetIndex % entries.length]?.id;
    if (!recordId) return;
    const label = action === 'remove' ? null : `edit ${this.edits.length}`;
    const input = label === null ? null : INPUT_BUILDERS[collection](label, hasNewFile ? randomUUID() : null);
    for (const file of listMutationMedia({ collection, input })) await device.importFile(file);
    await device.editor.write(collection, recordId, input);
    this.edits.push({ device, collection, recordId, label });
  }
}
