import { text } from '../rules/fields.js';
import { z } from '../rules/zod.js';
import { lockAccount } from './accounts/lockAccount.js';
import { ApiError } from './http/errors.js';
import { quotaOf } from './quota.js';

export const draftBody = z.looseObject({ draftId: text(1, 100) });

/** The `author` column of a report or an idea, for staff. It is null when there is none. */
export const authorColumn = (sql) => sql`
  (select json_build_object('displayName', display_name, 'phone', phone)
   from users where users.id = user_id) as author`;

/**
 * Stores a resident's draft once, within their quota of its `kind`, and gives its row.
 *
 * - `findEarlier(sql)` gives the row that an earlier try of this draft stored.
 * - `prepare()` does any slow work, with no lock held and only if the draft looks acceptable.
 * - `store(sql, prepared)` inserts the row.
 */
export async function submitOnce({ server: app, user }, reply, steps) {
  const { kind, findEarlier, prepare, store } = steps;
  const quota = quotaOf(app, user, kind);

  async function findEarlierOrCheckQuota(sql) {
    // In this order, a try that has just spent the last of the quota is found, not refused.
    const wait = await quota.secondsToWait(sql);
    const earlier = await findEarlier(sql);
    if (earlier || wait === 0) return earlier;
    reply.header('retry-after', wait);
    throw new ApiError(429, 'quota_exceeded', 'Try again tomorrow');
  }

  const earlier = await findEarlierOrCheckQuota(app.sql);
  if (earlier) return earlier;
  const prepared = await prepare?.();

  return app.sql.begin(async (sql) => {
    await lockAccount(sql, user);
    const storedMeanwhile = await findEarlierOrCheckQuota(sql);
    if (storedMeanwhile) return storedMeanwhile;
    await quota.spend(sql);
    reply.code(201);
    return store(sql, prepared);
  });
}

/** `table` is `reports` or `ideas`, here and below. */
export async function findByDraft(sql, table, user, draftId) {
  const [row] = await sql`
    select * from ${sql(table)} where user_id = ${user.id} and draft_id = ${draftId}`;
  return row;
}

export async function findOwnRow(sql, table, user, id) {
  const [row] = await sql`select * from ${sql(table)} where id = ${id} and user_id = ${user.id}`;
  return row;
}

export async function lockOwnRow(sql, table, user, id) {
  const [row] = await sql`
    select * from ${sql(table)} where id = ${id} and user_id = ${user.id} for update`;
  return row;
}

export async function lockRow(sql, table, id) {
  const [row] = await sql`select * from ${sql(table)} where id = ${id} for update`;
  return row;
}
