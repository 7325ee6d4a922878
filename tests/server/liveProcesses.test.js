import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SUBJECTS } from '../../rules/subjects.js';
import { openChanges } from '../../server/changes.js';
import { connect } from '../../server/database.js';
import { alertDraft } from '../support/alerts.js';
import { eventually } from '../support/eventually.js';
import { openLiveSocket } from '../support/liveSocket.js';
import { startProduction } from '../support/production.js';
import { startApi } from '../support/startApi.js';

// Not emptied between tests, which would itself announce every subject.
const api = await startApi();
after(api.stop);

async function startOtherProcess(t) {
  const other = await startProduction(api.databaseUrl);
  t.after(other.kill);
  return other;
}

/** The changes as another process has them, with the subjects that it has `heard`. */
async function openOtherChanges(t) {
  const sql = connect(api.databaseUrl, { connection: { application_name: 'other' } });
  t.after(() => sql.end());
  const changes = await openChanges(sql, api.app.log);
  const heard = new Set();
  changes.onChangeEverywhere((subject) => heard.add(subject));
  const hears = (subject) => eventually(() => assert.ok(heard.has(subject)));
  return { sql, changes, heard, hears };
}

const cutOtherConnections = () => api.sql`
  select pg_terminate_backend(pid, 5000) from pg_stat_activity
  where datname = current_database() and application_name = 'other'`;

test('an alert sent through one process is told to the phones of another', async (t) => {
  const staff = await api.signIn('staff');
  const phone = await openLiveSocket((await startOtherProcess(t)).url);

  await staff.create('/staff/alerts', alertDraft());

  assert.deepEqual(await phone.messageAbout('alerts'), { changed: 'alerts' });
});

test('a process whose connection was cut takes everything as changed', async (t) => {
  const other = await openOtherChanges(t);

  await cutOtherConnections();

  await eventually(() => assert.deepEqual(other.heard, new Set(SUBJECTS)));
});

test('a process whose connection was cut hears later changes', async (t) => {
  const other = await openOtherChanges(t);
  await cutOtherConnections();
  await other.hears('news');
  other.heard.clear();

  api.app.changes.announce('news');

  await other.hears('news');
});

test('a change that could not be announced is announced again', async (t) => {
  const other = await openOtherChanges(t);
  t.mock.method(other.sql, 'notify', () => Promise.reject(new Error('Cut off')), { times: 1 });

  other.changes.announce('news');

  await other.hears('news');
});
