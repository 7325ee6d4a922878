import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { REVOCATION_QUEUE } from '../../server/accounts/appleTokens.js';
import { identityFromSettings } from '../../server/accounts/providers.js';
import { clientOf } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { startIdentityServer } from '../support/identityServer.js';
import { findInDatabase } from '../support/personalData.js';
import { setUpApi } from '../support/setUpApi.js';

const apple = await startIdentityServer();
const api = await setUpApi({ identity: await identityFromSettings(apple.env, apple.origins) });
beforeEach(apple.reset);
after(apple.stop);

const REFRESH_TOKEN = 'refresh-token-of-odette';

async function signIn(authorizationCode = 'odette') {
  const credentials = { ...(await apple.credentials('apple')), authorizationCode };
  const { token } = await api.guest.create('/auth/apple', credentials);
  return clientOf(api.url, token);
}

const isRevoked = () => assert.deepEqual(apple.state.revoked, [REFRESH_TOKEN]);

test("deleting an account revokes Apple's token", async () => {
  const odette = await signIn();

  await odette.delete('/me');

  await eventually(isRevoked);
});

test('the token is stored only encrypted', async () => {
  await signIn();

  assert.deepEqual(await findInDatabase(api.sql, [REFRESH_TOKEN]), []);
});

test('the revocation job holds neither the token nor the identity', async () => {
  const odette = await signIn();

  await odette.delete('/me');
  await eventually(isRevoked);

  assert.deepEqual(await findInDatabase(api.sql, [REFRESH_TOKEN, 'odette']), []);
});

test('a failed code exchange does not block sign-in', async () => {
  apple.state.failingPath = '/auth/token';

  const odette = await signIn();

  assert.equal((await odette.get('/me')).status, 200);
});

test('a failed code exchange keeps the token of an earlier sign-in', async () => {
  await signIn();
  apple.state.failingPath = '/auth/token';

  await signIn();

  const [user] = await api.sql`select encrypted_apple_token from users`;
  assert.notEqual(user.encryptedAppleToken, null);
});

test("the token for someone else's code is not kept", async () => {
  await signIn('marcel');

  const [user] = await api.sql`select encrypted_apple_token from users`;
  assert.equal(user.encryptedAppleToken, null);
});

test('a revocation that fails is tried again', async () => {
  const odette = await signIn();
  apple.state.failingPath = '/auth/revoke';
  await odette.delete('/me');
  await eventually(() => assert.equal(apple.state.failures, 1));

  apple.state.failingPath = null;

  await eventually(async () => {
    // Skips the wait between two tries.
    await api.sql`update pgboss.job set start_after = created_on where name = ${REVOCATION_QUEUE}`;
    isRevoked();
  });
});
