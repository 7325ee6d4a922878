import { profileSchema, signInSchema } from '../../rules/accounts.js';
import { z } from '../../rules/zod.js';
import { parseEdited } from '../editing/edits.js';
import { orNotFound } from '../http/errors.js';
import { requireUser, sessionTokenOf } from '../http/guards.js';
import { startAppleRevocations } from './appleTokens.js';
import { presentUser } from './presentUser.js';
import { updateUser } from './queries.js';
import { endSession } from './sessions.js';
import { signIn } from './signIn.js';

const SIGN_INS_A_MINUTE = 600;

export async function accountRoutes(app) {
  const { sql } = app;
  await startAppleRevocations(app);

  for (const provider of ['apple', 'google']) {
    const options = {
      schema: { body: signInSchema },
      config: { rateLimit: { max: SIGN_INS_A_MINUTE } },
    };
    app.post(`/auth/${provider}`, options, async ({ body }) => {
      const { user, token } = await signIn(app, provider, body);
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
    async ({ user, body }) => {
      const profile = parseEdited(profileSchema, user, body);
      return presentUser(orNotFound(await updateUser(sql, user.id, profile)));
    },
  );
}
