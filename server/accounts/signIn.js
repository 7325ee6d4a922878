import { ApiError } from '../http/errors.js';
import { fetchAppleToken } from './appleTokens.js';
import { findOrCreateUser, updateUser } from './queries.js';
import { startSession } from './sessions.js';

/** Gives the account that `credentials` prove, new or not, and the token of a new session. */
export async function signIn(app, provider, credentials) {
  const { identity, now } = app;
  if (!identity[provider]) {
    throw new ApiError(401, 'provider_off', `Sign-in with ${provider} is not set up.`);
  }
  const { subject } = await identity[provider].verify(credentials);
  const encryptedAppleToken =
    identity[provider].exchangeCode && credentials.authorizationCode
      ? await fetchAppleToken(app, subject, credentials.authorizationCode)
      : null;

  // One transaction, so that the account cannot be deleted before it has its session.
  return app.sql.begin(async (sql) => {
    const user = await findOrCreateUser(sql, { provider, providerSubject: subject }, now());
    if (encryptedAppleToken) await updateUser(sql, user.id, { encryptedAppleToken });
    return { user, token: await startSession(sql, user.id, now()) };
  });
}
