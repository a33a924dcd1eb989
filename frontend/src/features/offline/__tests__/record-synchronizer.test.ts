import { randomUUID } from 'node:crypto';

import { buildDrone, buildDroneInput } from '@test/account-builders';
import { buildErrorBody } from '@test/api-mock';
import { FakeRecordServer } from '@test/fake-record-server';
import { SimulatedDevice } from '@test/simulated-device';

const drone = buildDrone({ nickname: 'Original' });
let server: FakeRecordServer;
let device: SimulatedDevice;

const renameDrone = (nickname: string) => device.editor.write('drones', drone.id, buildDroneInput({ nickname }));
const listServerNicknames = () => server.list('drones').map(({ nickname }) => nickname);
const listPhotoPaths = () => [...device.files.contents.keys()].filter((path) => path.includes('/media/'));

async function attachPhoto(): Promise<string> {
  const photoId = await device.pickPhoto();
  await device.editor.write('drones', drone.id, buildDroneInput({ photoId }));
  return photoId;
}

function storeLaterEdit() {
  const updatedAt = new Date(Date.now() + 1_000).toISOString();
  server.store('drones', { ...drone, nickname: 'Theirs', version: 2, updatedAt });
}

beforeEach(async () => {
  server = new FakeRecordServer({ drones: [drone] });
  device = await new SimulatedDevice(server).start();
  await device.synchronize();
});

describe('a pending edit', () => {
  it('survives a restart', async () => {
    await renameDrone('Mine');
    await device.start();
    expect(device.getEntries('drones')).toMatchObject([{ record: { nickname: 'Mine' }, syncState: 'pending' }]);
  });

  it('is rejected and not shown when the disk is full', async () => {
    jest.spyOn(device.storage, 'writeQueue').mockRejectedValueOnce(new Error('disk full'));
    await expect(renameDrone('Mine')).rejects.toThrow('disk full');
    expect(device.getEntries('drones')).toMatchObject([{ record: { nickname: 'Original' }, syncState: 'synced' }]);
  });

  it.each([
    [503, 'unavailable'],
    [429, 'rate_limited'],
    [401, 'unauthenticated'],
  ] as const)('stays pending after a %i', async (status, code) => {
    await renameDrone('Mine');
    server.refuseNext(status, code);
    await device.synchronize();
    expect(device.getEntries('drones')).toMatchObject([{ record: { nickname: 'Mine' }, syncState: 'pending' }]);
  });

  it('is not undone by a list that was read before the edit was confirmed', async () => {
    await device.startTask(device.synchronizer.fetchCollection('drones'));
    await device.advanceRequest();
    await renameDrone('Mine');
    await device.startTask(device.synchronizer.sendQueue());
    await device.advanceRequest(1);
    await device.advanceRequest(1);
    await device.advanceRequest();
    expect(device.getEntries('drones')).toMatchObject([{ record: { nickname: 'Mine' }, syncState: 'synced' }]);
  });

  it('replaces an edit in flight after the clock was set back', async () => {
    await renameDrone('First');
    await device.startTask(device.synchronizer.sendQueue());
    device.clockErrorMs = -3_600_000;
    await renameDrone('Second');
    server.getTimeMs = () => Date.now() + 1_000;
    await device.completeRequests();
    expect(listServerNicknames()).toEqual(['Second']);
  });

  it('is sent after a later removal that frees capacity under the limit', async () => {
    server.droneLimit = 1;
    await device.editor.write('drones', randomUUID(), buildDroneInput({ nickname: 'New' }));
    await device.editor.write('drones', drone.id, null);
    await device.synchronize();
    expect(listServerNicknames()).toEqual(['New']);
  });

  it('writes nothing when its response arrives after the session ended', async () => {
    await renameDrone('Mine');
    await device.startTask(device.synchronizer.sendQueue());
    await device.local.close();
    device.files.contents.clear();
    await device.completeRequests();
    expect(device.files.contents.size).toBe(0);
  });
});

