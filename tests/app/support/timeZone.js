import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`. Only a change of TZ on the real one reaches Date.
const { env } = runInThisContext('process');

/** Sets the phone to `zone` for the tests of the enclosing `describe`. */
export function inTimeZone(zone) {
  const machineZone = env.TZ;

  beforeAll(() => {
    env.TZ = zone;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });
  afterAll(() => {
    if (machineZone === undefined) delete env.TZ;
    else env.TZ = machineZone;
  });
}
