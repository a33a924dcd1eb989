import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildDrone, buildDroneInput } from '@test/account-builders';
import { FakeRecordServer } from '@test/fake-record-server';
import { SimulatedDevice } from '@test/simulated-device';
import fc from 'fast-check';

const PARAMETERS = { seed: 20270110, numRuns: 100 };
const STEP_DURATION_MS = 1_000;
const HOUR_MS = 3_600_000;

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

interface Step {
  action: Action;
  deviceIndex: 0 | 1;
  /** Selects the record or the request. */
  targetIndex: number;
  hasNewPhoto: boolean;
  clockErrorMs: number;
}

/** An edit that the app confirmed to the user. `nickname` is unique, and null for a removal. */
interface Edit {
  device: SimulatedDevice;
  recordId: string;
  nickname: string | null;
}

function buildStepsArbitrary(clockErrorsMs: number[]): fc.Arbitrary<Step[]> {
  const actions = Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
    arbitrary: fc.constant(action as Action),
    weight,
  }));
  const step = fc.record({
    action: fc.oneof(...actions),
    deviceIndex: fc.constantFrom(0, 1),
    targetIndex: fc.nat(5),
    hasNewPhoto: fc.boolean(),
    clockErrorMs: fc.constantFrom(...clockErrorsMs),
  });
  return fc.array(step, { maxLength: 80, size: 'max' });
}

class Simulation {
  readonly server = new FakeRecordServer({ drones: [buildDrone(), buildDrone()] });
  readonly devices = [new SimulatedDevice(this.server), new SimulatedDevice(this.server)] as const;
  readonly edits: Edit[] = [];
  /** Every nickname that the server has held at some time. */
  readonly storedNicknames = new Set<string>();
  private timeMs = Date.parse('2027-01-01T00:00:00Z');

  /** Runs `steps`, and then lets both devices synchronize without faults. */
  async run(steps: Step[]): Promise<this> {
    await AsyncStorage.clear();
    this.server.droneLimit = 4;
    this.server.getTimeMs = () => this.timeMs;
    this.server.onWrite = () =>
      this.server.list('drones').forEach(({ nickname }) => this.storedNicknames.add(nickname));
    for (const device of this.devices) await (await device.start()).synchronize();

    for (const step of steps) {
      this.timeMs += STEP_DURATION_MS;
      await this.runStep(step);
    }

    this.server.refusals.length = 0;
    for (const device of this.devices) await device.completeRequests();
    for (const device of [...this.devices, ...this.devices]) {
      this.timeMs += STEP_DURATION_MS;
      await device.synchronize();
    }
    return this;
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
        return device.startTask(device.synchronizer.fetchCollection('drones'));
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
        return device.synchronize();
    }
  }

  private async crashBeforeQueueWrite(device: SimulatedDevice): Promise<void> {
    const writeQueue = jest.spyOn(device.storage, 'writeQueue').mockReturnValue(new Promise(() => undefined));
    await device.completeRequests();
    writeQueue.mockRestore();
    await device.start();
  }

  private async writeRecord(device: SimulatedDevice, { action, targetIndex, hasNewPhoto }: Step): Promise<void> {
    const entries = device.getEntries('drones');
    const recordId = action === 'create' ? randomUUID() : entries[targetIndex % entries.length]?.id;
    if (!recordId) return;
    const nickname = action === 'remove' ? null : `edit ${this.edits.length}`;
    const photoId = nickname && hasNewPhoto ? await device.pickPhoto() : null;
    await device.editor.write('drones', recordId, nickname ? buildDroneInput({ nickname, photoId }) : null);
    this.edits.push({ device, recordId, nickname });
  }
}

function assertAfterSteps(clockErrorsMs: number[], assertOutcome: (simulation: Simulation) => unknown) {
  const property = fc.asyncProperty(buildStepsArbitrary(clockErrorsMs), async (steps) => {
    await assertOutcome(await new Simulation().run(steps));
  });
  return fc.assert(property, PARAMETERS);
}

describe('two devices with random edits, network faults and restarts', () => {
  const wrongClockErrorsMs = [0, -HOUR_MS, HOUR_MS];

  it('end equal to the server once their refused edits are discarded', () =>
    assertAfterSteps(wrongClockErrorsMs, async ({ devices, server }) => {
      for (const device of devices) {
        const refusedEntries = device.getEntries('drones').filter((entry) => entry.syncState === 'refused');
        for (const { id } of refusedEntries) await device.editor.discard('drones', id);

        expect(device.local.state.queue).toEqual([]);
        expect(device.getEntries('drones').map((entry) => entry.record)).toEqual(server.list('drones'));
      }
    }));

  it('store the last edit of each device on the server, or show it as refused', () =>
    assertAfterSteps(wrongClockErrorsMs, ({ edits, server, storedNicknames }) => {
      const lastEdits = edits.filter(
        (edit, index) =>
          !edits.slice(index + 1).some((later) => later.device === edit.device && later.recordId === edit.recordId),
      );
      const lostEdits = lastEdits.filter(({ device, recordId, nickname }) => {
        if (nickname === null) return server.list('drones').some(({ id }) => id === recordId);
        const entry = device.getEntries('drones').find(({ id }) => id === recordId);
        const keptInput = device.local.state.queue.find((mutation) => mutation.recordId === recordId)?.input;
        const isShownAsRefused =
          entry?.syncState === 'refused' && Reflect.get(keptInput ?? {}, 'nickname') === nickname;
        return !storedNicknames.has(nickname) && !isShownAsRefused;
      });

      expect(lostEdits.map(({ recordId, nickname }) => ({ recordId, nickname }))).toEqual([]);
    }));

  it('leave the latest edit of each record on the server when their clocks are right', () =>
    assertAfterSteps([0], ({ edits, server }) => {
      const latestNicknames = new Map(edits.map(({ recordId, nickname }) => [recordId, nickname]));
      const editedDrones = server.list('drones').filter(({ id }) => latestNicknames.has(id));

      expect(editedDrones.map(({ nickname }) => nickname)).toEqual(
        editedDrones.map(({ id }) => latestNicknames.get(id)),
      );
    }));

  it('upload the photo of every record that the server holds', () =>
    assertAfterSteps([0], ({ devices, server }) => {
      const uploadedIds = devices.flatMap(({ files }) => files.upload.mock.calls.map(([, { fields }]) => fields.id));
      const photoIds = server.list('drones').flatMap(({ photoId }) => photoId ?? []);

      expect(photoIds.filter((id) => !uploadedIds.includes(id))).toEqual([]);
    }));
});
