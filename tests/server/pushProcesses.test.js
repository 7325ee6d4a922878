import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addPhones, alertDraft } from '../support/alerts.js';
import { clientOf } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { startPushingApi } from '../support/pushingApi.js';
import { letMinutesPass, pushesSettled } from '../support/pushJobs.js';
import { countIphonesPushed } from '../support/pushService.js';
import { setUpApi } from '../support/setUpApi.js';
import { setUpPushService } from '../support/setUpPushService.js';

const service = await setUpPushService();
// This one has no channels, so only the processes that a test starts can send.
const api = await setUpApi();
const NO_ANSWER = new Promise(() => {});
let staff;
beforeEach(async () => {
  staff = await api.signIn('staff');
});

const sendThrough = ({ url }) => clientOf(url, staff.token).create('/staff/alerts', alertDraft());
const deliveryOf = async ({ id }) => (await staff.get(`/staff/alerts/${id}`)).body.delivery;

async function startProcess(t) {
  const started = await startPushingApi(api.databaseUrl, service.address);
  t.after(started.kill);
  return started;
}

/** What the job queue does by itself, without the wait. */
async function letTwoMinutesPass() {
  await api.sql`update pgboss.job set started_on = started_on - interval '1 minute'`;
  await api.app.boss.maintain();
  await letMinutesPass(api, 1);
}

test('two processes send each push once', async (t) => {
  const [first] = await Promise.all([startProcess(t), startProcess(t)]);
  await addPhones(api.sql, 'ios', 600);

  await sendThrough(first);

  await pushesSettled(api);
  assert.deepEqual([service.pushes.length, countIphonesPushed(service)], [600, 600]);
});

test('after a kill in the middle of a send, the next process sends what was left', async (t) => {
  const killed = await startProcess(t);
  await addPhones(api.sql, 'ios', 1100);
  service.answerPush = () => (service.pushes.length === 1100 ? NO_ANSWER : { status: 200 });
  const alert = await sendThrough(killed);
  await eventually(() => assert.equal(service.pushes.length, 1100));
  await killed.kill();
  service.reset();

  await startProcess(t);
  const { pending } = await deliveryOf(alert);
  await letTwoMinutesPass();

  assert.equal(service.pushes.length, pending);
  assert.deepEqual(await deliveryOf(alert), { accepted: 1100, failed: 0, pending: 0 });
});
