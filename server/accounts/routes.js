import { profileSchema, signInSchema } from '../../rules/accounts.js';
import { z } from '../../rules/zod.js';
import { parseEdited } from '../editing/routes.js';
import { ApiError } from '../http/errors.js';
import { requireUser, sessionTokenOf } from '../http/guards.js';
import { presentUser } from './presentUser.js';
import { findOrCreateUser, updateUser } from './queries.js';
import { endSession, startSession } from './sessions.js';

const SIGN_INS_A_MINUTE = 600;

export async function accountRoutes(app) {
  const { sql, identity, now } = app;

  for (const provider of ['apple', 'google']) {
    const options = {
      schema: { body: signInSchema },
      config: { rateLimit: { max: SIGN_INS_A_MINUTE } },
    };
    app.post(`/auth/${provider}`, options, async ({ body }) => {
      if (!identity[provider]) {
        throw new ApiError(401, 'provider_off', `Sign-in with ${provider} is not set up.`);
      }
      const { subject } = await identity[provider].verify(body);
      const user = await findOrCreateUser(sql, { provider, providerSubject: subject }, now());
      const token = await startSession(sql, user.id, now());
      return { token, needsProfile: user.displayName === null, user: presentUser(user) };
    });
  }

  app.delete('/auth/session', { onRequest: requireUser }, async (request, reply) => {
    await endSession(sql, sessionTokenOf(request));
    reply.code(204);
  });

  app.get('/me', { onRequest: requireUser }, async ({ user }) => presentUser(user));

  app.patch(
    '/me',
    { onRequest: requireUser, schema: { body: z.looseObject({}) } },
    async ({ user, body }) =>
      presentUser(await updateUser(sql, user.id, parseEdited(profileSchema, user, body))),
  );
}
