import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { village } from '../../../rules/village.js';
import { formOf } from '../../support/client.js';
import { letMinutesPass, pushesSettled } from '../../support/pushJobs.js';
import { api, service } from '../../support/sharedPushingApi.js';

describe('push personal', () => {
  const authorsPhone = { pushToken: 'phone-of-author', platform: 'android', language: 'en' };
  const staffPhone = { pushToken: 'phone-of-staff', platform: 'android' };
  const description = 'A hole outside my door';
  let author;
  let staff;
  beforeEach(async () => {
    author = await api.signIn('resident');
    staff = await api.signIn('staff');
    await author.put('/devices', authorsPhone);
    await staff.put('/devices', staffPhone);
  });

  function sendReport() {
    const fields = { draftId: randomUUID(), category: 'road', description, ...village.centre };
    return author.create('/reports', formOf(fields));
  }

  const answer = ({ id }) =>
    staff.create(`/staff/reports/${id}/updates`, { message: 'On Monday.' });

  async function messagesTo({ pushToken }) {
    await pushesSettled(api);
    const messages = service.pushes.map(({ body }) => JSON.parse(body).message);
    return messages.filter(({ token }) => token === pushToken);
  }

  const dataSentTo = async (phone) => (await messagesTo(phone)).map(({ data }) => data);

  /** Leaves a push to staff and one to the author waiting for their second try. */
  async function answerReportDuringOutage() {
    service.answerPush = () => ({ status: 429 });
    await answer(await sendReport());
    await pushesSettled(api);
    service.reset();
  }

  async function countPushesLater(minutes = 2) {
    await letMinutesPass(api, minutes);
    return {
      author: (await messagesTo(authorsPhone)).length,
      staff: (await messagesTo(staffPhone)).length,
    };
  }

  test('staff are told of a new report', async () => {
    const { id } = await sendReport();

    assert.deepEqual(await dataSentTo(staffPhone), [{ staffReportId: id }]);
  });

  test('the author is told that a report was answered', async () => {
    const report = await sendReport();

    await answer(report);

    assert.deepEqual(await dataSentTo(authorsPhone), [{ reportId: report.id }]);
  });

  test('the author is told that an idea was answered', async () => {
    const idea = { title: 'A bench', text: 'By the pond, under the lime tree.', theme: 'other' };
    const { id } = await author.create('/ideas', { ...idea, draftId: randomUUID() });

    await staff.patch(`/staff/ideas/${id}`, { status: 'accepted', staffReply: 'In spring.' });

    assert.deepEqual(await dataSentTo(authorsPhone), [{ ideaId: id }]);
  });

  test("a personal push is a fixed sentence in the phone's language", async () => {
    await answer(await sendReport());

    const [{ notification }] = await messagesTo(authorsPhone);

    const body = 'The town hall has answered your report.';
    assert.deepEqual(notification, { title: village.name, body });
  });

  test('a phone that changes its language is written to in the new one', async () => {
    await author.put('/devices', { ...authorsPhone, language: 'fr' });
    await answer(await sendReport());

    const [{ notification }] = await messagesTo(authorsPhone);

    assert.equal(notification.body, 'La mairie a répondu à votre signalement.');
  });

  test('a waiting push does not go to a phone that has since signed out', async () => {
    await answerReportDuringOutage();

    await author.delete('/auth/session');

    assert.deepEqual(await countPushesLater(), { author: 0, staff: 1 });
  });

  test('a waiting push does not go to a phone that someone else now uses', async () => {
    await answerReportDuringOutage();

    await (await api.signIn('neighbour')).put('/devices', authorsPhone);

    assert.deepEqual(await countPushesLater(), { author: 0, staff: 1 });
  });

  test('a waiting push does not go to someone who is no longer staff', async () => {
    await answerReportDuringOutage();

    await api.sql`update users set role = 'resident'`;

    assert.deepEqual(await countPushesLater(), { author: 1, staff: 0 });
  });

  test('a waiting push does not go to a deleted account', async () => {
    await answerReportDuringOutage();

    await author.delete('/me');

    assert.deepEqual(await countPushesLater(), { author: 0, staff: 1 });
  });

  test('a personal push is given up after three days', async () => {
    await answerReportDuringOutage();

    assert.deepEqual(await countPushesLater(4 * 24 * 60), { author: 0, staff: 0 });
  });

  test('jobs hold no push token, user or text', async () => {
    await answerReportDuringOutage();

    const jobs = JSON.stringify(await api.sql`select * from pgboss.job, deliveries`);

    assert.match(jobs, /push-android/);
    assert.doesNotMatch(jobs, RegExp(`phone-of|${author.user.id}|${staff.user.id}|hole|Monday`));
  });
});
