import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('accounts', () => {
  const profile = { displayName: 'Odette', phone: '06 12 34 56 78' };
  let resident;
  beforeEach(async () => {
    resident = await api.signIn('resident');
  });

  const signInWith = (provider) =>
    api.guest.create(`/auth/${provider}`, { identityToken: 'dev:resident' });

  test('the first person to sign in is not staff', () => {
    assert.equal(resident.user.role, 'resident');
  });

  test('signing in again finds the same account', async () => {
    assert.equal((await signInWith('google')).user.id, resident.user.id);
  });

  test('the same subject at another provider is another account', async () => {
    assert.notEqual((await signInWith('apple')).user.id, resident.user.id);
  });

  test('first sign-ins at once make one account', async () => {
    const answers = await Promise.all(Array.from({ length: 5 }, () => signInWith('apple')));

    assert.equal(new Set(answers.map(({ user }) => user.id)).size, 1);
  });

  test('a first sign-in asks for a profile', async () => {
    assert.equal((await signInWith('apple')).needsProfile, true);
  });

  test('a filled profile is not asked for again', async () => {
    await resident.patch('/me', profile);

    assert.equal((await signInWith('google')).needsProfile, false);
  });

  test('clearing the phone leaves the name', async () => {
    await resident.patch('/me', profile);

    const { body } = await resident.patch('/me', { phone: '' });

    assert.deepEqual([body.displayName, body.phone], ['Odette', null]);
  });

  test('an invalid profile names its problems', async () => {
    const { body } = await resident.patch('/me', { displayName: 'O', phone: 'call me' });

    assert.deepEqual(body.error.fields, { displayName: 'tooShort:2', phone: 'phone' });
  });

  test('a profile cannot set the role', async () => {
    const { body } = await resident.patch('/me', { ...profile, role: 'staff' });

    assert.equal(body.role, 'resident');
  });

  test("a session is stored as its token's SHA-256", async () => {
    const [{ userId, lastUsedAt, ...rest }] = await api.sql`select * from sessions`;

    assert.deepEqual(rest, { tokenHash: hash('sha256', resident.token, 'buffer') });
  });

  test('a session ends after 180 days unused', async () => {
    api.clock.advance({ days: 180, minutes: 1 });

    assert.equal((await resident.get('/me')).status, 401);
  });

  test('using a session keeps it going', async () => {
    api.clock.advance({ days: 179 });
    await resident.get('/me');
    api.clock.advance({ days: 179 });

    assert.equal((await resident.get('/me')).status, 200);
  });

  test('signing out ends the session', async () => {
    await resident.delete('/auth/session');

    assert.equal((await resident.get('/me')).status, 401);
  });

  test('signing out leaves another phone signed in', async () => {
    const otherPhone = await api.signIn('resident');

    await resident.delete('/auth/session');

    assert.equal((await otherPhone.get('/me')).status, 200);
  });
});
