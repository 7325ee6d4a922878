import { getUnixTime } from 'date-fns/getUnixTime';
import { SignJWT } from 'jose';
import { keepBearerToken } from './bearerToken.js';
import { http2Service } from './http2Service.js';
import { ACCEPTED, gone, refused, retryAfter } from './outcomes.js';

const DEVICE_TOKEN = /^[\da-f]+$/i;
const BUSY_SECONDS = 60;
const OUTAGE_SECONDS = 15 * 60;

// expo-notifications gives the app the top-level `body` as the notification's data.
const payloadOf = ({ title, body, data }) =>
  JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data });

function outcomeOf(status, reason = `HTTP ${status}`) {
  if (status === 200) return ACCEPTED;
  if (status === 410) return gone(reason);
  if (status === 429) return retryAfter(BUSY_SECONDS, reason);
  if (status >= 500) return retryAfter(OUTAGE_SECONDS, reason);
  if (reason === 'ExpiredProviderToken' || reason === 'IdleTimeout') return retryAfter(0, reason);
  // Wrong settings also give BadDeviceToken, for every phone, so it must not drop a device.
  return refused(reason);
}

export function apnsChannel({ origin, tls, key, keyId, teamId, bundleId }) {
  const apns = http2Service(origin, tls);
  const bearerToken = keepBearerToken((now) =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt(now)
      .sign(key),
  );

  async function send(pushToken, message, now) {
    // The token goes into the path.
    if (!DEVICE_TOKEN.test(pushToken)) return gone('NotHexadecimal');

    const token = await bearerToken.get(now);
    const headers = {
      authorization: `bearer ${token}`,
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-expiration': String(getUnixTime(message.expiresAt)),
      'apns-collapse-id': message.collapseId,
    };
    const path = `/3/device/${pushToken}`;
    const { status, answer } = await apns.post(path, headers, payloadOf(message));
    if (answer.reason === 'ExpiredProviderToken') bearerToken.discard(token);
    return outcomeOf(status, answer.reason);
  }
  return { send };
}
