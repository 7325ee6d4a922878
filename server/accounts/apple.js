import { decodeJwt, SignJWT } from 'jose';
import { identityTokenVerifier } from './identityTokens.js';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

// A sign-in waits for the code exchange, and the phone gives up after ten seconds.
const TIMEOUT_MS = 3000;

export function appleProvider({ origin, bundleId, teamId, keyId, privateKey }) {
  const newClientSecret = () =>
    new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);

  async function post(path, fields) {
    const client = { client_id: bundleId, client_secret: await newClientSecret() };
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`Apple answered ${path} with ${response.status} ${text.slice(0, 100)}`);
    }
    return text;
  }

  return {
    verify: identityTokenVerifier({
      keysUrl: `${origin}/auth/keys`,
      issuer: APPLE_ORIGIN,
      audience: bundleId,
    }),

    async exchangeCode(code) {
      const text = await post('/auth/token', { code, grant_type: 'authorization_code' });
      const tokens = JSON.parse(text);
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revoke(refreshToken) {
      await post('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
