import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { importerOf } from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('feeds', () => {
  const news = { title: 'The bell tower reopens', body: 'On Sunday.', status: 'published' };
  const fair = { title: 'Fair', startsAt: '2027-06-05T08:00:00Z', status: 'published' };
  const feedText = async (name) => String((await api.guest.get(`/feeds/${name}`)).body);
  let staff;
  beforeEach(async () => {
    api.clock.set(new Date('2027-03-01T09:00:00Z'));
    staff = await api.signIn('staff');
  });

  test('a news item links to its public page', async () => {
    const { id } = await staff.create('/staff/news', news);

    assert.match(
      await feedText('news.xml'),
      new RegExp(`<link>https://village.example/pages/news/${id}<`),
    );
  });

  test('draft and scheduled news stay out of the feed', async () => {
    await staff.create('/staff/news', { ...news, status: 'draft' });
    await staff.create('/staff/news', { ...news, publishedAt: '2027-03-02T09:00:00Z' });

    assert.doesNotMatch(await feedText('news.xml'), /<item>/);
  });

  test("markup in a news item's body stays text", async () => {
    await staff.create('/staff/news', { ...news, body: '<b>Tea</b> &\vcake\nAt four' });

    assert.match(await feedText('news.xml'), /&lt;b&gt;Tea&lt;\/b&gt; &amp; cake<br>At four/);
  });

  test('a title cannot break out of its element', async () => {
    await staff.create('/staff/news', { ...news, title: ']]> ]]><script>' });

    const outsideText = (await feedText('news.xml')).replace(/<!\[CDATA\[.*?\]\]>/gs, '');

    assert.match(outsideText, /<item>\s*<title><\/title>/);
  });

  test('a draft event stays out of the calendar', async () => {
    await staff.create('/staff/events', { ...fair, status: 'draft' });

    assert.doesNotMatch(await feedText('events.ics'), /VEVENT/);
  });

  test("a line break in an event's title starts no line of the calendar", async () => {
    await staff.create('/staff/events', { ...fair, title: 'Fair\rSTATUS:CANCELLED' });

    assert.doesNotMatch(await feedText('events.ics'), /^STATUS/m);
  });

  for (const name of ['news.xml', 'events.ics']) {
    test(`${name} is not sent again while it has not changed`, async () => {
      await staff.create('/staff/news', news);
      await staff.create('/staff/events', fair);
      const { headers } = await api.guest.get(`/feeds/${name}`);

      api.clock.set(new Date('2027-03-02T09:00:00Z'));

      const { status } = await api.guest.get(`/feeds/${name}`, {
        'if-none-match': headers.get('etag'),
      });
      assert.equal(status, 304);
    });
  }

  test('the events feed, imported again, gives the same events', async () => {
    const pin = { lat: 48.9172, lng: -0.4836 };
    const description = `"Crêpes"; cider, <b>music</b> 🎻 in C:\\new\n${'Très long. '.repeat(30)}`;
    for (const event of [
      { ...fair, description, category: 'Food, drink', placeName: 'Square; north side', ...pin },
      { ...fair, title: 'Ball', endsAt: '2027-06-06T00:30:00Z', ...pin },
      { ...fair, title: 'Show', allDay: true, firstDay: '2027-03-27', lastDay: '2027-03-28' },
    ]) {
      await staff.create('/staff/events', event);
    }
    const stored = async () =>
      (await api.sql`select * from events order by title`).map(({ id, ...event }) => event);
    const before = await stored();
    const { body: feed } = await api.guest.get('/feeds/events.ics');
    await api.sql`delete from events`;

    await importerOf(staff, 'events').run(feed);

    assert.deepEqual(await stored(), before);
  });

  test('an event that starts between two seconds is known again in the feed', async () => {
    await staff.create('/staff/events', { ...fair, startsAt: '2027-06-05T08:00:00.250Z' });
    const { body: feed } = await api.guest.get('/feeds/events.ics');

    assert.deepEqual(await importerOf(staff, 'events').run(feed), { added: 0, updated: 1 });
  });
});
