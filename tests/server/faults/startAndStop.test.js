import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { dropDatabase } from '../../../dev/server/databases.js';
import { addAccount } from '../../support/accounts.js';
import { clientOf } from '../../support/client.js';
import { untilWaiting } from '../../support/inLockOrder.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { startProduction } from '../../support/production.js';
import { reportForm } from '../../support/reports.js';
import { databaseUrl, sql } from '../../support/sharedProduction.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const GOING_AWAY = 1001;

describe('SIGTERM', () => {
  let answer, phone, exitCode;
  before(async () => {
    const { url, terminate } = await startProduction(databaseUrl);
    const resident = await addAccount({ sql, url });
    phone = await openLiveSocket(url);
    // The report waits for this lock until the shutdown has begun.
    await sql.begin(async (holder) => {
      await holder`lock table reports in exclusive mode`;
      answer = resident.post('/reports', reportForm());
      await untilWaiting(sql, 1);
      exitCode = terminate();
      await phone.closeCode;
    });
  });

  test('lets a request under way finish', async () => {
    assert.equal((await answer).status, 201);
  });

  test('tells connected phones that the server is going away', async () => {
    assert.equal(await phone.closeCode, GOING_AWAY);
  });

  test('ends the process cleanly', async () => {
    assert.equal(await exitCode, 0);
  });
});

test('two processes start and migrate a new database at once', async (t) => {
  const newUrl = await createTestDatabase();

  const starts = [startProduction(newUrl), startProduction(newUrl)];
  t.after(async () => {
    await Promise.allSettled(starts.map(async (start) => (await start).kill()));
    await dropDatabase(newUrl);
  });

  for (const { url } of await Promise.all(starts)) {
    assert.equal((await clientOf(url).get('/news')).status, 200);
  }
});
