import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process`, whose TZ variable has no effect on Date. */
const workerProcess: NodeJS.Process = runInThisContext('process');

export const TEST_TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles'];

/** Sets the device's time zone for the tests of the enclosing `describe`. */
export function mockTimeZone(timeZone: string): void {
  const originalTimeZone = workerProcess.env.TZ;
  beforeAll(() => {
    workerProcess.env.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete workerProcess.env.TZ;
    else workerProcess.env.TZ = originalTimeZone;
  });
}
