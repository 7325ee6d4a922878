import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify } from 'jose';
import { appleKeys, channelsTo, MESSAGE, NOW } from '../support/pushChannels.js';
import { startPushService } from '../support/pushService.js';
import { setUpPushService } from '../support/setUpPushService.js';

const apple = await setUpPushService();
let channel;
beforeEach(() => {
  channel = channelsTo(apple.address).ios;
});

const send = (minutesLater = 0) => channel.send('0a1b', MESSAGE, addMinutes(NOW, minutesLater));
const countProviderTokens = () =>
  new Set(apple.pushes.map(({ headers }) => headers.authorization)).size;

function refuseWith(status, reason) {
  apple.answerPush = () => ({ status, body: { reason } });
}

test('the payload has its data where expo-notifications reads it', async () => {
  await send();

  assert.deepEqual(JSON.parse(apple.pushes[0].body), {
    aps: { alert: { title: 'Tempête', body: 'Rentrez vos bacs.' }, sound: 'default' },
    body: { alertId: '1' },
  });
});

test('the request names the phone, the app, the expiry and what it replaces', async () => {
  await send();

  const headers = Object.entries(apple.pushes[0].headers);
  assert.deepEqual(Object.fromEntries(headers.filter(([name]) => /^(:path|apns-)/.test(name))), {
    ':path': '/3/device/0a1b',
    'apns-topic': 'fr.example.village',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': '1799326800',
    'apns-collapse-id': '1',
  });
});

test("the request is signed with the team's key", async () => {
  await send();

  const token = apple.pushes[0].headers.authorization.replace('bearer ', '');
  const { protectedHeader, payload } = await jwtVerify(token, appleKeys.publicKey);
  assert.deepEqual(protectedHeader, { alg: 'ES256', kid: 'KEY1234567' });
  assert.deepEqual(payload, { iss: 'TEAM123456', iat: NOW / 1000 });
});

test('a provider token is kept for more than twenty minutes', async () => {
  await send();

  await send(21);

  assert.equal(countProviderTokens(), 1);
});

test('a provider token is renewed within the hour', async () => {
  await send();

  await send(59);

  assert.equal(countProviderTokens(), 2);
});

test('a provider token that Apple calls expired is renewed', async () => {
  refuseWith(403, 'ExpiredProviderToken');
  await Promise.all([send(), send(), send()]);

  await send();

  assert.equal(countProviderTokens(), 2);
});

test('a provider token is kept when Apple has seen too many', async () => {
  refuseWith(429, 'TooManyProviderTokenUpdates');
  await send();

  await send();

  assert.equal(countProviderTokens(), 1);
});

for (const [status, reason, outcome] of [
  [410, 'Unregistered', { result: 'gone' }],
  [410, 'ExpiredToken', { result: 'gone' }],
  [400, 'BadDeviceToken', { result: 'refused' }],
  [400, 'DeviceTokenNotForTopic', { result: 'refused' }],
  [403, 'Forbidden', { result: 'refused' }],
  [413, 'PayloadTooLarge', { result: 'refused' }],
  [400, 'IdleTimeout', { result: 'retry', seconds: 0 }],
  [403, 'ExpiredProviderToken', { result: 'retry', seconds: 0 }],
  [429, 'TooManyRequests', { result: 'retry', seconds: 60 }],
  [429, 'TooManyProviderTokenUpdates', { result: 'retry', seconds: 60 }],
  [500, 'InternalServerError', { result: 'retry', seconds: 900 }],
  [503, 'ServiceUnavailable', { result: 'retry', seconds: 900 }],
]) {
  test(`${status} ${reason} from APNs counts as "${outcome.result}"`, async () => {
    refuseWith(status, reason);

    assert.deepEqual(await send(), { ...outcome, reason });
  });
}

test('a token that could alter the path is never sent', async () => {
  const tokens = ['..', '0a/../1b', '0a?b', '0a%2f', '0a\r\nb: c'];

  await Promise.all(tokens.map((token) => channel.send(token, MESSAGE, NOW)));

  assert.deepEqual(apple.pushes, []);
});

test('a connection that allows one stream at a time still takes every push', async (t) => {
  const narrow = await startPushService({ maxConcurrentStreams: 1 });
  t.after(narrow.stop);
  channel = channelsTo(narrow.address).ios;

  const outcomes = await Promise.all(Array.from({ length: 20 }, () => send()));

  assert.deepEqual(outcomes, Array(20).fill({ result: 'accepted' }));
});
