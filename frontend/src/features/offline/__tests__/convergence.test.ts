import { buildStepsArbitrary, getLabel, SIMULATED_COLLECTIONS, TwoDeviceSimulation } from '@test/two-device-simulation';
import fc from 'fast-check';

import { findMutation } from '../mutation-queue';

const PARAMETERS = { seed: 20270110, numRuns: 200 };
const HOUR_MS = 3_600_000;
const WRONG_CLOCK_ERRORS_MS = [0, -HOUR_MS, HOUR_MS];

function assertAfterSteps(clockErrorsMs: number[], assertOutcome: (simulation: TwoDeviceSimulation) => unknown) {
  const property = fc.asyncProperty(buildStepsArbitrary(clockErrorsMs), async (steps) => {
    await assertOutcome(await new TwoDeviceSimulation().run(steps));
  });
  return fc.assert(property, PARAMETERS);
}

describe('two devices with random edits, network faults and restarts', () => {
  it('end equal to the server once their refused edits are discarded', () =>
    assertAfterSteps(WRONG_CLOCK_ERRORS_MS, async ({ devices, server }) => {
      for (const device of devices) {
        for (const collection of SIMULATED_COLLECTIONS) {
          const refusedEntries = device.getEntries(collection).filter((entry) => entry.syncState === 'refused');
          for (const { id } of refusedEntries) await device.editor.discard(collection, id);

          expect(device.getEntries(collection).map((entry) => entry.record)).toEqual(server.list(collection));
        }
        expect(device.local.state.queue).toEqual([]);
      }
    }));

  it('store the last edit of each device on the server, or show it as refused', () =>
    assertAfterSteps(WRONG_CLOCK_ERRORS_MS, (simulation) => {
      // A favourite has no content, and the other device can add or remove it again.
      const edits = simulation.edits.filter(({ collection }) => collection !== 'favourites');
      const lastEdits = edits.filter(
        (edit, index) =>
          !edits.slice(index + 1).some((later) => later.device === edit.device && later.recordId === edit.recordId),
      );
      const lostEdits = lastEdits.filter(({ device, collection, recordId, label }) => {
        if (label === null) return simulation.listServerRecords().some(({ id }) => id === recordId);
        const entry = device.getEntries(collection).find(({ id }) => id === recordId);
        const keptInput = findMutation(device.local.state.queue, collection, recordId)?.input;
        const isShownAsRefused = entry?.syncState === 'refused' && getLabel(keptInput) === label;
        return !simulation.storedLabels.has(label) && !isShownAsRefused;
      });

      expect(lostEdits.map(({ recordId, label }) => ({ recordId, label }))).toEqual([]);
    }));

  it('leave the latest edit of each record on the server when their clocks are right', () =>
    assertAfterSteps([0], (simulation) => {
      const latestLabels = new Map(simulation.edits.map(({ recordId, label }) => [recordId, label]));
      const editedRecords = simulation.listServerRecords().filter(({ id, label }) => label && latestLabels.has(id));

      expect(editedRecords.map(({ label }) => label)).toEqual(editedRecords.map(({ id }) => latestLabels.get(id)));
    }));

  it('upload the files of every record that the server holds', () =>
    assertAfterSteps([0], (simulation) => {
      const uploads = simulation.devices.flatMap(({ files }) => files.upload.mock.calls);
      const uploadedIds = uploads.map(([, { fields }]) => fields.id);
      const storedFiles = simulation.listServerRecords().flatMap(({ files }) => files);

      expect(storedFiles.filter(({ id }) => !uploadedIds.includes(id))).toEqual([]);
    }));
});
