import { hash } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Fastify from 'fastify';
import { exportJWK, exportPKCS8, generateKeyPair, jwtVerify, SignJWT } from 'jose';

const NONCE = 'a nonce that the phone made';
const CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: 'example.village.civic' },
  google: { iss: 'https://accounts.google.com', aud: 'web.apps.googleusercontent.com' },
};

/** Apple's two calls. The authorization code `NAME` stands for the person whose subject is NAME. */
function addAppleRoutes(server, state, { clientKey, credentials }) {
  async function checkClient({ body }, reply) {
    const expected = { issuer: 'TEAM', subject: body.client_id, audience: CLAIMS.apple.iss };
    const { protectedHeader } = await jwtVerify(body.client_secret, clientKey, expected);
    if (protectedHeader.kid !== 'KEY' || body.client_id !== CLAIMS.apple.aud) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  }

  server.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => Object.fromEntries(new URLSearchParams(body)),
  );
  server.post('/auth/token', { preHandler: checkClient }, async ({ body }, reply) => {
    if (body.grant_type !== 'authorization_code') return reply.code(400).send();
    const { identityToken } = await credentials('apple', { sub: body.code });
    return { id_token: identityToken, refresh_token: `refresh-token-of-${body.code}` };
  });
  server.post('/auth/revoke', { preHandler: checkClient }, async ({ body }) => {
    state.revoked.push(body.token);
  });
}

/** Stands in for Apple and Google. `env` holds the settings of an app that is known to both. */
export async function startIdentityServer() {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', { extractable: true });
  const folder = await mkdtemp(join(tmpdir(), 'village-civic-'));
  const keyFile = join(folder, 'AuthKey.p8');
  await writeFile(keyFile, await exportPKCS8(clientKeys.privateKey));

  async function credentials(provider, claims, { key = signingKeys.privateKey, ...header } = {}) {
    const exp = Math.floor(Date.now() / 1000) + 600;
    const usual = { ...CLAIMS[provider], sub: 'odette', exp, nonce: hash('sha256', NONCE) };
    const identityToken = await new SignJWT({ ...usual, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current', ...header })
      .sign(key);
    return { identityToken, nonce: NONCE };
  }

  const state = { failingPath: null, failures: 0, revoked: [] };
  const server = Fastify();
  server.addHook('onRequest', async ({ url }, reply) => {
    if (url !== state.failingPath) return;
    state.failures += 1;
    return reply.code(503).send();
  });
  const keys = [{ ...(await exportJWK(signingKeys.publicKey)), kid: 'current', use: 'sig' }];
  for (const path of ['/auth/keys', '/oauth2/v3/certs']) server.get(path, async () => ({ keys }));
  addAppleRoutes(server, state, { clientKey: clientKeys.publicKey, credentials });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    credentials,
    origins: { apple: origin, google: origin },
    env: {
      APPLE_BUNDLE_ID: CLAIMS.apple.aud,
      APPLE_TEAM_ID: 'TEAM',
      APPLE_SIGN_IN_KEY_ID: 'KEY',
      APPLE_SIGN_IN_KEY_FILE: keyFile,
      GOOGLE_CLIENT_IDS: `${CLAIMS.google.aud}, ios.apps.googleusercontent.com`,
    },
    reset() {
      Object.assign(state, { failingPath: null, failures: 0, revoked: [] });
    },
    async stop() {
      await server.close();
      await rm(folder, { recursive: true });
    },
  };
}
