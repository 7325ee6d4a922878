import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { inDays, newPoll, optionsNamed, vote } from '../../support/polls.js';
import { api } from '../../support/sharedApi.js';

describe('polls', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const createPoll = (fields) => staff.create('/staff/polls', newPoll(fields));

  async function questionsAt(client, path) {
    const { body } = await client.get(path);
    return body.items.map(({ question }) => question);
  }

  test('a poll with no opening time opens at once', async () => {
    assert.equal((await createPoll()).state, 'open');
  });

  test('a poll that would already be closed is refused', async () => {
    const { body } = await staff.post('/staff/polls', newPoll({ closesAt: inDays(-1) }));

    assert.deepEqual(body.error.fields, { closesAt: 'inThePast' });
  });

  test('labels come back as they were typed', async () => {
    const labels = ['NULL', 'Oui, "bien sûr"', '{a\\b}'];

    const { options } = await createPoll({ options: optionsNamed(...labels) });

    assert.deepEqual(
      options.map(({ label }) => label),
      labels,
    );
  });

  test('open polls are listed by closing time, above the closed ones', async () => {
    await createPoll({ question: 'Closed long ago', closesAt: inDays(1) });
    await createPoll({ question: 'Closes later', closesAt: inDays(9) });
    await createPoll({ question: 'Just closed', closesAt: inDays(2) });
    await createPoll({ question: 'Closes soon', closesAt: inDays(4) });
    api.clock.advance({ days: 3 });

    const questions = await questionsAt(api.guest, '/polls');

    assert.deepEqual(questions, ['Closes soon', 'Closes later', 'Just closed', 'Closed long ago']);
  });

  test('a scheduled poll is listed for staff alone', async () => {
    await createPoll({ question: 'Tomorrow', opensAt: inDays(1) });

    assert.deepEqual(await questionsAt(api.guest, '/polls'), []);
    assert.deepEqual(await questionsAt(staff, '/staff/polls'), ['Tomorrow']);
  });

  test('a scheduled poll cannot be read by its id', async () => {
    const { id } = await createPoll({ opensAt: inDays(1) });

    assert.equal((await api.guest.get(`/polls/${id}`)).status, 404);
  });

  test('one draft saved five times at once creates one poll', async () => {
    const draft = newPoll({ draftId: randomUUID() });

    const answers = await Promise.all(
      Array.from({ length: 5 }, () => staff.post('/staff/polls', draft)),
    );

    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 200, 201]);
  });

  test('a draft saved again keeps the votes cast meanwhile', async () => {
    const draft = newPoll({ draftId: randomUUID() });
    await vote(staff, await staff.create('/staff/polls', draft), 0);

    const { results } = await staff.create('/staff/polls', draft);

    assert.equal(results.voteCount, 1);
  });

  test('a draft corrected after a lost answer becomes an edit', async () => {
    const draftId = randomUUID();
    await createPoll({ draftId });

    await createPoll({ draftId, question: 'Corrected' });

    assert.deepEqual(await questionsAt(api.guest, '/polls'), ['Corrected']);
  });

  test('a poll that has votes can be deleted', async () => {
    const poll = await createPoll();
    await vote(staff, poll, 0);

    await staff.delete(`/staff/polls/${poll.id}`);

    assert.deepEqual(await questionsAt(api.guest, '/polls'), []);
  });

  test('staff close a poll now', async () => {
    const { id } = await createPoll();

    assert.equal((await staff.create(`/staff/polls/${id}/close`)).state, 'closed');
  });

  test('closing a poll again changes nothing', async () => {
    const { id } = await createPoll();
    const closed = await staff.create(`/staff/polls/${id}/close`);

    assert.deepEqual(await staff.create(`/staff/polls/${id}/close`), closed);
  });

  test('a poll that has not opened cannot be closed', async () => {
    const { id } = await createPoll({ opensAt: inDays(1) });

    assert.equal((await staff.post(`/staff/polls/${id}/close`)).body.error.code, 'poll_not_open');
  });
});
