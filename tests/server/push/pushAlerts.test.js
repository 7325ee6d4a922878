import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { addPhones, alertDraft } from '../../support/alerts.js';
import { eventually } from '../../support/eventually.js';
import { pushesSettled } from '../../support/pushJobs.js';
import { holdPushes } from '../../support/pushService.js';
import { api, service } from '../../support/sharedPushingApi.js';

describe('push alerts', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const read = async ({ id }) => (await staff.get(`/staff/alerts/${id}`)).body;
  const androidTokensPushed = () =>
    service.pushes.map(({ body }) => JSON.parse(body).message.token);

  async function push(fields) {
    const alert = await staff.create('/staff/alerts', alertDraft(fields));
    await pushesSettled(api);
    return read(alert);
  }

  async function addFollowerOf(topic) {
    const resident = await api.signIn(topic);
    await resident.put('/devices', { pushToken: topic, platform: 'android' });
    await resident.put('/me/topics', { topics: [topic] });
  }

  async function addVillage() {
    await addFollowerOf('weather');
    await addFollowerOf('roads');
    await api.guest.put('/devices', {
      pushToken: 'guest',
      platform: 'android',
      topics: ['weather'],
    });
  }

  test('a weather alert reaches only those who follow the weather', async () => {
    await addVillage();

    await push({ topic: 'weather' });

    assert.deepEqual(androidTokensPushed(), ['weather']);
  });

  test('a general alert reaches every phone', async () => {
    await addVillage();

    await push({ topic: 'general' });

    assert.deepEqual(androidTokensPushed().sort(), ['guest', 'roads', 'weather']);
  });

  test('an alert with push off reaches no phone', async () => {
    await addVillage();

    await push({ sendPush: false });

    assert.deepEqual(service.pushes, []);
  });

  test('an alert is not pushed while the service has yet to answer', async (t) => {
    await addPhones(api.sql, 'ios', 1);
    const release = holdPushes(service);
    t.after(() => {
      release();
      return pushesSettled(api);
    });
    const alert = await staff.create('/staff/alerts', alertDraft());
    await eventually(() => assert.equal(service.pushes.length, 1));

    const { pushed, delivery } = await read(alert);

    assert.deepEqual([pushed, delivery.pending], [false, 1]);
  });

  test('an alert is pushed once a service has accepted it', async () => {
    await addPhones(api.sql, 'ios', 1);

    assert.equal((await push()).pushed, true);
  });

  test('staff see how many pushes were accepted and how many failed', async () => {
    await addPhones(api.sql, 'ios', 2);
    await addPhones(api.sql, 'android', 3);
    service.answerPush = ({ headers }) => ({ status: headers['apns-topic'] ? 403 : 200 });

    const { delivery } = await push();

    assert.deepEqual(delivery, { accepted: 3, failed: 2, pending: 0 });
  });

  test('an edit never pushes again', async () => {
    await addPhones(api.sql, 'ios', 1);
    const { id, version } = await push();

    await staff.patch(`/staff/alerts/${id}`, { version, title: 'Gale', sendPush: true });

    await pushesSettled(api);
    assert.equal(service.pushes.length, 1);
  });

  test('a corrected draft is not pushed again', async () => {
    await addPhones(api.sql, 'ios', 1);
    await push({ draftId: 'one' });

    await push({ draftId: 'one', title: 'Gale' });

    assert.equal(service.pushes.length, 1);
  });

  test("an ended alert's draft that is written over makes a new alert", async () => {
    const { id } = await staff.create('/staff/alerts', alertDraft({ draftId: 'kept' }));
    await staff.post(`/staff/alerts/${id}/end`);

    await staff.create('/staff/alerts', alertDraft({ draftId: 'kept', title: 'Flood' }));

    const { items } = (await api.guest.get('/alerts/active')).body;
    assert.deepEqual(
      items.map(({ title }) => title),
      ['Flood'],
    );
  });

  test('an alert ended mid-send goes no further than the thousand in flight', async () => {
    await addPhones(api.sql, 'ios', 1300);
    const release = holdPushes(service);
    const { id } = await staff.create('/staff/alerts', alertDraft());
    await eventually(() => assert.equal(service.pushes.length, 1000));

    await staff.post(`/staff/alerts/${id}/end`);

    release();
    await pushesSettled(api);
    assert.equal(service.pushes.length, 1000);
  });
});
