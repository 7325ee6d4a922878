import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, test } from 'node:test';
import { findOrCreateUser } from '../../../server/accounts/queries.js';
import { clientOf } from '../../support/client.js';
import { startIdentityServer } from '../../support/identityServer.js';
import { startProduction } from '../../support/production.js';
import { runScript } from '../../support/runScript.js';
import { api } from '../../support/sharedApi.js';

describe('entry points', () => {
  /** Starts the production server with both providers on, and gives its address. */
  async function startWithProviders(t) {
    const identityServer = await startIdentityServer();
    t.after(identityServer.stop);
    const server = await startProduction(api.databaseUrl, {
      ...identityServer.env,
      NODE_OPTIONS: '--import ./tests/support/exitOnFetch.js',
    });
    t.after(server.kill);
    return server.url;
  }

  async function unusedPort() {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address();
    await once(server.close(), 'close');
    return port;
  }

  test('the production server refuses the test logins without calling anyone', async (t) => {
    const guest = clientOf(await startWithProviders(t));

    const answers = [
      await guest.post('/auth/apple', { identityToken: 'dev:staff', nonce: 'any' }),
      await guest.post('/auth/google', { identityToken: 'dev:resident', nonce: 'any' }),
    ];

    assert.deepEqual(
      answers.map(({ body }) => body.error.code),
      ['bad_identity_token', 'bad_identity_token'],
    );
  });

  test('the production server names each missing setting', async () => {
    const { exitCode, stderr } = await runScript(['server/main.js'], {});

    assert.equal(exitCode, 1);
    assert.match(stderr, /DATABASE_URL must.*\n.*PUBLIC_URL must.*\n.*SERVER_SECRET must/);
  });

  test('the dev server refuses a database that holds a real account', async () => {
    await findOrCreateUser(api.sql, { provider: 'google', providerSubject: '1084' }, new Date());

    const { exitCode, stderr } = await runScript(['dev/server/main.js'], {
      DATABASE_URL: api.databaseUrl,
      PORT: '0',
    });

    assert.equal(exitCode, 1);
    assert.match(stderr, /holds a real account/);
  });

  test('with no database, the dev server prints one line that names DATABASE_URL', async () => {
    const { stdout, stderr } = await runScript(['dev/server/main.js'], {
      DATABASE_URL: `postgres://nobody@127.0.0.1:${await unusedPort()}/village`,
    });

    assert.match(stdout + stderr, /^.*DATABASE_URL.*\n$/);
  });
});
