import { checkConnection, connect } from '../../server/database.js';
import { DATABASE_URL, readVariables } from '../../server/settings.js';
import { StartupError } from '../../server/startup.js';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/village_civic_dev';

export const devDatabaseUrl = () =>
  readVariables({ DATABASE_URL: DATABASE_URL.default(DEFAULT_URL) }, process.env).DATABASE_URL;

/** The address of another database on the same server. */
export function siblingUrl(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function onServer(databaseUrl, work) {
  const sql = connect(siblingUrl(databaseUrl, 'postgres'), { max: 1, transform: {} });
  try {
    await checkConnection(sql);
    return await work(sql, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await sql.end();
  }
}

export function createDatabaseIfMissing(databaseUrl) {
  return onServer(databaseUrl, async (sql, name) => {
    const [existing] = await sql`select 1 from pg_database where datname = ${name}`;
    if (existing) return;
    await sql`create database ${sql(name)} template template0 encoding 'UTF8'`.catch((error) => {
      throw new StartupError(`The database in DATABASE_URL cannot be created: ${error.message}`);
    });
  });
}

export function dropDatabase(databaseUrl) {
  return onServer(databaseUrl, (sql, name) => sql`drop database ${sql(name)} with (force)`);
}
