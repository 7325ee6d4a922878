import { topicsSchema } from '../../rules/alerts.js';
import { optional, text } from '../../rules/fields.js';
import { z } from '../../rules/zod.js';
import { presentUser } from '../accounts/presentUser.js';
import { orNotFound } from '../http/errors.js';
import { allowGuest, requireUser, sessionTokenOf } from '../http/guards.js';
import { LANGUAGES } from '../texts.js';
import { registerDevice, setTopics, unregisterDevice } from './queries.js';

// Twice the sign-ins: a phone registers as a guest, then again once signed in.
const REGISTRATIONS_A_MINUTE = 1200;

const tokenBody = z.object({ pushToken: text(1, 512) });

// The phone's own `topics` are not read: its copy may be older than a choice made on another phone.
const deviceBody = tokenBody.extend({
  platform: z.enum(['ios', 'android']),
  language: optional(z.enum(LANGUAGES)),
});

export async function deviceRoutes(app) {
  const { sql, now } = app;
  const config = { rateLimit: { max: REGISTRATIONS_A_MINUTE } };

  app.put('/devices', { onRequest: allowGuest, schema: { body: deviceBody }, config }, (request) =>
    registerDevice(sql, request.body, sessionTokenOf(request), now()),
  );

  app.delete('/devices', { schema: { body: tokenBody }, config }, async ({ body }, reply) => {
    await unregisterDevice(sql, body.pushToken);
    reply.code(204);
  });

  app.put(
    '/me/topics',
    { onRequest: requireUser, schema: { body: topicsSchema } },
    async ({ user, body }) => presentUser(orNotFound(await setTopics(sql, user.id, body.topics))),
  );
}
