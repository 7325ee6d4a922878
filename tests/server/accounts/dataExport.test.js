import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import {
  CONTACT_PHONE,
  DEVICE,
  PROFILE,
  SEARCH,
  tryEveryFeature,
} from '../../support/personalData.js';
import { api } from '../../support/sharedApi.js';

describe('data export', () => {
  const ODETTES_DATA = [
    'dev:odette',
    PROFILE.displayName,
    PROFILE.phone,
    CONTACT_PHONE,
    DEVICE.pushToken,
    SEARCH.query,
    'More benches',
    'Saturday',
  ];
  let staff, odette;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    odette = await api.signIn('odette');
    await tryEveryFeature(odette, staff);
  });

  async function findInExport(client, texts) {
    const exported = JSON.stringify((await client.get('/me/export')).body);
    return texts.filter((text) => exported.includes(text));
  }

  test('an export holds all that the person gave', async () => {
    assert.deepEqual(await findInExport(odette, ODETTES_DATA), ODETTES_DATA);
  });

  test("an export holds nothing of someone else's", async () => {
    assert.deepEqual(await findInExport(staff, ODETTES_DATA), []);
  });

  test("an export leaves out staff's internal notes", async () => {
    assert.deepEqual(await findInExport(odette, ['For staff alone']), []);
  });

  test('a vote is exported in words', async () => {
    const [{ question, choices }] = (await odette.get('/me/export')).body.votes;

    assert.deepEqual([question, choices], ['Which day suits the market?', ['Saturday']]);
  });

  test("a staff member's export lists what they did", async () => {
    const { staffActions } = (await staff.get('/me/export')).body;

    assert.deepEqual(staffActions.map(({ kind }) => kind).sort(), ['reportNote', 'reportUpdate']);
  });

  test('a guest gets no export', async () => {
    assert.equal((await api.guest.get('/me/export')).status, 401);
  });
});
