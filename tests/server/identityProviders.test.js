import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { after, beforeEach, describe, test } from 'node:test';
import { generateKeyPair } from 'jose';
import { identityFromSettings } from '../../server/accounts/providers.js';
import { startIdentityServer } from '../support/identityServer.js';

const { credentials, env, origins, state, reset, stop } = await startIdentityServer();
beforeEach(reset);
after(stop);

const otherKeys = await generateKeyPair('RS256');
const refusal = { statusCode: 401, code: 'bad_identity_token' };

const WRONG_CLAIMS = {
  'from another issuer': { iss: 'https://issuer.example' },
  'for another app': { aud: 'example.other.app' },
  'that has expired': { exp: Math.floor(Date.now() / 1000) - 60 },
  'that never expires': { exp: undefined },
  'with no subject': { sub: undefined },
  'with no nonce': { nonce: undefined },
  'with another nonce': { nonce: hash('sha256', 'another') },
};

const WRONG_SIGNATURES = {
  'signed with another key': { key: otherKeys.privateKey },
  'that names an unknown key': { kid: 'unknown' },
  'signed with another algorithm': { alg: 'HS256', key: new Uint8Array(32) },
};

async function verify(provider, sent) {
  const identity = await identityFromSettings(env, origins);
  return identity[provider].verify(sent);
}

for (const provider of ['apple', 'google']) {
  describe(provider, () => {
    test('a valid token gives its subject', async () => {
      assert.deepEqual(await verify(provider, await credentials(provider)), { subject: 'odette' });
    });

    for (const [fault, claims] of Object.entries(WRONG_CLAIMS)) {
      test(`a token ${fault} is refused`, async () => {
        await assert.rejects(verify(provider, await credentials(provider, claims)), refusal);
      });
    }

    for (const [fault, signature] of Object.entries(WRONG_SIGNATURES)) {
      test(`a token ${fault} is refused`, async () => {
        await assert.rejects(verify(provider, await credentials(provider, {}, signature)), refusal);
      });
    }

    test('a token sent without its nonce is refused', async () => {
      const { identityToken } = await credentials(provider);

      await assert.rejects(verify(provider, { identityToken, nonce: null }), refusal);
    });
  });
}

test("Google's iOS client is accepted too", async () => {
  const sent = await credentials('google', { aud: 'ios.apps.googleusercontent.com' });

  assert.deepEqual(await verify('google', sent), { subject: 'odette' });
});

test("Google's issuer is accepted without its scheme", async () => {
  const sent = await credentials('google', { iss: 'accounts.google.com' });

  assert.deepEqual(await verify('google', sent), { subject: 'odette' });
});

test('keys that cannot be fetched are not blamed on the token', async () => {
  state.failingPath = '/auth/keys';

  await assert.rejects(verify('apple', await credentials('apple')), {
    statusCode: 503,
    code: 'provider_unavailable',
  });
});

describe('settings', () => {
  const startWith = (changes) => identityFromSettings({ ...env, ...changes }, origins);

  test('a provider with no settings is off', async () => {
    assert.deepEqual(await identityFromSettings({}, origins), {
      apple: undefined,
      google: undefined,
    });
  });

  test("the settings that push shares do not turn Apple's sign-in on", async () => {
    const { apple } = await startWith({ APPLE_SIGN_IN_KEY_ID: '', APPLE_SIGN_IN_KEY_FILE: '' });

    assert.equal(apple, undefined);
  });

  test('a missing Apple setting is named', async () => {
    await assert.rejects(startWith({ APPLE_TEAM_ID: '' }), /APPLE_TEAM_ID must be/);
  });

  test('a key file that holds no key is named', async () => {
    const starting = startWith({ APPLE_SIGN_IN_KEY_FILE: import.meta.filename });

    await assert.rejects(starting, /APPLE_SIGN_IN_KEY_FILE must name/);
  });

  test('something other than a Google client ID is named', async () => {
    await assert.rejects(startWith({ GOOGLE_CLIENT_IDS: 'my-project' }), /GOOGLE_CLIENT_IDS must/);
  });
});
