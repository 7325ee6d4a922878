import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { backOffSeconds } from '../../../server/push/backOff.js';
import { http2Service } from '../../../server/push/http2Service.js';
import { addPhones, alertDraft } from '../../support/alerts.js';
import { eventually } from '../../support/eventually.js';
import { channelsTo } from '../../support/pushChannels.js';
import { letMinutesPass, pushesSettled } from '../../support/pushJobs.js';
import { countIphonesPushed, holdPushes, startPushService } from '../../support/pushService.js';
import { api, service } from '../../support/sharedPushingApi.js';

const channels = api.app.push;

describe('push retries', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    await addPhones(api.sql, 'ios', 1);
  });

  const read = async ({ id }) => (await staff.get(`/staff/alerts/${id}`)).body;
  const countPhones = async () => (await staff.get('/staff/alerts/reach')).body.reach.general;

  /** Sends an alert whose first try gets this answer. The service then forgets it, and recovers. */
  async function alertAnswered(status, reason) {
    service.answerPush = () => ({ status, body: { reason } });
    const alert = await staff.create('/staff/alerts', alertDraft());
    await pushesSettled(api);
    service.reset();
    return alert;
  }

  test('a phone that the service no longer knows is dropped', async () => {
    await alertAnswered(410, 'Unregistered');

    assert.equal(await countPhones(), 0);
  });

  test('a refusal that wrong settings could cause drops no phone', async () => {
    await alertAnswered(400, 'BadDeviceToken');

    assert.equal(await countPhones(), 1);
  });

  test('a refused push is not tried again', async () => {
    await alertAnswered(403, 'Forbidden');

    await letMinutesPass(api, 60);

    assert.deepEqual(service.pushes, []);
  });

  test('a push is not tried again sooner than the service asks', async () => {
    await alertAnswered(503);

    await letMinutesPass(api, 14);

    assert.deepEqual(service.pushes, []);
  });

  test('a push goes through once an outage is over', async () => {
    const alert = await alertAnswered(503);

    await letMinutesPass(api, 20);

    assert.deepEqual((await read(alert)).delivery, { accepted: 1, failed: 0, pending: 0 });
  });

  test('only the pushes that were put off are sent again', async () => {
    await addPhones(api.sql, 'ios', 4);
    service.answerPush = () => ({ status: service.pushes.length === 1 ? 429 : 200 });
    await staff.create('/staff/alerts', alertDraft());
    await pushesSettled(api);

    await letMinutesPass(api, 2);

    assert.equal(service.pushes.length, 5 + 1);
  });

  test('nothing is sent after the alert has expired', async () => {
    await alertAnswered(503);

    await letMinutesPass(api, 7 * 60);

    assert.deepEqual(service.pushes, []);
  });

  test('nothing is sent after the alert was deleted', async () => {
    const { id } = await alertAnswered(503);

    await staff.delete(`/staff/alerts/${id}`);

    await letMinutesPass(api, 20);
    assert.deepEqual(service.pushes, []);
  });

  test('pushes still waiting when an alert is ended count as failed', async () => {
    const { id } = await alertAnswered(503);

    const { delivery } = await staff.create(`/staff/alerts/${id}/end`);

    assert.deepEqual(delivery, { accepted: 0, failed: 1, pending: 0 });
  });

  test('a new expiry on an ended alert does not take up its push again', async () => {
    const { id, expiresAt } = await alertAnswered(503);
    const { version } = await staff.create(`/staff/alerts/${id}/end`);

    await staff.patch(`/staff/alerts/${id}`, { version, expiresAt });

    await letMinutesPass(api, 20);
    assert.deepEqual(service.pushes, []);
  });

  test('the pushes that a GOAWAY left unanswered are all sent again', async () => {
    await addPhones(api.sql, 'ios', 299);
    holdPushes(service);
    const alert = await staff.create('/staff/alerts', alertDraft());
    await eventually(() => assert.equal(service.pushes.length, 300));
    service.reset();

    service.goAway();

    await eventually(async () => assert.equal((await read(alert)).delivery.accepted, 300));
    assert.equal(countIphonesPushed(service), 300);
  });

  test('with the service unreachable, the alert is stored and its push waits', async (t) => {
    const stopped = await startPushService();
    await stopped.stop();
    t.mock.method(channels.ios, 'send', channelsTo(stopped.address).ios.send);

    const alert = await staff.create('/staff/alerts', alertDraft());

    await pushesSettled(api);
    const { pushed, delivery } = await read(alert);
    assert.deepEqual([pushed, delivery.pending], [false, 1]);
  });

  test('a connection that has gone silent is not used again', async () => {
    const { post } = http2Service(service.address.origin, service.address.tls, 20);
    holdPushes(service);
    await assert.rejects(post('/', {}, 'first'));

    await assert.rejects(post('/', {}, 'second'));

    await eventually(() => assert.equal(service.connectionCount, 2));
  });

  test('the wait doubles with each attempt, up to a quarter of an hour', (t) => {
    t.mock.method(Math, 'random', () => 0);

    const waits = [0, 1, 2, 5000].map((attempts) => backOffSeconds(10, attempts));

    assert.deepEqual(waits, [10, 20, 40, 900]);
  });
});
