import { identityFromSettings } from './accounts/providers.js';
import { buildServer } from './buildServer.js';
import { openDatabase } from './database.js';
import { pushFromSettings } from './push/channels.js';
import { readSettings } from './settings.js';
import { runCommand, serve } from './startup.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const identity = await identityFromSettings(process.env);
  const push = await pushFromSettings(process.env);
  const database = await openDatabase(settings.databaseUrl);
  const app = await buildServer({ ...database, identity, push, settings });

  const optionalServices = {
    'Sign-in with Apple': identity.apple,
    'Sign-in with Google': identity.google,
    'Push to iOS (APNs)': push.ios,
    'Push to Android (FCM)': push.android,
  };
  for (const [name, service] of Object.entries(optionalServices)) {
    if (!service) app.log.warn(`${name} is off: it has no settings`);
  }

  await serve(app, database, settings);
});
