import { buildServer } from '../../server/buildServer.js';
import { connect, openDatabase } from '../../server/database.js';
import { runCommand, serve, StartupError } from '../../server/startup.js';
import { allowPreview } from './allowPreview.js';
import { createDatabaseIfMissing } from './databases.js';
import { addDemoVillage } from './demo/index.js';
import { pushStandIn } from './pushStandIn.js';
import { readDevSettings } from './settings.js';
import { TEST_LOGIN_PREFIX, testLogins } from './testLogins.js';

/** Looks before anything is migrated: anyone can be staff here, so real data must stay away. */
async function inspect(databaseUrl) {
  const sql = connect(databaseUrl, { max: 1 });
  const [{ isNew }] = await sql`select to_regclass('users') is null as is_new`;
  const realAccounts = isNew
    ? []
    : await sql`select 1 from users where not starts_with(provider_subject, ${TEST_LOGIN_PREFIX}) limit 1`;
  await sql.end();
  return { isNew, hasRealAccount: realAccounts.length > 0 };
}

await runCommand(async () => {
  const settings = readDevSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const { isNew, hasRealAccount } = await inspect(settings.databaseUrl);
  if (hasRealAccount) {
    throw new StartupError(
      'The database in DATABASE_URL holds a real account, and the dev server accepts test logins. Name another database.',
    );
  }

  const database = await openDatabase(settings.databaseUrl);
  const identity = testLogins(database.sql);
  const app = await buildServer({
    ...database,
    identity,
    push: pushStandIn(),
    settings,
    logLevel: 'warn',
  });
  allowPreview(app);
  if (isNew) await addDemoVillage(app);

  await serve(app, database, settings);
  console.log(`API ready on ${app.listeningOrigin}`);
  process.send?.('ready');
});
