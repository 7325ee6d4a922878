import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('paging', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const SAME_INSTANT = '2024-05-01T08:00:00Z';
  const publish = (publishedAt) =>
    staff.create('/staff/news', {
      title: 'Market',
      body: 'On Saturday.',
      status: 'published',
      publishedAt,
    });
  const publishMany = (length) => Promise.all(Array.from({ length }, () => publish(SAME_INSTANT)));
  const readPage = async (cursor = '') => (await api.guest.get(`/news?cursor=${cursor}`)).body;
  const sortedIds = (items) => items.map(({ id }) => id).sort();

  test('a page holds twenty items', async () => {
    await publishMany(21);

    assert.equal((await readPage()).items.length, 20);
  });

  test('a full last page has no cursor', async () => {
    await publishMany(20);

    assert.equal((await readPage()).nextCursor, null);
  });

  test('items of the same instant each appear once across pages', async () => {
    const published = await publishMany(25);

    const first = await readPage();
    const second = await readPage(first.nextCursor);

    assert.deepEqual(sortedIds([...first.items, ...second.items]), sortedIds(published));
  });

  test('a new item does not shift the next page', async () => {
    await publishMany(21);
    const { nextCursor } = await readPage();

    await publish();

    assert.equal((await readPage(nextCursor)).items.length, 1);
  });

  test('a damaged cursor is refused', async () => {
    assert.equal((await api.guest.get('/news?cursor=yesterday_1')).status, 400);
  });
});
