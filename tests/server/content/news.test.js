import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('news', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const publish = (fields) =>
    staff.create('/staff/news', {
      title: 'Market',
      body: 'On Saturday.',
      status: 'published',
      ...fields,
    });
  const inHours = (hours) => new Date(api.clock.now().getTime() + hours * 3_600_000);
  const publicTitles = async () =>
    (await api.guest.get('/news')).body.items.map(({ title }) => title);

  test('news is listed newest first', async () => {
    await publish({ title: 'Today' });
    await publish({ title: 'Yesterday', publishedAt: inHours(-24) });

    assert.deepEqual(await publicTitles(), ['Today', 'Yesterday']);
  });

  test('a draft is not listed', async () => {
    await publish({ status: 'draft', publishedAt: inHours(-1) });

    assert.deepEqual(await publicTitles(), []);
  });

  test('a draft cannot be read by its id', async () => {
    const { id } = await publish({ status: 'draft', publishedAt: inHours(-1) });

    assert.equal((await api.guest.get(`/news/${id}`)).status, 404);
  });

  test('scheduled news is not listed', async () => {
    await publish({ publishedAt: inHours(1) });

    assert.deepEqual(await publicTitles(), []);
  });

  test('scheduled news cannot be read by its id', async () => {
    const { id } = await publish({ publishedAt: inHours(1) });

    assert.equal((await api.guest.get(`/news/${id}`)).status, 404);
  });

  test('scheduled news appears when it is due', async () => {
    await publish({ publishedAt: inHours(1) });
    await publicTitles();

    api.clock.advance({ minutes: 61 });

    assert.deepEqual(await publicTitles(), ['Market']);
  });

  test('scheduled news appears at once when its time is cleared', async () => {
    const { id, version } = await publish({ publishedAt: inHours(1) });

    await staff.patch(`/staff/news/${id}`, { version, publishedAt: null });

    assert.deepEqual(await publicTitles(), ['Market']);
  });

  test('a correction leaves visible news at its date', async () => {
    const { id, version, publishedAt } = await publish({ publishedAt: inHours(-48) });

    const { body } = await staff.patch(`/staff/news/${id}`, {
      version,
      title: 'Fair',
      publishedAt: '',
    });

    assert.equal(body.publishedAt, publishedAt);
  });

  test('staff see drafts and scheduled news', async () => {
    await publish({ status: 'draft' });
    await publish({ publishedAt: inHours(1) });

    assert.equal((await staff.get('/staff/news')).body.items.length, 2);
  });

  test('residents are not told who wrote an item', async () => {
    const { id } = await publish();

    const answers = [await api.guest.get('/news'), await api.guest.get(`/news/${id}`)];

    assert.doesNotMatch(JSON.stringify(answers), new RegExp(staff.user.id));
  });

  test("staff's list flags the items that are scheduled", async () => {
    await publish({ title: 'Later', publishedAt: inHours(1) });
    await publish({ title: 'Draft', publishedAt: inHours(1), status: 'draft' });
    await publish({ title: 'Now' });

    const { body } = await staff.get('/staff/news');

    const flags = Object.fromEntries(body.items.map((item) => [item.title, item.isScheduled]));
    assert.deepEqual(flags, { Later: true, Draft: false, Now: false });
  });
});
