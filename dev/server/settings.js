import { readSettings } from '../../server/settings.js';
import { devDatabaseUrl } from './databases.js';

/** The production settings, with a default for each one that production insists on. */
export function readDevSettings(env = process.env) {
  return readSettings({
    PUBLIC_URL: `http://localhost:${env.PORT || 3000}`,
    SERVER_SECRET: 'a secret for development and nothing else',
    ...env,
    DATABASE_URL: devDatabaseUrl(),
  });
}
