import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { calendarFile, importerOf, problemsOf } from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('import collections', () => {
  const glass = (...lines) => ['UID:glass', 'SUMMARY:Glass', ...lines];
  const twoThursdays = glass('DTSTART;VALUE=DATE:20270304', 'RRULE:FREQ=WEEKLY;COUNT=2');
  const movedToFriday = glass('RECURRENCE-ID:20270311T000000', 'DTSTART;VALUE=DATE:20270312');
  const rule = { label: 'Glass', repeat: 'weekly', firstDay: '2027-03-04', lastDay: '2027-03-11' };
  const coming = async () => (await api.guest.get('/collections')).body.items;
  let staff;
  let collections;
  beforeEach(async () => {
    api.clock.set(new Date('2027-03-01T09:00:00Z'));
    staff = await api.signIn('staff');
    collections = importerOf(staff, 'collections');
  });

  test("a calendar's days become the collections of the chosen area", async () => {
    await collections.run(calendarFile(twoThursdays, movedToFriday), { area: 'North' });

    assert.deepEqual(await coming(), [
      { date: '2027-03-04', label: 'Glass', area: 'North', movedFrom: null },
      { date: '2027-03-12', label: 'Glass', area: 'North', movedFrom: '2027-03-11' },
    ]);
  });

  test('importing again adds nothing', async () => {
    const file = calendarFile(twoThursdays, movedToFriday);
    await collections.run(file);

    assert.deepEqual(await collections.run(file), { added: 0, updated: 2 });
  });

  test("a day that the calendar moves is moved in the staff's own rule", async () => {
    await staff.create('/staff/collections', rule);

    await collections.run(calendarFile(twoThursdays, movedToFriday));

    assert.deepEqual(
      (await coming()).map(({ date }) => date),
      ['2027-03-04', '2027-03-12'],
    );
  });

  test('a day that staff cancelled stays cancelled', async () => {
    await staff.create('/staff/collections', { ...rule, changes: [{ date: '2027-03-11' }] });

    await collections.run(calendarFile(twoThursdays));

    assert.deepEqual(
      (await coming()).map(({ date }) => date),
      ['2027-03-04'],
    );
  });

  test('a stored day that the calendar passes over is pointed out', async () => {
    await staff.create('/staff/collections', {
      label: 'Glass',
      repeat: 'listed',
      days: ['2027-03-09'],
    });

    const preview = await collections.preview(calendarFile(twoThursdays));

    assert.deepEqual(problemsOf(preview), [
      { row: null, code: 'day_not_in_file', value: 'Glass, 2027-03-09' },
    ]);
  });
});
