import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { newIdea } from '../../support/personalData.js';
import { atOnce, countRows, refusalOf } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('ideas', () => {
  let resident, staff;
  beforeEach(async () => {
    [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  });

  const createIdea = (client = resident) => client.create('/ideas', newIdea());

  test('my ideas are mine alone', async () => {
    const mine = await createIdea();
    await createIdea(await api.signIn('neighbour'));

    const { body } = await resident.get('/me/ideas');

    assert.deepEqual(body.items, [mine]);
  });

  test('ten ideas sent at once store three', async () => {
    await atOnce(10, () => resident.post('/ideas', newIdea()));

    assert.equal(await countRows(api.sql, 'ideas'), 3);
  });

  test('an idea sent again answers with the first', async () => {
    const draft = newIdea();
    const first = await resident.create('/ideas', draft);

    const { status, body } = await resident.post('/ideas', draft);

    assert.deepEqual([status, body], [200, first]);
  });

  for (const [action, attempt] of Object.entries({
    read: (client, url) => client.get(url),
    edit: (client, url) => client.patch(url, { theme: 'other' }),
    delete: (client, url) => client.delete(url),
  })) {
    test(`another resident cannot ${action} an idea`, async () => {
      const { id } = await createIdea();

      const { status } = await attempt(await api.signIn('neighbour'), `/ideas/${id}`);

      assert.equal(status, 404);
    });
  }

  test("an author's edit changes their own fields, never the status", async () => {
    const idea = await createIdea();

    const { body } = await resident.patch(`/ideas/${idea.id}`, {
      theme: 'other',
      status: 'accepted',
    });

    assert.deepEqual(body, { ...idea, theme: 'other' });
  });

  test('an idea under review cannot be edited', async () => {
    const { id } = await createIdea();
    await staff.patch(`/staff/ideas/${id}`, { status: 'under_review' });

    const answer = await resident.patch(`/ideas/${id}`, { theme: 'other' });

    assert.deepEqual(refusalOf(answer), [409, 'not_editable']);
  });

  test("the author sees the town hall's answer", async () => {
    const idea = await createIdea();
    const answer = { status: 'accepted', staffReply: 'It goes in next spring.' };

    await staff.patch(`/staff/ideas/${idea.id}`, answer);

    assert.deepEqual((await resident.get(`/ideas/${idea.id}`)).body, { ...idea, ...answer });
  });

  test('a change of status alone keeps the reply', async () => {
    const { id } = await createIdea();
    await staff.patch(`/staff/ideas/${id}`, { status: 'under_review', staffReply: 'Thank you.' });

    const { body } = await staff.patch(`/staff/ideas/${id}`, { status: 'accepted' });

    assert.equal(body.staffReply, 'Thank you.');
  });

  test('the inbox filters by status', async () => {
    const [{ id }] = await atOnce(2, createIdea);
    const { body: accepted } = await staff.patch(`/staff/ideas/${id}`, { status: 'accepted' });

    const { body } = await staff.get('/staff/ideas?status=accepted');

    assert.deepEqual(body.items, [accepted]);
  });

  test('deleting an idea that staff have not handled removes it', async () => {
    const { id } = await createIdea();

    await resident.delete(`/ideas/${id}`);

    assert.equal(await countRows(api.sql, 'ideas'), 0);
  });

  test('deleting a handled idea leaves it to staff without its author', async () => {
    const { id } = await createIdea();
    await staff.patch(`/staff/ideas/${id}`, { status: 'accepted' });

    await resident.delete(`/ideas/${id}`);

    const { body } = await staff.get(`/staff/ideas/${id}`);
    assert.deepEqual([body.status, body.userId, body.author], ['accepted', null, null]);
  });

  test('answering an idea that has changed since it was read is a conflict', async () => {
    const { id } = await createIdea();
    const { version } = (await staff.get(`/staff/ideas/${id}`)).body;
    await resident.patch(`/ideas/${id}`, { title: 'A fountain by the river' });

    const answer = await staff.patch(`/staff/ideas/${id}`, { version, status: 'accepted' });

    assert.deepEqual(refusalOf(answer), [409, 'edit_conflict']);
  });
});
