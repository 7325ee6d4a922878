import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';

// Answers also change with no write, when an alert expires or scheduled news is due.
const MAX_AGE_MS = 900;
const MAX_ANSWERS_PER_ROUTE = 50;

const compress = promisify(gzip);

export const fingerprint = (body) => hash('sha1', body, 'base64url');

async function prepare(content, previous) {
  const body = Buffer.from(typeof content === 'string' ? content : JSON.stringify(content));
  const etag = `W/"${fingerprint(body)}"`;
  return etag === previous?.etag ? previous : { body, etag, gzipped: await compress(body) };
}

/**
 * Makes the handler of a route that answers everyone alike. The answer is loaded, serialised and
 * compressed once, and shared until `subject` changes. `load` must not depend on who asks.
 */
export function sharedAnswer(
  app,
  subject,
  load,
  { byUrl = false, type = 'application/json' } = {},
) {
  const entries = new LRUCache({ max: MAX_ANSWERS_PER_ROUTE });
  app.changes.onChange((changed) => {
    if (changed === subject) entries.clear();
  });

  function answerTo(request) {
    const key = byUrl ? request.url : '';
    const now = app.now().getTime();
    const entry = entries.get(key);
    if (entry && Math.abs(now - entry.loadedAt) < MAX_AGE_MS) return entry.answer;

    const answer = load(request).then((content) => prepare(content, entry?.prepared));
    const newEntry = { loadedAt: now, answer };
    entries.set(key, newEntry);
    answer.then(
      (prepared) => (newEntry.prepared = prepared),
      () => entries.delete(key),
    );
    return answer;
  }

  return async function handler(request, reply) {
    const { body, etag, gzipped } = await answerTo(request);
    reply.headers({
      'content-type': `${type}; charset=utf-8`,
      'cache-control': 'public, no-cache',
      vary: 'accept-encoding',
      etag,
    });
    if (request.headers['if-none-match'] === etag) return reply.code(304).send();
    if (!negotiate(request.headers['accept-encoding'], ['gzip'])) return body;
    reply.header('content-encoding', 'gzip');
    return gzipped;
  };
}
