import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { OPEN_STATUSES, REPORT_STATUSES } from '../../../rules/reports.js';
import { village } from '../../../rules/village.js';
import {
  ADDRESS_ONLY,
  answerReport,
  atOnce,
  createReport,
  PIN,
  reportFields,
} from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('triage', () => {
  let resident, staff;
  beforeEach(async () => {
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  });

  const phoneIn = (fields) => staff.create('/staff/reports', reportFields(fields));
  const read = async (path) => (await staff.get(`/staff/reports${path}`)).body;
  const addNote = ({ id }, note) => staff.create(`/staff/reports/${id}/notes`, note);
  const idsOf = (reports) => reports.map(({ id }) => id);

  test('staff see who sent a report', async () => {
    const profile = { displayName: 'Odile', phone: '06 39 98 12 34' };
    await resident.patch('/me', profile);
    await createReport(resident);

    assert.deepEqual((await read('')).items[0].author, profile);
  });

  test('the inbox filters by status and category together', async () => {
    const [waste, road] = [await phoneIn({ category: 'waste' }), await phoneIn()];
    await phoneIn({ category: 'waste' });
    await answerReport(staff, waste, { status: 'acknowledged' });
    await answerReport(staff, road, { status: 'acknowledged' });

    const { items } = await read('?status=acknowledged&category=waste');

    assert.deepEqual(idsOf(items), [waste.id]);
  });

  test('the open filter gives the statuses that are not final', async () => {
    for (const status of REPORT_STATUSES) {
      const { id } = await phoneIn();
      await api.sql`update reports set status = ${status} where id = ${id}`;
    }

    const { items } = await read('?status=open');

    assert.deepEqual(new Set(items.map(({ status }) => status)), new Set(OPEN_STATUSES));
  });

  test('a report is found by its number', async () => {
    const [{ id, number }] = await atOnce(2, phoneIn);

    const { items } = await read(`?status=&category=&number=${number}`);

    assert.deepEqual(idsOf(items), [id]);
  });

  test('a number too large to be a report finds nothing', async () => {
    assert.deepEqual((await read('?number=33639981234')).items, []);
  });

  test('the pages of the inbox hold every report once', async () => {
    const reports = await atOnce(25, phoneIn);

    const first = await read('');
    const second = await read(`?cursor=${first.nextCursor}`);

    assert.deepEqual(idsOf([...first.items, ...second.items]).sort(), idsOf(reports).sort());
  });

  test('the map counts a report that has only an address, but gives it no pin', async () => {
    const pinned = await phoneIn();
    await phoneIn(ADDRESS_ONLY);

    const { items, total } = await read('/map');

    assert.deepEqual([idsOf(items), total], [[pinned.id], 2]);
  });

  test('a report that was phoned in has no author', async () => {
    const { phonedIn, userId, author } = await phoneIn();

    assert.deepEqual([phonedIn, userId, author], [true, null, null]);
  });

  test('a phoned-in draft saved again stays one report', async () => {
    await atOnce(3, () => phoneIn({ draftId: 'call' }));

    assert.equal((await read('')).items.length, 1);
  });

  test('a phoned-in draft corrected after a lost answer keeps the correction', async () => {
    await phoneIn({ draftId: 'call' });

    const { description } = await phoneIn({
      draftId: 'call',
      description: 'It is the other lamp.',
    });

    assert.equal(description, 'It is the other lamp.');
  });

  test('possible duplicates lie within 50 metres, nearest first', async () => {
    await phoneIn({ lng: PIN.lng + 0.0006 });
    await phoneIn({ lat: PIN.lat + 0.0001 });
    await phoneIn({ lat: PIN.lat + 0.0004, lng: PIN.lng + 0.0006 });

    const { duplicates } = await phoneIn();

    assert.deepEqual(
      duplicates.map(({ metres }) => metres),
      [11, 44],
    );
  });

  test('a report of another category is no duplicate', async () => {
    await phoneIn({ category: 'waste' });

    assert.deepEqual((await phoneIn()).duplicates, []);
  });

  test('a closed report is no duplicate', async () => {
    await answerReport(staff, await phoneIn(), { status: 'rejected', message: 'A private road.' });

    assert.deepEqual((await phoneIn()).duplicates, []);
  });

  test('a typed address and a pin at the centre are not duplicates of each other', async () => {
    const typed = await phoneIn(ADDRESS_ONLY);

    const pinned = await phoneIn(village.centre);

    assert.deepEqual([pinned.duplicates, (await read(`/${typed.id}`)).duplicates], [[], []]);
  });

  test('a note names the member of staff who wrote it', async () => {
    const { staffName } = await addNote(await phoneIn(), { text: 'Order tarmac.' });

    assert.equal(staffName, staff.user.displayName);
  });

  test('a note sent again adds nothing', async () => {
    const report = await phoneIn();
    const draftId = randomUUID();

    const [note] = await atOnce(3, () => addNote(report, { draftId, text: 'Order tarmac.' }));

    assert.deepEqual((await read(`/${report.id}`)).notes, [note]);
  });

  test('a note can be deleted', async () => {
    const report = await phoneIn();
    const note = await addNote(report, { text: 'Order tarmac.' });

    await staff.delete(`/staff/reports/${report.id}/notes/${note.id}`);

    assert.deepEqual((await read(`/${report.id}`)).notes, []);
  });

  test('no answer to the author holds a note, a staff identity or a nearby report', async () => {
    const report = await createReport(resident);
    const nearby = await createReport(await api.signIn('neighbour'));
    await addNote(report, { text: 'Order tarmac.' });
    await answerReport(staff, report, { message: 'Thank you.' });
    const secrets = ['Order tarmac.', staff.user.id, staff.user.displayName, nearby.id];

    const answers = [
      await resident.get('/me/reports'),
      await resident.get(`/reports/${report.id}`),
      await resident.post('/reports', reportFields({ draftId: report.draftId })),
      await resident.patch(`/reports/${report.id}`, { addressText: 'By the gate' }),
      await resident.patch(`/reports/${report.id}`, { status: 'withdrawn' }),
    ];

    for (const { body } of answers) {
      assert.match(JSON.stringify(body), /Thank you/);
      assert.doesNotMatch(JSON.stringify(body), new RegExp(secrets.join('|')));
    }
  });

  test('a saved reply is listed', async () => {
    const { id } = await staff.create('/staff/replies', { text: 'Thank you.' });

    const { body } = await staff.get('/staff/replies');

    assert.deepEqual(body.items, [{ id, version: 1, text: 'Thank you.' }]);
  });
});
