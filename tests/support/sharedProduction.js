import assert from 'node:assert/strict';
import { after } from 'node:test';
import { dropDatabase } from '../../dev/server/databases.js';
import { connect } from '../../server/database.js';
import { addAccount } from './accounts.js';
import { clientOf } from './client.js';
import { eventually } from './eventually.js';
import { startProduction } from './production.js';
import { createTestDatabase } from './testDatabase.js';

export const databaseUrl = await createTestDatabase();
export const sql = connect(databaseUrl, { max: 2, connection: { application_name: 'test' } });

/** The one production server of all the test files in this process. It is never emptied. */
export const server = await startProduction(databaseUrl);
export const guest = clientOf(server.url);
export const staff = await addAccount({ sql, url: server.url }, 'staff');

/** Ends every connection to this database but the tests' own, and waits until they are gone. */
export async function cutConnections() {
  const ended = await sql`
    select pid, pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name <> 'test'`;
  const pids = ended.map(({ pid }) => pid);
  await eventually(async () => {
    const left = await sql`select pid from pg_stat_activity where pid = any(${pids}::integer[])`;
    assert.equal(left.length, 0);
  });
}

export const untilServing = () =>
  eventually(async () => assert.equal((await guest.get('/health')).status, 200));

after(async () => {
  await server.kill();
  await sql.end();
  await dropDatabase(databaseUrl);
});
