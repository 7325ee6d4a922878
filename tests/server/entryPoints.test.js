import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { findOrCreateUser } from '../../server/accounts/queries.js';
import { clientOf } from '../support/client.js';
import { startIdentityServer } from '../support/identityServer.js';
import { runScript } from '../support/runScript.js';
import { setUpApi } from '../support/setUpApi.js';

const api = await setUpApi();

/** Starts the production server with both providers on, and gives its address. */
async function startProduction(t) {
  const identityServer = await startIdentityServer();
  t.after(identityServer.stop);
  const env = {
    ...identityServer.env,
    DATABASE_URL: api.databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://village.example',
    SERVER_SECRET: 's'.repeat(32),
  };
  const args = ['--import', './tests/support/exitOnFetch.js', 'server/main.js'];
  const server = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(server, 'exit');
  t.after(async () => {
    server.kill();
    await exited;
  });

  for await (const line of createInterface(server.stdout)) {
    const listening = /listening at (http:[^"]+)/.exec(line);
    if (listening) return listening[1];
  }
  throw new Error('The server stopped before it listened');
}

async function unusedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

test('the production server refuses the test logins without calling anyone', async (t) => {
  const guest = clientOf(await startProduction(t));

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
