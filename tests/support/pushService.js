import { once } from 'node:events';
import { constants, createSecureServer } from 'node:http2';
import { generate } from 'selfsigned';

const IP_ADDRESS = 7;

function makeCertificate() {
  return generate([{ name: 'commonName', value: 'Push stand-in' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
  });
}

function respond(stream, { status = 200, headers, body = '' } = {}) {
  if (stream.destroyed || stream.closed) return;
  stream.respond({ ':status': status, ...headers });
  stream.end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Stands in for APNs, FCM and Google's token service, over HTTP/2. It accepts everything until
 * `answerPush` or `answerGrant` is replaced with a function that gives `{ status, headers, body }`.
 */
export async function startPushService({ maxConcurrentStreams = 1000 } = {}) {
  const { cert, private: key } = await makeCertificate();
  const server = createSecureServer({ cert, key, settings: { maxConcurrentStreams } });
  const sessions = new Set();
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const service = {
    address: { origin: `https://127.0.0.1:${server.address().port}`, tls: { ca: cert } },
    reset() {
      service.pushes = [];
      service.grants = [];
      service.connectionCount = 0;
      service.answerPush = () => ({ status: 200 });
      service.answerGrant = () => ({ body: { access_token: `access-${service.grants.length}` } });
    },
    /** Leaves the requests under way unanswered, as APNs does. */
    goAway() {
      const reason = Buffer.from('{"reason":"Shutdown"}');
      sessions.forEach((session) => session.goaway(constants.NGHTTP2_NO_ERROR, 1, reason));
    },
    async stop() {
      sessions.forEach((session) => session.destroy());
      server.close();
      await once(server, 'close');
    },
  };

  function answerTo(request) {
    if (request.headers[':path'] === '/token') {
      service.grants.push(request);
      return service.answerGrant(request);
    }
    service.pushes.push(request);
    return service.answerPush(request);
  }

  server.on('session', (session) => {
    service.connectionCount++;
    sessions.add(session);
    session.on('close', () => sessions.delete(session));
  });
  server.on('stream', (stream, headers) => {
    let body = '';
    stream.setEncoding('utf8');
    stream.on('data', (chunk) => (body += chunk));
    stream.on('end', async () => respond(stream, await answerTo({ headers, body })));
    // Senders are cut off on purpose.
    stream.on('error', () => {});
  });
  service.reset();
  return service;
}

/** Keeps every push waiting until the function that it gives is called. */
export function holdPushes(service) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  service.answerPush = () => released;
  return release;
}

/** How many different iPhones were sent a push. */
export const countIphonesPushed = (service) =>
  new Set(service.pushes.map(({ headers }) => headers[':path'])).size;
