import { hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { subDays } from 'date-fns/subDays';

export const SESSION_IDLE_DAYS = 180;

export const sessionHashOf = (token) => hash('sha256', token, 'buffer');

export async function startSession(sql, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await sql`insert into sessions ${sql({ tokenHash: sessionHashOf(token), userId, lastUsedAt: now })}`;
  return token;
}

async function findSessionUsers(sql, tokens, now) {
  const tokenHashes = tokens.map(sessionHashOf);
  const users = await sql`
    select users.*, token_hash, last_used_at from sessions join users on users.id = user_id
    where token_hash = any(${tokenHashes}::bytea[])
      and last_used_at > ${subDays(now, SESSION_IDLE_DAYS)}`;

  // Once a day is precise enough, and spares every other request a write.
  const yesterday = subDays(now, 1);
  for (const { tokenHash } of users.filter(({ lastUsedAt }) => lastUsedAt < yesterday)) {
    await sql`update sessions set last_used_at = ${now} where token_hash = ${tokenHash}`;
  }
  return tokenHashes.map((wanted) => users.find(({ tokenHash }) => tokenHash.equals(wanted)));
}

/**
 * Gives the function that finds a token's user. Nothing is cached, so a removed role or an ended
 * session stops working at once, but requests that arrive together share one query.
 */
export function sessionUserFinder(sql, now) {
  const loader = new DataLoader((tokens) => findSessionUsers(sql, tokens, now()), {
    cache: false,
    maxBatchSize: 100,
    batchScheduleFn: setImmediate,
  });
  return (token) => loader.load(token);
}

export function endSession(sql, token) {
  return sql`delete from sessions where token_hash = ${sessionHashOf(token)}`;
}
