import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

function untilWaiting(sql, count) {
  return eventually(async () => {
    const waiting = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    assert.equal(waiting.length, count);
  });
}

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