describe('a refused edit', () => {
  it.each([
    [400, 'validation_failed'],
    [500, 'internal_error'],
  ] as const)('does not block the next record after a %i', async (status, code) => {
    await renameDrone('Refused');
    await device.editor.write('drones', randomUUID(), buildDroneInput({ nickname: 'Next' }));
    server.refuseNext(status, code);
    await device.synchronize();
    expect(listServerNicknames()).toEqual(['Original', 'Next']);
  });

  it('shows the newer record when it is superseded', async () => {
    await renameDrone('Mine');
    storeLaterEdit();
    await device.synchronize();
    expect(device.getEntries('drones')).toMatchObject([{ record: { nickname: 'Theirs' }, refusal: 'superseded' }]);
  });

  it('replaces the newer record when the user retries it', async () => {
    await renameDrone('Mine');
    storeLaterEdit();
    await device.synchronize();
    await device.editor.retry('drones', drone.id);
    await device.synchronize();
    expect(listServerNicknames()).toEqual(['Mine']);
  });

  it('brings the record back when it was a removal', async () => {
    await device.editor.write('drones', drone.id, null);
    server.refuseNext(403, 'forbidden');
    await device.synchronize();
    expect(device.getEntries('drones')).toMatchObject([{ record: drone, refusal: 'forbidden' }]);
  });

  it('is saved as a new record, with a copy of its photo, after a deletion on another device', async () => {
    const photoId = await attachPhoto();
    server.handle('delete', `/drones/${drone.id}`);
    await device.synchronize();
    await device.editor.saveAsNew('drones', drone.id);
    await device.synchronize();

    const [copy] = server.list('drones');
    expect(device.getEntries('drones')).toMatchObject([{ id: copy?.id, syncState: 'synced' }]);
    expect(copy?.photoId).not.toBe(photoId);
    expect(listPhotoPaths()).toEqual([expect.stringContaining(String(copy?.photoId))]);
  });
});

describe('a photo', () => {
  it('stays on the phone with its edit when the upload fails', async () => {
    await attachPhoto();
    device.files.upload.mockRejectedValueOnce(new Error('connection reset'));
    await device.synchronize();
    expect(device.getEntries('drones')).toMatchObject([{ syncState: 'pending' }]);
    expect(listPhotoPaths()).toHaveLength(1);
  });

  it.each([
    [413, '<html>Request Entity Too Large</html>', 'payload_too_large'],
    [415, JSON.stringify(buildErrorBody('unsupported_media_type')), 'unsupported_media_type'],
    [200, '<html>Hotel Wi-Fi</html>', null],
  ])('gives its edit the right refusal after an upload response with status %i', async (status, body, refusal) => {
    await attachPhoto();
    device.files.upload.mockResolvedValueOnce({ status, body });
    await device.synchronize();
    expect(device.local.state.queue).toMatchObject([{ refusal }]);
  });

  it('is uploaded again when the server has purged it', async () => {
    const photoId = await attachPhoto();
    server.refuseNext(409, 'media_missing');
    await device.synchronize();
    expect(device.files.upload).toHaveBeenCalledTimes(2);
    expect(server.list('drones')).toMatchObject([{ photoId }]);
  });

  it('stays on the phone after it has synced', async () => {
    await attachPhoto();
    await device.synchronize();
    expect(listPhotoPaths()).toHaveLength(1);
  });

  it('is deleted with its record', async () => {
    await attachPhoto();
    await device.synchronize();
    await device.editor.write('drones', drone.id, null);
    await device.synchronize();
    expect(listPhotoPaths()).toEqual([]);
  });
});

it('reports no published country for an unsynced spot, whose zones are unknown', async () => {
  server.publishedCountryCodes = ['CH'];
  await device.synchronize('spots');
  const input = { name: 'Ridge', description: '', lat: 46, lng: 8, styles: [], photoIds: [] };
  await device.editor.write('spots', randomUUID(), input);
  expect(device.getEntries('spots')).toMatchObject([{ publishedCountryCodes: [] }]);
});
