import { hash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../http/errors.js';

const badToken = () => new ApiError(401, 'bad_identity_token', 'The identity token is not valid.');

/** Finds a token's key among those that its provider publishes. */
function keyFinder(keysUrl) {
  const publishedKeys = createRemoteJWKSet(new URL(keysUrl));
  return (header) =>
    publishedKeys(header).catch((error) => {
      const namesNoKey =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (namesNoKey) throw badToken();
      throw new ApiError(503, 'provider_unavailable', `The keys at ${keysUrl} cannot be fetched.`);
    });
}

/**
 * Makes the `verify` of an OpenID provider. The provider was given the nonce's SHA-256 and only
 * the phone knows the nonce, so a token that leaks cannot be used to sign in.
 */
export function identityTokenVerifier({ keysUrl, issuer, audience }) {
  const findKey = keyFinder(keysUrl);
  const expected = {
    issuer,
    audience,
    algorithms: ['RS256'],
    requiredClaims: ['sub', 'exp', 'nonce'],
    clockTolerance: '30 seconds',
  };

  return async function verify({ identityToken, nonce }) {
    if (!nonce) throw badToken();
    const { payload } = await jwtVerify(identityToken, findKey, expected).catch((error) => {
      throw error instanceof errors.JOSEError ? badToken() : error;
    });
    if (payload.nonce !== hash('sha256', nonce)) throw badToken();
    return { subject: payload.sub };
  };
}
