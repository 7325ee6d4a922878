import { hash, randomBytes } from 'node:crypto';
import { subDays } from 'date-fns/subDays';

export const SESSION_IDLE_DAYS = 180;

export const sessionHashOf = (token) => hash('sha256', token, 'buffer');

export async function startSession(sql, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await sql`insert into sessions ${sql({ tokenHash: sessionHashOf(token), userId, lastUsedAt: now })}`;
  return token;
}

/** Read on every request, so that a removed role or an ended session stops working at once. */
export async function findSessionUser(sql, token, now) {
  const tokenHash = sessionHashOf(token);
  const [user] = await sql`
    select users.*, last_used_at from sessions join users on users.id = user_id
    where token_hash = ${tokenHash} and last_used_at > ${subDays(now, SESSION_IDLE_DAYS)}`;
  // Once a day is precise enough, and spares every other request a write.
  if (user && user.lastUsedAt < subDays(now, 1)) {
    await sql`update sessions set last_used_at = ${now} where token_hash = ${tokenHash}`;
  }
  return user;
}

export function endSession(sql, token) {
  return sql`delete from sessions where token_hash = ${sessionHashOf(token)}`;
}
