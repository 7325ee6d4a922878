import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { calendarFile, importerOf, problemsOf, textFile } from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('import events', () => {
  const choir = (...lines) => ['UID:choir', 'SUMMARY:Choir', ...lines];
  const inParis = (name, time) => `${name};TZID=Europe/Paris:${time}`;
  const start = inParis('DTSTART', '20270322T180000');
  const startsOf = ({ items }) =>
    items.map(({ startsAt, firstDay }) => firstDay ?? startsAt.slice(0, 16));
  let staff;
  let events;
  beforeEach(async () => {
    api.clock.set(new Date('2027-03-01T09:00:00Z'));
    staff = await api.signIn('staff');
    events = importerOf(staff, 'events');
  });

  test('a new event is published, in the chosen category', async () => {
    await events.run(calendarFile(choir(start)), { category: 'Music' });

    const [{ title, category }] = (await api.guest.get('/events')).body.items;

    assert.deepEqual([title, category], ['Choir', 'Music']);
  });

  test('importing again leaves alone what the calendar does not say', async () => {
    const own = { status: 'draft', category: 'Clubs', placeName: 'Church' };
    await staff.create('/staff/events', {
      title: 'Choir',
      startsAt: '2027-03-22T17:00:00Z',
      ...own,
    });

    await events.run(calendarFile(choir(start)), { category: 'Music' });

    assert.deepEqual([...(await api.sql`select status, category, place_name from events`)], [own]);
  });

  for (const [end, lastDay] of [
    ['20270412', '2027-04-11'],
    ['20270410', '2027-04-10'],
  ]) {
    test(`an all-day event from 20270410 to ${end} ends on ${lastDay}`, async () => {
      const file = calendarFile(choir('DTSTART;VALUE=DATE:20270410', `DTEND;VALUE=DATE:${end}`));

      assert.equal((await events.preview(file)).items[0].lastDay, lastDay);
    });
  }

  test('a day that does not say VALUE=DATE is still a day', async () => {
    const preview = await events.preview(calendarFile(choir('DTSTART:20270410')));

    assert.deepEqual(startsOf(preview), ['2027-04-10']);
  });

  test("a time with no zone is the village's", async () => {
    const preview = await events.preview(calendarFile(choir('DTSTART:20270701T180000')));

    assert.deepEqual(startsOf(preview), ['2027-07-01T16:00']);
  });

  test('a zone that only the file defines is followed', async () => {
    const file = textFile(
      'BEGIN:VCALENDAR\nBEGIN:VTIMEZONE\nTZID:Mauritius Standard Time\nBEGIN:STANDARD',
      'DTSTART:16010101T000000\nTZOFFSETFROM:+0400\nTZOFFSETTO:+0400\nEND:STANDARD\nEND:VTIMEZONE',
      'BEGIN:VEVENT\nSUMMARY:Choir\nDTSTART;TZID=Mauritius Standard Time:20270701T180000',
      'END:VEVENT\nEND:VCALENDAR',
    );

    assert.deepEqual(startsOf(await events.preview(file)), ['2027-07-01T14:00']);
  });

  test('a repeat keeps its hour when summer time starts', async () => {
    const file = calendarFile(choir(start, 'RRULE:FREQ=WEEKLY;UNTIL=20270329T160000Z'));

    assert.deepEqual(startsOf(await events.preview(file)), [
      '2027-03-22T17:00',
      '2027-03-29T16:00',
    ]);
  });

  test('an endless repeat stops a year ahead', async () => {
    const preview = await events.preview(calendarFile(choir(start, 'RRULE:FREQ=WEEKLY')));

    assert.equal(startsOf(preview).at(-1), '2028-02-28T17:00');
  });

  test('a yearly 29 February skips the years that have none', async () => {
    const file = calendarFile(choir('DTSTART;VALUE=DATE:20240229', 'RRULE:FREQ=YEARLY'));

    assert.deepEqual(startsOf(await events.preview(file)), ['2028-02-29']);
  });

  test('an exception is left out', async () => {
    const file = calendarFile(choir(start, 'RRULE:FREQ=WEEKLY;COUNT=2', 'EXDATE:20270322T170000Z'));

    assert.deepEqual(startsOf(await events.preview(file)), ['2027-03-29T16:00']);
  });

  test('a moved date replaces the usual one', async () => {
    const file = calendarFile(
      choir(start, 'RRULE:FREQ=WEEKLY;COUNT=2'),
      choir(inParis('RECURRENCE-ID', '20270329T180000'), inParis('DTSTART', '20270330T200000')),
    );

    assert.deepEqual(startsOf(await events.preview(file)), [
      '2027-03-22T17:00',
      '2027-03-30T18:00',
    ]);
  });

  test('an all-day repeat that ends at a local midnight written in UTC keeps its last day', async () => {
    const file = calendarFile(
      choir('DTSTART;VALUE=DATE:20270701', 'RRULE:FREQ=WEEKLY;UNTIL=20270707T220000Z'),
    );

    assert.deepEqual(startsOf(await events.preview(file)), ['2027-07-01', '2027-07-08']);
  });

  test('past dates are left out and counted', async () => {
    const file = calendarFile(choir('DTSTART;VALUE=DATE:20270227', 'RRULE:FREQ=DAILY;COUNT=3'));

    const preview = await events.preview(file);

    assert.deepEqual([startsOf(preview), preview.skipped.past], [['2027-03-01'], 2]);
  });

  for (const [line, reason] of [
    ['STATUS:CANCELLED', 'cancelled'],
    ['CLASS:PRIVATE', 'private'],
  ]) {
    test(`a ${reason} event is left out and counted`, async () => {
      const { items, skipped } = await events.preview(calendarFile(choir(start, line)));

      assert.deepEqual([items, skipped[reason]], [[], 1]);
    });
  }

  for (const [lines, code, value] of [
    [['DTSTART:20270231T180000'], 'bad_event', 'Choir'],
    [[start, 'DTEND:20270321T180000'], 'ends_before_start', 'Choir'],
    [['DTSTART;TZID=Atlantis:20270322T180000'], 'unknown_time_zone', 'Atlantis'],
  ]) {
    test(`an event with ${lines.at(-1)} is shown as ${code}`, async () => {
      const preview = await events.preview(calendarFile(['SUMMARY:Fair', start], choir(...lines)));

      assert.deepEqual(problemsOf(preview), [{ row: 2, code, value }]);
    });
  }

  for (const rule of ['FREQ=SECONDLY', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']) {
    test(`the rule ${rule} is refused`, async () => {
      const file = calendarFile(choir(start, `RRULE:${rule}`));

      assert.deepEqual(await events.refusalOf(file), [413, 'file_too_complex']);
    });
  }

  test('spaces at the ends of lines change nothing', async () => {
    const file = textFile(String(calendarFile(choir(start))).replaceAll('\r\n', ' \r\n'));

    assert.deepEqual(startsOf(await events.preview(file)), ['2027-03-22T17:00']);
  });

  test('a calendar cut short is refused', async () => {
    const file = calendarFile(choir(start)).subarray(0, 60);

    assert.deepEqual(await events.refusalOf(file), [400, 'not_a_calendar']);
  });
});
