import compress from '@fastify/compress';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sessionUserFinder } from './accounts/sessions.js';
import { openChanges } from './changes.js';
import { notFound, sendError } from './http/errors.js';
import { guardStaffRoute } from './http/guards.js';
import { fingerprint } from './http/sharedAnswer.js';
import { loggerOptions } from './logging.js';
import { ROUTES } from './routes.js';

const MAX_JSON_BYTES = 256 * 1024;
// Counted from the last byte, so an upload may take as long as it needs while it keeps moving.
const MAX_SILENCE_MS = 120_000;

/**
 * Builds the API from the services that an entry point hands in. Routes read them from `app`.
 *
 * - `identity`: `{ apple, google }` and `push`: `{ ios, android }`. One that is missing is off.
 * - `now`: the clock that decides polls, quotas and expiry.
 */
export async function buildServer({
  sql,
  boss,
  identity,
  push,
  settings,
  now = () => new Date(),
  logLevel = 'info',
}) {
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: MAX_SILENCE_MS,
    // A request that still gets in during a shutdown is served like any other.
    return503OnClosing: false,
    trustProxy: settings.trustProxy,
    logger: loggerOptions(logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    // A request logs one line at most, so it needs no logger of its own.
    childLoggerFactory: (logger) => logger,
    frameworkErrors: sendError,
  });

  const changes = await openChanges(sql, app.log);
  const services = { sql, boss, identity, push, settings, now, changes };
  for (const [name, service] of Object.entries(services)) app.decorate(name, service);
  app.decorate('findSessionUser', sessionUserFinder(sql, now));
  app.decorateRequest('user', null);
  boss.on('error', (err) => app.log.error({ err }, 'The job queue failed'));

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  app.addHook('onRoute', guardStaffRoute);
  // An answer is private unless its route says otherwise.
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({ 'cache-control': 'private, no-store', 'x-content-type-options': 'nosniff' });
    done();
  });

  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  await app.register(etag, { weak: true, hashFn: fingerprint });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  for (const routes of ROUTES) await app.register(routes);
  return app;
}
