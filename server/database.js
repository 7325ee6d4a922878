import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import PgBoss from 'pg-boss';
import postgres from 'postgres';
import { StartupError } from './startup.js';

const BIGINT = 20;
const DATE = 1082;

export function connect(databaseUrl, options) {
  return postgres(databaseUrl, {
    transform: postgres.camel,
    connect_timeout: 5,
    onnotice: () => {},
    types: {
      // A day stays `YYYY-MM-DD`: as a Date it would shift with the time zone.
      day: { to: DATE, from: [DATE], serialize: String, parse: String },
      count: { to: BIGINT, from: [BIGINT], serialize: String, parse: Number },
    },
    ...options,
  });
}

export async function checkConnection(sql) {
  try {
    await sql`select 1`;
  } catch (error) {
    throw new StartupError(
      `PostgreSQL cannot be used at the address in DATABASE_URL (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/database.',
    );
  }
}

function migrate(databaseUrl) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
}

/** Connects, brings the tables up to date and starts the job queue. */
export async function openDatabase(databaseUrl) {
  const sql = connect(databaseUrl);
  await checkConnection(sql);
  await migrate(databaseUrl);

  // Maintenance is what frees the job of a process that was killed.
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 2,
    maintenanceIntervalSeconds: 15,
  });
  await boss.start();

  async function close() {
    await boss.stop();
    await sql.end({ timeout: 5 });
  }
  return { sql, boss, close };
}
