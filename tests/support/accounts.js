import { randomUUID } from 'node:crypto';
import { findOrCreateUser } from '../../server/accounts/queries.js';
import { startSession } from '../../server/accounts/sessions.js';
import { clientOf } from './client.js';

/** The client of a new account, put straight into the database: production has no test logins. */
export async function addAccount({ sql, url }, role = 'resident') {
  const identity = { provider: 'google', providerSubject: randomUUID() };
  const user = await findOrCreateUser(sql, { ...identity, role }, new Date());
  const token = await startSession(sql, user.id, new Date());
  return { ...clientOf(url, token), token, user };
}
