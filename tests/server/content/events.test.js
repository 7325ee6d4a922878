import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('events', () => {
  let staff;
  beforeEach(async () => {
    api.clock.set('2027-06-01T12:00:00+02:00');
    staff = await api.signIn('staff');
  });

  const FRIDAY_TO_SUNDAY = { allDay: true, firstDay: '2027-06-11', lastDay: '2027-06-13' };
  const publish = (fields) =>
    staff.create('/staff/events', { title: 'Fête', status: 'published', ...fields });

  async function titlesAt(instant) {
    api.clock.set(instant);
    return (await api.guest.get('/events')).body.items.map(({ title }) => title);
  }

  test('a Friday-to-Sunday fête is listed on Saturday', async () => {
    await publish(FRIDAY_TO_SUNDAY);

    assert.deepEqual(await titlesAt('2027-06-12T15:00:00+02:00'), ['Fête']);
  });

  test('a Friday-to-Sunday fête is gone on Monday', async () => {
    await publish(FRIDAY_TO_SUNDAY);

    assert.deepEqual(await titlesAt('2027-06-14T00:05:00+02:00'), []);
  });

  test('an event without an end is still listed late that evening', async () => {
    await publish({ startsAt: '2027-06-11T00:30:00+02:00' });

    assert.deepEqual(await titlesAt('2027-06-11T23:55:00+02:00'), ['Fête']);
  });

  test('an event without an end goes at midnight in the village', async () => {
    await publish({ startsAt: '2027-06-11T09:00:00+02:00' });

    assert.deepEqual(await titlesAt('2027-06-12T00:05:00+02:00'), []);
  });

  test('an event with an end goes when it ends', async () => {
    await publish({ startsAt: '2027-06-11T09:00:00+02:00', endsAt: '2027-06-11T12:00:00+02:00' });

    assert.deepEqual(await titlesAt('2027-06-11T12:05:00+02:00'), []);
  });

  test('events are listed soonest first', async () => {
    await publish({ title: 'Concert', startsAt: '2027-06-11T20:00:00+02:00' });
    await publish(FRIDAY_TO_SUNDAY);

    assert.deepEqual(await titlesAt('2027-06-02T12:00:00+02:00'), ['Fête', 'Concert']);
  });

  test('an event over the new year keeps both of its days', async () => {
    const { id } = await publish({ allDay: true, firstDay: '2027-12-31', lastDay: '2028-01-01' });

    const { body } = await api.guest.get(`/events/${id}`);

    assert.deepEqual([body.firstDay, body.lastDay], ['2027-12-31', '2028-01-01']);
  });

  test('a draft event is not listed', async () => {
    await publish({ ...FRIDAY_TO_SUNDAY, status: 'draft' });

    assert.deepEqual(await titlesAt('2027-06-02T12:00:00+02:00'), []);
  });

  test('a draft event cannot be read by its id', async () => {
    const { id } = await publish({ ...FRIDAY_TO_SUNDAY, status: 'draft' });

    assert.equal((await api.guest.get(`/events/${id}`)).status, 404);
  });

  test('an edit cannot move the start past the stored end', async () => {
    const { id, version } = await publish(FRIDAY_TO_SUNDAY);

    const { body } = await staff.patch(`/staff/events/${id}`, { version, firstDay: '2027-06-20' });

    assert.deepEqual(body.error.fields, { lastDay: 'beforeStart' });
  });
});
