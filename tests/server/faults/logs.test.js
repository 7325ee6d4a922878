import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { addAccount } from '../../support/accounts.js';
import { eventually } from '../../support/eventually.js';
import {
  CONTACT_PHONE,
  DEVICE,
  PROFILE,
  SEARCH,
  tryEveryFeature,
} from '../../support/personalData.js';
import { reportForm } from '../../support/reports.js';
import { guest, server, sql, staff } from '../../support/sharedProduction.js';

const IDENTITY_TOKEN = 'a-token-from-google';
// Its second line looks like a frame of a stack trace.
const DESCRIPTION = 'Rubbish was left\n    at the door of Mr Lenoir';

/** Has PostgreSQL refuse a report with an error that quotes the whole row. */
async function failToStore(resident) {
  await sql`
    create function refuse() returns trigger language plpgsql as $$ begin raise '%', new; end $$`;
  await sql`create trigger refuse before insert on reports for each row execute function refuse()`;
  await resident.post(
    '/reports',
    reportForm({ description: DESCRIPTION, contactPhone: CONTACT_PHONE }),
  );
  await sql`drop function refuse cascade`;
}

describe('the log', () => {
  let secrets;
  before(async () => {
    const resident = await addAccount({ sql, url: server.url });
    const { idea, report } = await tryEveryFeature(resident, staff);
    await guest.post('/auth/google', { identityToken: IDENTITY_TOKEN });
    await guest.get(`/nowhere?token=${resident.token}`);
    await failToStore(resident);
    await eventually(() => assert.match(server.log(), /P0001/));

    const tokens = [resident.token, staff.token, IDENTITY_TOKEN, DEVICE.pushToken];
    const texts = [PROFILE.displayName, idea.text, report.description, SEARCH.query, 'Lenoir'];
    secrets = [...tokens, ...texts, PROFILE.phone, CONTACT_PHONE];
  });

  test("holds no token, phone number or resident's text", () => {
    assert.deepEqual(
      secrets.filter((secret) => server.log().includes(secret)),
      [],
    );
  });

  test('names the code and the route of a failure', () => {
    assert.match(server.log(), /"code":"P0001".*"route":"POST \/reports"/);
  });
});
