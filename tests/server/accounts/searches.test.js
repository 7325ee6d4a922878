import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('searches', () => {
  let resident;
  beforeEach(async () => {
    resident = await api.signIn('resident');
  });

  const search = { query: 'piscine', section: 'all', resultCount: 0 };
  const loggedUserIds = async () =>
    (await api.sql`select user_id from search_logs`).map(({ userId }) => userId);

  test("a resident's search is logged with their account", async () => {
    await resident.post('/searches', search);

    const [logged] = await api.sql`select user_id, query, section, result_count from search_logs`;
    assert.deepEqual(logged, { ...search, userId: resident.user.id });
  });

  test("a guest's search is logged without an account", async () => {
    await api.guest.post('/searches', search);

    assert.deepEqual(await loggedUserIds(), [null]);
  });

  test('a search in the health segment is anonymous', async () => {
    await resident.post('/searches', { ...search, section: 'health' });

    assert.deepEqual(await loggedUserIds(), [null]);
  });

  test('a search that found a health entry on the phone is anonymous', async () => {
    await resident.post('/searches', { ...search, foundHealth: true });

    assert.deepEqual(await loggedUserIds(), [null]);
  });

  test('a search that matches a health entry is anonymous whatever the phone says', async () => {
    const staff = await api.signIn('staff');
    await staff.create('/staff/directory', {
      type: 'health',
      name: 'Cabinet',
      category: 'Médecin',
    });

    await resident.post('/searches', { ...search, query: 'MEDECIN', foundHealth: false });

    assert.deepEqual(await loggedUserIds(), [null]);
  });

  test('a search of one character is refused', async () => {
    const { body } = await resident.post('/searches', { ...search, query: 'a' });

    assert.deepEqual(body.error.fields, { query: 'tooShort:2' });
  });

  test('one address may log 600 searches a minute', async () => {
    const { headers } = await api.guest.post('/searches', search);

    assert.equal(headers.get('x-ratelimit-limit'), '600');
  });
});
