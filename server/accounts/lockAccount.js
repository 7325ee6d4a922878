import { ApiError } from '../http/errors.js';

/**
 * Holds an account until the transaction ends. Its writes then run one at a time, and none can
 * leave a row that points to it after it was deleted.
 */
export async function lockAccount(sql, { id }) {
  const [account] = await sql`
    select id from users where id = ${id} and deleted_at is null for no key update`;
  if (!account) throw new ApiError(401, 'unauthorized', 'This account was deleted.');
}
