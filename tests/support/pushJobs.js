import assert from 'node:assert/strict';
import { eventually } from './eventually.js';

/** Waits until no push is being sent or due. Those that were put off may remain. */
export function pushesSettled({ app, sql }) {
  return eventually(async () => {
    // Wakes the workers, which would otherwise wait for their next poll.
    app.changes.announce('alerts');
    const jobs = await sql`
      select id from pgboss.job
      where name like 'push-%' and state <= 'active' and start_after <= now()`;
    assert.equal(jobs.length, 0);
  });
}

/** Moves the API's clock and the job queue's forward together, and lets what falls due be sent. */
export async function letMinutesPass(api, minutes) {
  api.clock.advance({ minutes });
  await api.sql`update pgboss.job set start_after = start_after - make_interval(mins => ${minutes})`;
  await pushesSettled(api);
}
