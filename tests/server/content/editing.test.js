import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('editing', () => {
  const news = { title: 'The bell tower reopens', body: 'On Sunday.', status: 'published' };
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  test('an edit leaves alone the fields that it does not name', async () => {
    const { id, version } = await staff.create('/staff/news', news);

    const { body } = await staff.patch(`/staff/news/${id}`, { version, title: 'Postponed' });

    assert.deepEqual([body.title, body.body], ['Postponed', 'On Sunday.']);
  });

  test('the second of two edits of one version is a conflict', async () => {
    const { id, version } = await staff.create('/staff/news', news);
    await staff.patch(`/staff/news/${id}`, { version, title: 'First' });

    const { status, body } = await staff.patch(`/staff/news/${id}`, { version, title: 'Second' });

    assert.deepEqual([status, body.error.code], [409, 'edit_conflict']);
  });

  test('a draft saved again after a lost answer stays one item', async () => {
    const draftId = randomUUID();
    await staff.create('/staff/news', { ...news, draftId });

    await staff.create('/staff/news', { ...news, draftId, title: 'Corrected' });

    const { body } = await api.guest.get('/news');
    assert.deepEqual(
      body.items.map(({ title }) => title),
      ['Corrected'],
    );
  });

  test('invalid input names each field and its problem', async () => {
    const { body } = await staff.post('/staff/news', { title: 'x'.repeat(121), body: ' ' });

    assert.deepEqual(body.error.fields, { title: 'tooLong:120', body: 'required' });
  });

  test('a deleted item leaves the public list at once', async () => {
    const { id } = await staff.create('/staff/news', news);
    await api.guest.get('/news');

    await staff.delete(`/staff/news/${id}`);

    assert.deepEqual((await api.guest.get('/news')).body.items, []);
  });

  test('a draft saved again answers 200 rather than 201', async () => {
    const draft = { ...news, draftId: randomUUID() };

    const first = await staff.post('/staff/news', draft);
    const second = await staff.post('/staff/news', draft);

    assert.deepEqual([first.status, second.status], [201, 200]);
  });

  test('an edit of an item that was deleted meanwhile is not found', async () => {
    const { id, version } = await staff.create('/staff/news', news);
    await staff.delete(`/staff/news/${id}`);

    assert.equal((await staff.patch(`/staff/news/${id}`, { version, title: 'Late' })).status, 404);
  });
});
