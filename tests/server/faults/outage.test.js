import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { siblingUrl } from '../../../dev/server/databases.js';
import { connect } from '../../../server/database.js';
import { alertDraft } from '../../support/alerts.js';
import { eventually } from '../../support/eventually.js';
import { openLiveSocket } from '../../support/liveSocket.js';
import { refusalOf } from '../../support/reports.js';
import {
  cutConnections,
  databaseUrl,
  guest,
  server,
  sql,
  staff,
  untilServing,
} from '../../support/sharedProduction.js';

/** Runs `work` while this one database turns the server away, and gives its result. */
async function duringOutage(work) {
  const admin = connect(siblingUrl(databaseUrl, 'postgres'), { max: 1 });
  const name = admin(sql.options.database);
  try {
    await admin`alter database ${name} allow_connections false`;
    await cutConnections();
    return await work();
  } finally {
    await admin`alter database ${name} allow_connections true`;
    await admin.end();
    await untilServing();
  }
}

describe('a database outage', () => {
  test('fails the health check', async () => {
    const { status } = await duringOutage(() => guest.get('/health'));

    assert.equal(status, 503);
  });

  test('gives 503, which signs nobody out', async () => {
    const answer = await duringOutage(() => staff.get('/me'));

    assert.deepEqual(refusalOf(answer), [503, 'unavailable']);
  });

  test('ends with phones being told to read what changed meanwhile', async () => {
    const { id } = await staff.create('/staff/alerts', alertDraft());
    await guest.get('/alerts/active');

    const phone = await duringOutage(async () => {
      await sql`update alerts set title = 'Changed meanwhile' where id = ${id}`;
      return openLiveSocket(server.url);
    });

    await phone.messageAbout('alerts');
    assert.equal((await guest.get('/alerts/active')).body.items[0].title, 'Changed meanwhile');
  });

  test('leaves a socket that was open before it hearing later alerts', async () => {
    const phone = await openLiveSocket(server.url);
    await duringOutage(() => phone.messages.splice(0));
    await phone.messageAbout('alerts');
    phone.messages.splice(0);

    await staff.create('/staff/alerts', alertDraft());

    await phone.messageAbout('alerts');
  });

  test('leaves the workers running', async () => {
    const [{ id }] = await duringOutage(
      () => sql`insert into pgboss.job (name) values ('purge-expired') returning id`,
    );

    await eventually(async () => {
      const [{ state }] = await sql`select state from pgboss.job where id = ${id}`;
      assert.equal(state, 'completed');
    });
  });
});
