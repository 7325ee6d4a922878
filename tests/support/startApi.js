import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { allowPreview } from '../../dev/server/allowPreview.js';
import { dropDatabase } from '../../dev/server/databases.js';
import { readDevSettings } from '../../dev/server/settings.js';
import { testLogins } from '../../dev/server/testLogins.js';
import { SUBJECTS } from '../../rules/subjects.js';
import { buildServer } from '../../server/buildServer.js';
import { openDatabase } from '../../server/database.js';
import { clientOf, signIn } from './client.js';
import { testClock } from './testClock.js';
import { createTestDatabase, emptyTables } from './testDatabase.js';

/** A list that fills with the routes of the next Fastify server to be built. */
function routesOfNextServer() {
  const routes = [];
  subscribe('fastify.initialization', function collect({ fastify }) {
    unsubscribe('fastify.initialization', collect);
    fastify.addHook('onRoute', ({ method, url }) => routes.push({ method, url }));
  });
  return routes;
}

/** The real API on a database of its own, with test logins. `services` replaces any service. */
export async function startApi(services = {}) {
  const databaseUrl = await createTestDatabase();
  const database = await openDatabase(databaseUrl);
  const clock = testClock();
  const routes = routesOfNextServer();
  const app = await buildServer({
    ...database,
    identity: testLogins(database.sql),
    push: {},
    settings: readDevSettings({ PUBLIC_URL: 'https://village.example' }),
    now: clock.now,
    logLevel: 'error',
    ...services,
  });
  allowPreview(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    app,
    url,
    routes,
    clock,
    databaseUrl,
    sql: database.sql,
    guest: clientOf(url),
    signIn: (name) => signIn(url, name),
    async reset() {
      await emptyTables(database.sql);
      clock.set(new Date());
      SUBJECTS.forEach(app.changes.announce);
    },
    async stop() {
      await app.close();
      await database.close();
      await dropDatabase(databaseUrl);
    },
  };
}
