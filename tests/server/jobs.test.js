import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { dropDatabase } from '../../dev/server/databases.js';
import { openDatabase } from '../../server/database.js';
import { createQueue, queueJob, startWorker } from '../../server/jobs.js';
import { eventually } from '../support/eventually.js';
import { createTestDatabase } from '../support/testDatabase.js';

const databaseUrl = await createTestDatabase();
const { sql, boss, close } = await openDatabase(databaseUrl);
after(async () => {
  await close();
  await dropDatabase(databaseUrl);
});

const databaseIsDown = () => Promise.reject(new Error('The database is down'));

/** Starts a worker on a new queue, and gives its handler. */
async function workOn(t, queue) {
  const app = Fastify().decorate('boss', boss);
  t.after(() => app.close());
  const handle = t.mock.fn();
  await createQueue({ sql, boss }, queue);
  startWorker(app, queue, handle);
  return handle;
}

test('a job queued in a transaction that fails does not exist', async () => {
  await createQueue({ sql, boss }, 'undone');

  const transaction = sql.begin(async (sql) => {
    await queueJob(boss, sql, 'undone', {});
    throw new Error('Undo');
  });

  await assert.rejects(transaction, /Undo/);
  assert.equal(await boss.getQueueSize('undone'), 0);
});

test('a job that fails is tried again', async (t) => {
  const handle = await workOn(t, 'failing');
  handle.mock.mockImplementationOnce(databaseIsDown);

  await boss.send('failing', {});

  await eventually(() => assert.equal(handle.mock.callCount(), 2));
});

test('a worker goes on when the end of a job cannot be stored', async (t) => {
  const handle = await workOn(t, 'outage');
  t.mock.method(boss, 'complete', databaseIsDown);
  t.mock.method(boss, 'fail', databaseIsDown);

  await Promise.all([boss.send('outage', {}), boss.send('outage', {})]);

  await eventually(() => assert.equal(handle.mock.callCount(), 2));
});
