import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { sharedAnswer } from '../../server/http/sharedAnswer.js';

/** One shared route about news, on a clock that moves only when told. */
function sharedRoute(options) {
  const route = { nowMs: 0, load: mock.fn(async ({ url }) => ({ url })) };
  const services = {
    now: () => new Date(route.nowMs),
    changes: { onChange: (listener) => (route.announce = listener) },
  };
  const server = Fastify().get('/', sharedAnswer(services, 'news', route.load, options));
  route.get = (request) => server.inject({ url: '/', ...request });
  return route;
}

test('readers who ask together share one load', async () => {
  const route = sharedRoute();

  await Promise.all([route.get(), route.get(), route.get()]);

  assert.equal(route.load.mock.callCount(), 1);
});

test('a change of its subject drops the answer', async () => {
  const route = sharedRoute();
  await route.get();

  route.announce('news');
  await route.get();

  assert.equal(route.load.mock.callCount(), 2);
});

test('a change of another subject keeps the answer', async () => {
  const route = sharedRoute();
  await route.get();

  route.announce('menus');
  await route.get();

  assert.equal(route.load.mock.callCount(), 1);
});

test('an answer is loaded again after a second', async () => {
  const route = sharedRoute();
  await route.get();

  route.nowMs += 1000;
  await route.get();

  assert.equal(route.load.mock.callCount(), 2);
});

test('an answer that the reader has is a 304, even after a new load', async () => {
  const route = sharedRoute();
  const { etag } = (await route.get()).headers;
  route.announce('news');

  const { statusCode, body } = await route.get({ headers: { 'if-none-match': etag } });

  assert.deepEqual([statusCode, body], [304, '']);
});

test('an answer that changed is sent to a reader who has the old one', async () => {
  const route = sharedRoute();
  const { etag } = (await route.get()).headers;
  route.load.mock.mockImplementation(async () => ({ title: 'New' }));
  route.announce('news');

  const answer = await route.get({ headers: { 'if-none-match': etag } });

  assert.deepEqual(answer.json(), { title: 'New' });
});

test('a reader who accepts gzip gets the answer compressed', async () => {
  const { rawPayload } = await sharedRoute().get({ headers: { 'accept-encoding': 'gzip' } });

  assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), { url: '/' });
});

test('with byUrl each address has its own answer', async () => {
  const route = sharedRoute({ byUrl: true });
  await route.get();

  assert.deepEqual((await route.get({ url: '/?page=2' })).json(), { url: '/?page=2' });
});

test('a failed load is not kept', async () => {
  const route = sharedRoute();
  route.load.mock.mockImplementationOnce(() => Promise.reject(new Error('No database')));
  await route.get();

  assert.equal((await route.get()).statusCode, 200);
});
