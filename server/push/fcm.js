import { addHours } from 'date-fns/addHours';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { SignJWT } from 'jose';
import { keepBearerToken } from './bearerToken.js';
import { http2Service } from './http2Service.js';
import { ACCEPTED, gone, refused, retryAfter } from './outcomes.js';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const MAX_TTL_SECONDS = 28 * 24 * 60 * 60;
const BUSY_SECONDS = 60;
const OUTAGE_SECONDS = 10;

function payloadOf(token, { title, body, data, channelId, collapseId, expiresAt }, now) {
  const ttl = Math.min(differenceInSeconds(expiresAt, now), MAX_TTL_SECONDS);
  const android = {
    priority: 'high',
    ttl: `${ttl}s`,
    notification: { channel_id: channelId, tag: collapseId },
  };
  return JSON.stringify({ message: { token, notification: { title, body }, data, android } });
}

/** INVALID_ARGUMENT is about the token unless it names another field. */
const blamesPayload = (details) =>
  details
    .flatMap((detail) => detail.fieldViolations ?? [])
    .some(({ field }) => field !== 'message.token');

function outcomeOf({ status, headers, answer }) {
  if (status === 200) return ACCEPTED;
  const details = answer.error?.details ?? [];
  const reason = details.find((detail) => detail.errorCode)?.errorCode ?? `HTTP ${status}`;
  const askedSeconds = Number(headers['retry-after']);
  if (reason === 'UNREGISTERED') return gone(reason);
  if (reason === 'INVALID_ARGUMENT' && !blamesPayload(details)) return gone(reason);
  if (status === 429) return retryAfter(askedSeconds || BUSY_SECONDS, reason);
  if (status >= 500) return retryAfter(askedSeconds || OUTAGE_SECONDS, reason);
  return refused(reason);
}

export function fcmChannel({ origin, oauthOrigin, tls, key, clientEmail, projectId }) {
  const fcm = http2Service(origin, tls);
  const oauth = http2Service(oauthOrigin, tls);
  const path = `/v1/projects/${encodeURIComponent(projectId)}/messages:send`;

  const bearerToken = keepBearerToken(async (now) => {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(`${oauthOrigin}/token`)
      .setIssuedAt(now)
      .setExpirationTime(addHours(now, 1))
      .sign(key);
    const form = { grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion };
    const { status, answer } = await oauth.post(
      '/token',
      { 'content-type': 'application/x-www-form-urlencoded' },
      new URLSearchParams(form).toString(),
    );
    if (answer.access_token) return answer.access_token;
    const code = `OAuth ${answer.error ?? status}`;
    throw Object.assign(new Error('Google gave no access token'), { code });
  });

  async function send(pushToken, message, now) {
    const token = await bearerToken.get(now);
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    const response = await fcm.post(path, headers, payloadOf(pushToken, message, now));
    if (response.status === 401) bearerToken.discard(token);
    return outcomeOf(response);
  }
  return { send };
}
