import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { formatDuration } from 'date-fns/formatDuration';
import { PURGE_QUEUE, purgeExpired } from '../../../server/privacy/purge.js';
import { eventually } from '../../support/eventually.js';
import { DEVICE, newIdea, SEARCH } from '../../support/personalData.js';
import { newPoll, vote } from '../../support/polls.js';
import { countRows } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('the purge of expired data', () => {
  // Leaves one row in each table that is purged.
  let poll;
  beforeEach(async () => {
    const staff = await api.signIn('staff');
    const resident = await api.signIn('resident');
    poll = await staff.create('/staff/polls', newPoll());
    await vote(resident, poll, 0);
    await resident.create('/ideas', newIdea());
    await resident.delete('/me');
    await api.guest.put('/devices', DEVICE);
    await api.guest.create('/searches', SEARCH);
  });

  async function rowsAfterPurge(table) {
    await purgeExpired(api.sql, api.clock.now());
    return countRows(api.sql, table);
  }

  const LIFETIMES = {
    quota_uses: { hours: 24 },
    search_logs: { days: 90 },
    sessions: { days: 180 },
    devices: { days: 365 },
  };

  for (const [table, lifetime] of Object.entries(LIFETIMES)) {
    test(`${table} are kept for ${formatDuration(lifetime)}`, async () => {
      api.clock.advance({ ...lifetime, minutes: -5 });

      assert.equal(await rowsAfterPurge(table), 1);
    });

    test(`${table} go after ${formatDuration(lifetime)}`, async () => {
      api.clock.advance({ ...lifetime, minutes: 1 });

      assert.equal(await rowsAfterPurge(table), 0);
    });
  }

  test("a former voter's hash is kept while the poll is open", async () => {
    assert.equal(await rowsAfterPurge('former_voters'), 1);
  });

  test("a former voter's hash goes once the poll has closed", async () => {
    api.clock.set(poll.closesAt);

    assert.equal(await rowsAfterPurge('former_voters'), 0);
  });

  test('the job is scheduled every hour', async () => {
    const schedules = await api.app.boss.getSchedules();

    assert.equal(schedules.find(({ name }) => name === PURGE_QUEUE).cron, '0 * * * *');
  });

  test('the job purges', async () => {
    api.clock.advance({ days: 91 });

    await api.app.boss.send(PURGE_QUEUE);

    await eventually(async () => assert.equal(await countRows(api.sql, 'search_logs'), 0));
  });
});
