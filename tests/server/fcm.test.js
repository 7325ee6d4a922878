import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { jwtVerify } from 'jose';
import { channelsTo, googleKeys, MESSAGE, NOW } from '../support/pushChannels.js';
import { setUpPushService } from '../support/setUpPushService.js';

const google = await setUpPushService();
let channel;
beforeEach(() => {
  channel = channelsTo(google.address).android;
});

const send = (changes) => channel.send('a:"b"', { ...MESSAGE, ...changes }, NOW);

const fcmError = (errorCode) => ({
  '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
  errorCode,
});
const badField = (field) => ({
  '@type': 'type.googleapis.com/google.rpc.BadRequest',
  fieldViolations: [{ field }],
});
const error = (status, ...details) => ({ status, body: { error: { code: status, details } } });
const INVALID = fcmError('INVALID_ARGUMENT');

test('the payload shows while the app is closed, and replaces a repeat', async () => {
  await send();

  assert.deepEqual(JSON.parse(google.pushes[0].body).message, {
    token: 'a:"b"',
    notification: { title: 'Tempête', body: 'Rentrez vos bacs.' },
    data: { alertId: '1' },
    android: { priority: 'high', ttl: '3600s', notification: { channel_id: 'alerts', tag: '1' } },
  });
});

test('a push is kept no longer than the 28 days that FCM allows', async () => {
  await send({ expiresAt: new Date('2028-01-01') });

  assert.equal(JSON.parse(google.pushes[0].body).message.android.ttl, '2419200s');
});

test('the request goes to the project with the access token', async () => {
  await send();

  const { headers } = google.pushes[0];
  assert.equal(headers[':path'], '/v1/projects/village/messages:send');
  assert.equal(headers.authorization, 'Bearer access-1');
});

test("the access token is asked for with the service account's key", async () => {
  await send();

  const form = new URLSearchParams(google.grants[0].body);
  const signed = await jwtVerify(form.get('assertion'), googleKeys.publicKey, { currentDate: NOW });
  assert.equal(form.get('grant_type'), 'urn:ietf:params:oauth:grant-type:jwt-bearer');
  assert.deepEqual(signed.payload, {
    iss: 'push@village.example',
    aud: `${google.address.origin}/token`,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
    iat: NOW / 1000,
    exp: NOW / 1000 + 3600,
  });
});

test('pushes share one access token', async () => {
  await Promise.all([send(), send(), send()]);

  assert.equal(google.grants.length, 1);
});

test('an access token that FCM refuses is not used again', async () => {
  google.answerPush = () => error(401);
  await send();

  await send();

  assert.equal(google.pushes[1].headers.authorization, 'Bearer access-2');
});

test('an access token that was not granted is asked for again', async () => {
  google.answerGrant = () => ({ status: 400, body: { error: 'invalid_grant' } });
  await assert.rejects(send(), { code: 'OAuth invalid_grant' });
  google.reset();

  assert.deepEqual(await send(), { result: 'accepted' });
});

for (const [problem, answer, result] of [
  ['an unregistered token', error(404, fcmError('UNREGISTERED')), 'gone'],
  ['an invalid token', error(400, INVALID), 'gone'],
  ['an invalid token field', error(400, INVALID, badField('message.token')), 'gone'],
  ['an invalid data field', error(400, INVALID, badField('message.data')), 'refused'],
  ['a bad payload', error(400, badField('message.android.ttl')), 'refused'],
  ['an unknown project', error(404), 'refused'],
  ['a refused access token', error(401), 'refused'],
  ["another project's token", error(403, fcmError('SENDER_ID_MISMATCH')), 'refused'],
]) {
  test(`${problem} at FCM counts as "${result}"`, async () => {
    google.answerPush = () => answer;

    assert.equal((await send()).result, result);
  });
}

for (const [problem, answer, seconds] of [
  ['a full quota', error(429, fcmError('QUOTA_EXCEEDED')), 60],
  ['a Retry-After of 90', { ...error(429), headers: { 'retry-after': '90' } }, 90],
  ['an internal error', error(500, fcmError('INTERNAL')), 10],
  ['an outage', error(503, fcmError('UNAVAILABLE')), 10],
  ["a gateway's error page", { status: 502, body: '<h1>Bad gateway</h1>' }, 10],
]) {
  test(`${problem} at FCM is retried after ${seconds} seconds`, async () => {
    google.answerPush = () => answer;

    const outcome = await send();

    assert.deepEqual([outcome.result, outcome.seconds], ['retry', seconds]);
  });
}
