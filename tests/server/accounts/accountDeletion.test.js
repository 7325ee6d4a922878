import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import {
  CONTACT_PHONE,
  DEVICE,
  findInDatabase,
  foreignKeysToUsers,
  PROFILE,
  SEARCH,
  tablesPointingTo,
  tryEveryFeature,
} from '../../support/personalData.js';
import { newPoll, vote } from '../../support/polls.js';
import { atOnce, createReport, reportForm } from '../../support/reports.js';
import { api } from '../../support/sharedApi.js';

describe('account deletion', () => {
  const news = { title: 'The bell tower reopens', body: 'On Sunday.' };
  let staff, odette;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    odette = await api.signIn('odette');
  });

  test('deleting an account signs out each of its phones', async () => {
    const otherPhone = await api.signIn('odette');

    await odette.delete('/me');

    assert.equal((await otherPhone.get('/me')).status, 401);
  });

  test('staff then see its two reports with no author or phone', async () => {
    await atOnce(2, () => createReport(odette, { contactPhone: CONTACT_PHONE }));

    await odette.delete('/me');

    const { items } = (await staff.get('/staff/reports')).body;
    const anonymous = { author: null, contactPhone: null };
    assert.deepEqual(
      items.map(({ author, contactPhone }) => ({ author, contactPhone })),
      [anonymous, anonymous],
    );
  });

  test('no table keeps anything that tells who the person was', async () => {
    const { idea, report } = await tryEveryFeature(odette, staff);
    const identity = ['dev:odette', odette.user.code, PROFILE.displayName, PROFILE.phone];
    const activity = [CONTACT_PHONE, DEVICE.pushToken, SEARCH.query, idea.draftId, report.draftId];
    const traces = [...identity, ...activity];
    assert.deepEqual(await findInDatabase(api.sql, traces), traces);

    await odette.delete('/me');

    assert.deepEqual(await findInDatabase(api.sql, traces), []);
  });

  test('the row that is left holds only the id and dates', async () => {
    await odette.delete('/me');

    const [row] = await api.sql`select * from users where id = ${odette.user.id}`;
    const filled = Object.keys(row).filter((column) => row[column] !== null);
    assert.deepEqual(filled, ['id', 'createdAt', 'deletedAt']);
  });

  test('no foreign key points to the row that is left', async () => {
    await tryEveryFeature(staff, staff);
    await staff.create('/staff/news', news);
    const everyTable = (await foreignKeysToUsers(api.sql)).map(({ table }) => table);
    assert.deepEqual(await tablesPointingTo(api.sql, staff.user.id), everyTable);

    await staff.delete('/me');

    assert.deepEqual(await tablesPointingTo(api.sql, staff.user.id), []);
  });

  test('poll totals are unchanged', async () => {
    const poll = await staff.create('/staff/polls', newPoll());
    const { body: voted } = await vote(odette, poll, 1);

    await odette.delete('/me');

    assert.deepEqual((await staff.get(`/staff/polls/${poll.id}`)).body.results, voted.results);
  });

  async function voteThenStartAfresh() {
    const poll = await staff.create('/staff/polls', newPoll());
    await vote(odette, poll, 1);
    await odette.delete('/me');
    return { poll, newAccount: await api.signIn('odette') };
  }

  test('signing in again gives no second vote', async () => {
    const { poll, newAccount } = await voteThenStartAfresh();

    assert.equal((await vote(newAccount, poll, 0)).body.error.code, 'already_voted');
  });

  test('the new account is told that it voted, but not for what', async () => {
    const { newAccount } = await voteThenStartAfresh();

    const [{ hasVoted, myOptionIds }] = (await newAccount.get('/polls')).body.items;

    assert.deepEqual([hasVoted, myOptionIds], [true, null]);
  });

  test('the new account votes in other polls', async () => {
    const { newAccount } = await voteThenStartAfresh();
    const otherPoll = await staff.create('/staff/polls', newPoll());

    assert.equal((await vote(newAccount, otherPoll, 0)).status, 201);
  });

  test('signing in again gives no fresh quota', async () => {
    await atOnce(5, () => createReport(odette));
    await odette.delete('/me');
    const newAccount = await api.signIn('odette');

    assert.equal((await newAccount.post('/reports', reportForm())).status, 429);
  });

  test('the inboxes are announced as changed', async () => {
    const announced = [];
    api.app.changes.onChange((subject) => announced.push(subject));

    await odette.delete('/me');

    assert.deepEqual(announced, ['reports', 'ideas']);
  });
});
