import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { inLockOrder } from '../../support/inLockOrder.js';
import { DEVICE, newIdea, PROFILE, SEARCH, tablesPointingTo } from '../../support/personalData.js';
import { newPoll, vote } from '../../support/polls.js';
import { createReport, reportForm } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('account deletion races', () => {
  let clerk, poll, report;
  beforeEach(async () => {
    clerk = await api.signIn('staff');
    poll = await clerk.create('/staff/polls', newPoll());
    report = await createReport(clerk);
  });

  const deleteAccount = () => clerk.delete('/me');

  const WRITES = {
    'a report': () => clerk.post('/reports', reportForm()),
    'an idea': () => clerk.post('/ideas', newIdea()),
    'a vote': () => vote(clerk, poll, 0),
    'a search': () => clerk.post('/searches', SEARCH),
    'a device': () => clerk.put('/devices', DEVICE),
    'a news item': () => clerk.post('/staff/news', { title: 'Farewell', body: 'And thank you.' }),
    'a reply': () => clerk.post(`/staff/reports/${report.id}/updates`, { message: 'Noted.' }),
    'a note': () => clerk.post(`/staff/reports/${report.id}/notes`, { text: 'Call back.' }),
  };

  for (const [name, write] of Object.entries(WRITES)) {
    test(`${name} sent just behind the deletion is not tied to the account`, async () => {
      await inLockOrder(api.sql, 'users', [deleteAccount, write]);

      assert.deepEqual(await tablesPointingTo(api.sql, clerk.user.id), []);
    });
  }

  test('a report sent just ahead of the deletion is anonymised with the others', async () => {
    await inLockOrder(api.sql, 'users', [WRITES['a report'], deleteAccount]);

    assert.deepEqual((await api.sql`select user_id from reports`.values()).flat(), [null, null]);
  });

  test('a vote sent just behind the deletion is refused', async () => {
    const [, voted] = await inLockOrder(api.sql, 'users', [deleteAccount, WRITES['a vote']]);

    assert.equal(voted.status, 401);
  });

  test('a profile saved just behind the deletion is refused', async () => {
    const saveProfile = () => clerk.patch('/me', PROFILE);

    const [, saved] = await inLockOrder(api.sql, 'users', [deleteAccount, saveProfile]);

    assert.equal(saved.status, 404);
  });

  test('two deletions at once both succeed', async () => {
    await vote(clerk, poll, 0);

    const [first, second] = await inLockOrder(api.sql, 'users', [deleteAccount, deleteAccount]);

    assert.deepEqual([first.status, second.status], [204, 204]);
  });

  test('a sign-in just behind the deletion gets a new account', async () => {
    const odette = await api.signIn('odette');

    const [, again] = await inLockOrder(api.sql, 'users', [
      () => odette.delete('/me'),
      () => api.signIn('odette'),
    ]);

    assert.notEqual(again.user.id, odette.user.id);
  });
});
