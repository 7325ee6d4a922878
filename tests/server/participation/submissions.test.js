import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { eventually } from '../../support/eventually.js';
import { atOnce, countRows, createReport, refusalOf, reportForm } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('submissions', () => {
  let resident;
  beforeEach(async () => {
    resident = await api.signIn('resident');
  });

  const send = (fields) => resident.post('/reports', reportForm(fields));
  const createReports = (count) => atOnce(count, () => createReport(resident));

  const markDeleted = (sql, { id }) => sql`
  update users set deleted_at = ${api.clock.now()}, provider = null, provider_subject = null
  where id = ${id}`;

  const untilAQueryWaitsForALock = () =>
    eventually(async () => {
      const waiting = await api.sql`
      select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      assert.notEqual(waiting.count, 0);
    });

  test('a sixth report in a day is refused', async () => {
    await createReports(5);

    assert.deepEqual(refusalOf(await send()), [429, 'quota_exceeded']);
  });

  test('a refusal says how long it is until the oldest report leaves the quota', async () => {
    await createReports(1);
    api.clock.advance({ hours: 10 });
    await createReports(4);

    const { headers } = await send();

    assert.equal(Math.round(headers.get('retry-after') / 3600), 14);
  });

  test('each report leaves the quota 24 hours after it was sent', async () => {
    await createReports(2);
    api.clock.advance({ hours: 10 });
    await createReports(3);
    api.clock.advance({ hours: 14, minutes: 1 });

    await atOnce(5, send);

    assert.equal(await countRows(api.sql, 'reports'), 7);
  });

  test('20 reports sent at once store exactly 5', async () => {
    await atOnce(20, send);

    assert.equal(await countRows(api.sql, 'reports'), 5);
  });

  test('reports use none of the quota of ideas', async () => {
    await createReports(5);
    const idea = { title: 'A bench', text: 'Walkers have nowhere to rest.', theme: 'other' };

    const { status } = await resident.post('/ideas', { ...idea, draftId: 'bench' });

    assert.equal(status, 201);
  });

  test('deleting a report refunds no quota', async () => {
    const [{ id }] = await createReports(5);

    await resident.delete(`/reports/${id}`);

    assert.equal((await send()).status, 429);
  });

  test('a new account for the same person has no fresh quota', async () => {
    await createReports(5);
    await markDeleted(api.sql, resident.user);

    resident = await api.signIn('resident');

    assert.equal((await send()).status, 429);
  });

  test('a report over the quota is refused before its photos are looked at', async () => {
    await createReports(5);

    assert.equal((await send({ photos: Buffer.from('not a picture') })).status, 429);
  });

  test('a draft sent 10 times at once gives one report every time', async () => {
    const reports = await atOnce(10, () => createReport(resident, { draftId: 'pothole' }));

    assert.equal(new Set(reports.map(({ id }) => id)).size, 1);
  });

  test('a draft sent 10 times at once uses one of the quota', async () => {
    await atOnce(10, () => send({ draftId: 'pothole' }));

    assert.equal(await countRows(api.sql, 'quota_uses'), 1);
  });

  test('the draft that used the last of the quota can be sent again', async () => {
    await createReports(4);
    const fifth = await createReport(resident, { draftId: 'pothole' });

    const { status, body } = await send({ draftId: 'pothole' });

    assert.deepEqual([status, body], [200, fifth]);
  });

  test('two people may use the same draft id', async () => {
    await createReport(await api.signIn('neighbour'), { draftId: 'pothole' });

    assert.equal((await send({ draftId: 'pothole' })).status, 201);
  });

  test("a report that arrives while its author's account is being deleted is not stored", async () => {
    let sending;

    await api.sql.begin(async (sql) => {
      await sql`select from users where id = ${resident.user.id} for update`;
      sending = send();
      await untilAQueryWaitsForALock();
      await markDeleted(sql, resident.user);
    });

    assert.equal((await sending).status, 401);
    assert.equal(await countRows(api.sql, 'reports'), 0);
  });
});
