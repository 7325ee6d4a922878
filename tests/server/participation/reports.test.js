import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { village } from '../../../rules/village.js';
import { formOf } from '../../support/client.js';
import { jpeg } from '../../support/pictures.js';
import {
  ADDRESS_ONLY,
  answerReport,
  countRows,
  createReport,
  PIN,
  refusalOf,
  reportForm,
} from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('reports', () => {
  const contactPhone = '06 39 98 12 34';
  let resident, staff;
  beforeEach(async () => {
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  });

  test('a report starts as new, with no history', async () => {
    const { status, body } = await resident.post('/reports', reportForm());

    assert.deepEqual([status, body.status, body.updates], [201, 'new', []]);
  });

  test('a guest cannot send a report', async () => {
    assert.equal((await api.guest.post('/reports', reportForm())).status, 401);
  });

  test('a pin outside the village is refused, and nothing is stored', async () => {
    const answer = await resident.post(
      '/reports',
      reportForm({ lat: village.bounds.north + 0.01 }),
    );

    assert.deepEqual(refusalOf(answer), [400, 'outside_village']);
    assert.equal(await countRows(api.sql, 'reports'), 0);
  });

  test('a coordinate that is no number is refused', async () => {
    const { body } = await resident.post('/reports', reportForm({ lat: 'north' }));

    assert.deepEqual(body.error.fields, { lat: 'invalid' });
  });

  test('an address without a pin is stored at the centre, marked approximate', async () => {
    const { lat, lng, approximate } = await createReport(resident, ADDRESS_ONLY);

    assert.deepEqual({ lat, lng, approximate }, { ...village.centre, approximate: true });
  });

  test('my reports are mine alone, newest first', async () => {
    const first = await createReport(resident);
    await createReport(await api.signIn('neighbour'));
    api.clock.advance({ minutes: 1 });
    const second = await createReport(resident);

    const { body } = await resident.get('/me/reports');

    assert.deepEqual(body, { items: [second, first], nextCursor: null });
  });

  for (const [action, attempt] of Object.entries({
    read: (client, url) => client.get(url),
    edit: (client, url) => client.patch(url, { category: 'waste' }),
    withdraw: (client, url) => client.patch(url, { status: 'withdrawn' }),
    delete: (client, url) => client.delete(url),
  })) {
    test(`another resident cannot ${action} a report`, async () => {
      const { id } = await createReport(resident);

      const { status } = await attempt(await api.signIn('neighbour'), `/reports/${id}`);

      assert.equal(status, 404);
    });
  }

  test('an edit leaves alone what it does not name', async () => {
    const report = await createReport(resident, { contactPhone, photos: await jpeg() });

    const { body } = await resident.patch(`/reports/${report.id}`, formOf({ category: 'waste' }));

    assert.deepEqual(body, { ...report, category: 'waste', updatedAt: body.updatedAt });
  });

  test('an empty field in an edit clears it', async () => {
    const { id } = await createReport(resident, { contactPhone });

    const { body } = await resident.patch(`/reports/${id}`, formOf({ contactPhone: '' }));

    assert.equal(body.contactPhone, null);
  });

  test('an edit does not turn an approximate place into a pin', async () => {
    const { id } = await createReport(resident, ADDRESS_ONLY);

    const { body } = await resident.patch(`/reports/${id}`, { category: 'waste' });

    assert.equal(body.approximate, true);
  });

  test('adding a pin makes an approximate place exact', async () => {
    const { id } = await createReport(resident, ADDRESS_ONLY);

    const { body } = await resident.patch(`/reports/${id}`, PIN);

    assert.deepEqual([body.lat, body.approximate], [PIN.lat, false]);
  });

  test('an edit cannot move a report out of the village', async () => {
    const { id } = await createReport(resident);

    const answer = await resident.patch(`/reports/${id}`, { lat: 0 });

    assert.deepEqual(refusalOf(answer), [400, 'outside_village']);
  });

  test('an acknowledged report cannot be edited', async () => {
    const report = await createReport(resident);
    await answerReport(staff, report, { status: 'acknowledged' });

    const answer = await resident.patch(`/reports/${report.id}`, { category: 'waste' });

    assert.deepEqual(refusalOf(answer), [409, 'not_editable']);
  });

  test('an author cannot resolve their own report', async () => {
    const { id } = await createReport(resident);

    const { body } = await resident.patch(`/reports/${id}`, { status: 'resolved' });

    assert.deepEqual(body.error.fields, { status: 'invalid' });
  });

  test('deleting a report that staff have not handled removes it with its photos', async () => {
    const { id } = await createReport(resident, { photos: await jpeg() });

    await resident.delete(`/reports/${id}`);

    assert.equal(await countRows(api.sql, 'reports'), 0);
    assert.equal(await countRows(api.sql, 'report_photos'), 0);
  });

  test('deleting a handled report leaves it to staff without author or phone', async () => {
    const report = await createReport(resident, { contactPhone });
    await answerReport(staff, report, { message: 'Which side of the road?' });

    await resident.delete(`/reports/${report.id}`);

    const { body } = await staff.get(`/staff/reports/${report.id}`);
    assert.deepEqual([body.userId, body.author, body.contactPhone], [null, null, null]);
  });
});
