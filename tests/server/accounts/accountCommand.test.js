import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createReport } from '../../support/reports.js';
import { runScript } from '../../support/runScript.js';
import { api } from '../../support/sharedApi.js';

describe('npm run account', () => {
  const run = (...args) =>
    runScript(['server/privacy/command.js', ...args], {
      DATABASE_URL: api.databaseUrl,
      PUBLIC_URL: api.app.settings.publicUrl,
      SERVER_SECRET: api.app.settings.secret,
    });

  test("find gives the code of a report's author", async () => {
    const resident = await api.signIn('resident');
    const { number } = await createReport(resident);

    assert.match((await run('find', number)).stdout, new RegExp(`^${resident.user.code} `));
  });

  test('delete ends the account', async () => {
    const resident = await api.signIn('resident');

    await run('delete', resident.user.code);

    assert.equal((await resident.get('/me')).status, 401);
  });

  test('erase removes a report for good', async () => {
    const { number } = await createReport(await api.signIn('resident'));

    await run('erase', number);

    assert.equal((await api.sql`select from reports`).length, 0);
  });

  test('an unknown code is refused', async () => {
    assert.match((await run('delete', '00000000')).stderr, /No account has the code/);
  });
});
