import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt } from 'jose';
import { createQueue, queueJob, startWorker } from '../jobs.js';

export const REVOCATION_QUEUE = 'revoke-apple-token';

// Each wait is twice the last, so the tries span about a week.
const RETRIES = { retryLimit: 16, retryDelay: 5, retryBackoff: true };

const keyFrom = (secret) => new Uint8Array(hkdfSync('sha256', secret, '', 'apple token', 32));

const encrypt = (secret, refreshToken) =>
  new EncryptJWT({ refreshToken })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(keyFrom(secret));

async function decrypt(secret, encryptedToken) {
  const { payload } = await jwtDecrypt(encryptedToken, keyFrom(secret));
  return payload.refreshToken;
}

/**
 * Trades a sign-in's code for the refresh token that Apple wants revoked when the account is
 * deleted. Gives it encrypted, or null on any failure: signing in does not depend on it.
 */
export async function fetchAppleToken({ identity, settings, log }, subject, authorizationCode) {
  try {
    const granted = await identity.apple.exchangeCode(authorizationCode);
    if (granted.subject !== subject) return null;
    return await encrypt(settings.secret, granted.refreshToken);
  } catch (err) {
    log.warn({ err }, 'Apple gave no refresh token');
    return null;
  }
}

/** `sql` is the transaction that deletes the account. */
export const queueAppleRevocation = (boss, sql, encryptedToken) =>
  queueJob(boss, sql, REVOCATION_QUEUE, { encryptedToken }, RETRIES);

export async function startAppleRevocations(app) {
  const { identity, settings } = app;
  await createQueue(app, REVOCATION_QUEUE);
  // While Apple's settings are missing, the jobs wait.
  if (!identity.apple?.revoke) return;

  startWorker(app, REVOCATION_QUEUE, async ({ encryptedToken }) =>
    identity.apple.revoke(await decrypt(settings.secret, encryptedToken)),
  );
}
