import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import pLimit from 'p-limit';
import { addAccount } from '../../support/accounts.js';
import { clientOf } from '../../support/client.js';
import { eventually } from '../../support/eventually.js';
import { countWaiting } from '../../support/inLockOrder.js';
import { noisyJpeg } from '../../support/pictures.js';
import { newPoll, vote } from '../../support/polls.js';
import { startProduction } from '../../support/production.js';
import { atOnce, reportForm } from '../../support/reports.js';
import {
  cutConnections,
  databaseUrl,
  server,
  sql,
  staff,
  untilServing,
} from '../../support/sharedProduction.js';

const RESIDENTS = 20;
const AT_ONCE = 12;
const RESIDENTS_BEFORE_FAULT = 14;
const photos = Array(3).fill(await noisyJpeg(100));

/** Each gives the `url` of a server, and a function that makes the fault `strike` it. */
const FAULTS = {
  async 'kill -9'() {
    const { url, kill } = await startProduction(databaseUrl);
    return { url, strike: kill };
  },
  'a cut of the database connections': () => ({ url: server.url, strike: cutConnections }),
};

const sendReport = (url, { token, user }) =>
  clientOf(url, token).post('/reports', reportForm({ draftId: user.id, photos }));

/** A report and a vote from each resident. `table` is where each is stored. */
const writesOf = (residents, poll) =>
  residents.flatMap((resident) => [
    { resident, table: 'reports', send: (url) => sendReport(url, resident) },
    { resident, table: 'poll_votes', send: (url) => vote(clientOf(url, resident.token), poll, 0) },
  ]);

const statusOf = async (write, url) => (await write.send(url).catch(() => ({}))).status;

/** Holds reports between their row and their photos, where the fault can do most harm. */
async function strikeDuring(report, fault) {
  let status;
  await sql.begin(async (holder) => {
    await holder`lock table report_photos in exclusive mode`;
    status = statusOf(report, fault.url);
    await eventually(async () => assert.notEqual(await countWaiting(sql), 0));
    await fault.strike();
  });
  return status;
}

/** Gives each write with its `status`, which is undefined if no answer came. */
function sendThrough(fault, writes) {
  const struck = writes.filter(({ table }) => table === 'reports')[RESIDENTS_BEFORE_FAULT];
  return pLimit(AT_ONCE).map(writes, async (write) => ({
    ...write,
    status: await (write === struck ? strikeDuring(write, fault) : statusOf(write, fault.url)),
  }));
}

async function timesStored(writes) {
  const rowsOf = ({ table, resident }) =>
    sql`select 1 from ${sql(table)} where user_id = ${resident.user.id}`;
  const stored = await Promise.all(writes.map(rowsOf));
  return new Set(stored.map((rows) => rows.length));
}

for (const [name, prepareFault] of Object.entries(FAULTS)) {
  describe(`after ${name} during uploads and votes`, () => {
    let poll, writes;
    before(async () => {
      const residents = await atOnce(RESIDENTS, () => addAccount({ sql, url: server.url }));
      poll = await staff.create('/staff/polls', newPoll());
      writes = await sendThrough(await prepareFault(), writesOf(residents, poll));
      await untilServing();
    });

    test('all that was confirmed is stored', async () => {
      const confirmed = writes.filter(({ status }) => status === 201);

      assert.deepEqual(await timesStored(confirmed), new Set([1]));
    });

    test('what was interrupted got 503 or no answer, so that the phone tries again', () => {
      const statuses = new Set(writes.map(({ status = 503 }) => status));

      assert.deepEqual(statuses, new Set([201, 503]));
    });

    test('no report lacks a photo', async () => {
      const counts = await sql`
        select distinct (select count(*) from report_photos where report_id = reports.id)
        from reports where user_id in ${sql(writes.map(({ resident }) => resident.user.id))}`;

      assert.deepEqual([...counts], [{ count: photos.length }]);
    });

    test('the results count exactly the votes that are stored', async () => {
      const { body } = await staff.get(`/staff/polls/${poll.id}`);

      const votes = await sql`select 1 from poll_votes where poll_id = ${poll.id}`;
      assert.equal(body.results.voteCount, votes.length);
    });

    test('sending everything again stores each thing once', async () => {
      await pLimit(AT_ONCE).map(writes, (write) => write.send(server.url));

      assert.deepEqual(await timesStored(writes), new Set([1]));
    });
  });
}
