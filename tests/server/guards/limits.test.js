import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readDevSettings } from '../../../dev/server/settings.js';
import { refusalOf, reportForm } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';
import { startApi } from '../../support/startApi.js';

const SIGN_INS_A_MINUTE = 600;

/** Injected, so that it can come from any `peer` without a connection being made. */
const signIn = ({ app }, { peer = '127.0.0.1', forwardedFor, identityToken = 'refused' }) =>
  app.inject({
    method: 'POST',
    url: '/auth/apple',
    remoteAddress: peer,
    headers: { 'x-forwarded-for': forwardedFor },
    body: { identityToken },
  });

const countedSoFar = ({ headers }) => SIGN_INS_A_MINUTE - headers['x-ratelimit-remaining'];

describe('limits', () => {
  test('300 people sign in from one address', async () => {
    const hall = Array.from({ length: 300 }, (_, seat) => `dev:${seat}`);

    const answers = await Promise.all(
      hall.map((identityToken) => signIn(api, { forwardedFor: '203.0.113.1', identityToken })),
    );

    assert.deepEqual(new Set(answers.map(({ statusCode }) => statusCode)), new Set([200]));
  });

  test('the 601st sign-in of a minute from one address is refused', async () => {
    const caller = { forwardedFor: '203.0.113.2' };
    for (let count = 0; count < SIGN_INS_A_MINUTE; count++) await signIn(api, caller);

    const answer = await signIn(api, caller);

    assert.deepEqual([answer.statusCode, answer.json().error.code], [429, 'too_many_requests']);
  });

  test('phones behind a proxy on this machine are counted apart', async () => {
    await signIn(api, { forwardedFor: '203.0.113.3' });

    const answer = await signIn(api, { forwardedFor: '203.0.113.4' });

    assert.equal(countedSoFar(answer), 1);
  });

  test('only the address that the proxy added is believed', async () => {
    await signIn(api, { forwardedFor: '192.0.2.1, 203.0.113.5' });

    const answer = await signIn(api, { forwardedFor: '192.0.2.2, 203.0.113.5' });

    assert.equal(countedSoFar(answer), 2);
  });

  test('a caller that is not the proxy cannot name another address', async () => {
    await signIn(api, { peer: '198.51.100.1', forwardedFor: '192.0.2.1' });

    const answer = await signIn(api, { peer: '198.51.100.1', forwardedFor: '192.0.2.2' });

    assert.equal(countedSoFar(answer), 2);
  });

  test('phones behind the proxy that TRUST_PROXY names are counted apart', async (t) => {
    const proxied = await startApi({
      settings: readDevSettings({ TRUST_PROXY: '198.51.100.0/24' }),
    });
    t.after(proxied.stop);
    await signIn(proxied, { peer: '198.51.100.1', forwardedFor: '192.0.2.1' });

    const answer = await signIn(proxied, { peer: '198.51.100.1', forwardedFor: '192.0.2.2' });

    assert.equal(countedSoFar(answer), 1);
  });

  test('a TRUST_PROXY that names no address stops start-up', () => {
    assert.throws(() => readDevSettings({ TRUST_PROXY: 'true' }), /TRUST_PROXY must/);
  });

  test('a JSON body over 256 kB is refused', async () => {
    const answer = await api.guest.post('/searches', { query: 'a'.repeat(256 * 1024) });

    assert.deepEqual(refusalOf(answer), [413, 'too_large']);
  });

  test('a field of a form over 20 kB is refused', async () => {
    const resident = await api.signIn('resident');

    const answer = await resident.post('/reports', reportForm({ description: 'a'.repeat(20_001) }));

    assert.deepEqual(refusalOf(answer), [413, 'too_large']);
  });
});
