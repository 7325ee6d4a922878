import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { addDemoVillage } from '../../dev/server/demo/index.js';
import { REPORT_STATUSES } from '../../rules/reports.js';
import { formOf } from '../support/client.js';
import { startApi } from '../support/startApi.js';

const api = await startApi();
let resident;
before(async () => {
  api.clock.set('2028-12-31T21:00:00+01:00');
  await addDemoVillage(api.app);
  resident = await api.signIn('resident');
});
after(api.stop);

const itemsAt = async (path) => (await resident.get(path)).body.items;

for (const path of [
  '/news',
  '/events',
  '/info',
  '/menus',
  '/directory',
  '/emergency',
  '/alerts/active',
  '/me/reports',
  '/me/ideas',
]) {
  test(`the demo village fills ${path}`, async () => {
    assert.ok((await itemsAt(path)).length > 0);
  });
}

test('a demo bin is due tomorrow', async () => {
  assert.equal((await itemsAt('/collections'))[0].date, '2029-01-01');
});

test('the demo reports show every status', async () => {
  const rows = await api.sql`select distinct status from reports`;

  assert.deepEqual(new Set(rows.map(({ status }) => status)), new Set(REPORT_STATUSES));
});

test('the demo resident has two polls left to answer', async () => {
  const polls = await itemsAt('/polls');

  assert.equal(polls.filter(({ state, hasVoted }) => state === 'open' && !hasVoted).length, 2);
});

test('the demo resident can still send five reports', async () => {
  const report = { category: 'road', description: 'A deep pothole.', addressText: 'Grande Rue' };
  const send = () => resident.post('/reports', formOf({ ...report, draftId: randomUUID() }));

  const answers = await Promise.all(Array.from({ length: 5 }, send));

  assert.deepEqual(
    answers.map(({ status }) => status),
    [201, 201, 201, 201, 201],
  );
});

test('no demo reply is dated in the future', async () => {
  const [{ latest }] = await api.sql`select max(created_at) as latest from report_updates`;

  assert.ok(latest < api.clock.now());
});
