import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

/** How many connections to this database wait for a lock. */
export async function countWaiting(sql) {
  const [{ count }] = await sql`
    select count(*) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return count;
}

export const untilWaiting = (sql, count) =>
  eventually(async () => assert.equal(await countWaiting(sql), count));

/**
 * Makes a race repeatable. Holds the rows of `table` until each of `requests` waits for them, in
 * that order, then lets them all go and gives their answers.
 */
export async function inLockOrder(sql, table, requests) {
  const answers = [];
  await sql.begin(async (holder) => {
    await holder`select from ${holder(table)} for update`;
    for (const send of requests) {
      answers.push(send());
      await untilWaiting(sql, answers.length);
    }
  });
  return Promise.all(answers);
}
