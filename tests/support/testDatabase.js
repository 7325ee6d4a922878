import { randomBytes } from 'node:crypto';
import { createDatabaseIfMissing, devDatabaseUrl, siblingUrl } from '../../dev/server/databases.js';

/** Creates an empty database beside the one in DATABASE_URL, and gives its address. */
export async function createTestDatabase() {
  const url = siblingUrl(devDatabaseUrl(), `village_civic_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return url;
}

/** One statement, so that foreign keys are checked only once every table is empty. */
export async function emptyTables(sql) {
  const tables = await sql`
    select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`;
  const deletes = tables.map(({ tablename }) => `empty_${tablename} as (delete from ${tablename})`);
  await sql`delete from pgboss.job`;
  await sql.unsafe(`with ${deletes.join(', ')} select`);
}
