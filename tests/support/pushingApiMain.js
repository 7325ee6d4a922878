import { readDevSettings } from '../../dev/server/settings.js';
import { testLogins } from '../../dev/server/testLogins.js';
import { buildServer } from '../../server/buildServer.js';
import { openDatabase } from '../../server/database.js';
import { serve } from '../../server/startup.js';
import { channelsTo } from './pushChannels.js';

const settings = readDevSettings();
const database = await openDatabase(settings.databaseUrl);
const app = await buildServer({
  ...database,
  identity: testLogins(database.sql),
  push: channelsTo(JSON.parse(process.argv[2])),
  settings,
  logLevel: 'error',
});
await serve(app, database, settings);
process.send(app.listeningOrigin);
