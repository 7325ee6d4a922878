import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { inLockOrder } from '../../support/inLockOrder.js';
import { inDays, newPoll, optionsNamed, vote } from '../../support/polls.js';
import { api } from '../../support/sharedApi.js';

describe('poll editing', () => {
  const otherOptions = optionsNamed('Monday', 'Tuesday');
  let staff, resident, poll;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    resident = await api.signIn('resident');
    poll = await staff.create('/staff/polls', newPoll());
  });

  /** Sends every field, as the editor does. */
  const edit = (changes) => staff.patch(`/staff/polls/${poll.id}`, { ...poll, ...changes });

  test('options can change before the first vote', async () => {
    const { body } = await edit({ options: otherOptions });

    assert.deepEqual(
      body.options.map(({ label }) => label),
      ['Monday', 'Tuesday'],
    );
  });

  test('an edit that names only the closing time keeps the options', async () => {
    const changes = { version: poll.version, closesAt: inDays(9) };

    const { body } = await staff.patch(`/staff/polls/${poll.id}`, changes);

    assert.deepEqual(body.options, poll.options);
  });

  test('the second of two edits of one version is a conflict', async () => {
    await edit({ question: 'First' });

    assert.equal((await edit({ question: 'Second' })).body.error.code, 'edit_conflict');
  });

  test('a vote on a question that has since been reworded is refused', async () => {
    await edit({ question: 'Which day does not suit the market?' });

    assert.equal((await vote(resident, poll, 0)).status, 400);
  });

  const frozen = { question: 'Other', options: otherOptions, multiple: true, opensAt: inDays(1) };
  for (const [field, value] of Object.entries(frozen)) {
    test(`${field} cannot change after the first vote`, async () => {
      await vote(resident, poll, 0);

      assert.equal((await edit({ [field]: value })).body.error.code, 'poll_has_votes');
    });
  }

  test('changing the closing time keeps the votes', async () => {
    const { body: voted } = await vote(resident, poll, 0);
    const closesAt = inDays(14);

    const { body } = await edit({ closesAt });

    assert.deepEqual([body.closesAt, body.results], [closesAt, voted.results]);
  });

  test('the closing time cannot move into the past', async () => {
    api.clock.advance({ days: 2 });

    const { body } = await edit({ closesAt: inDays(1) });

    assert.deepEqual(body.error.fields, { closesAt: 'inThePast' });
  });

  test('a closed poll does not reopen', async () => {
    api.clock.advance({ days: 8 });

    assert.equal((await edit({ closesAt: inDays(14) })).body.error.code, 'poll_closed');
  });

  test('an edit of the options just behind the first vote is refused', async () => {
    const [voted, edited] = await inLockOrder(api.sql, 'polls', [
      () => vote(resident, poll, 2),
      () => edit({ options: otherOptions }),
    ]);

    assert.deepEqual([voted.status, edited.status], [201, 409]);
  });

  test('a vote just behind an edit of the options is refused', async () => {
    const [edited, voted] = await inLockOrder(api.sql, 'polls', [
      () => edit({ options: otherOptions }),
      () => vote(resident, poll, 2),
    ]);

    assert.deepEqual([edited.status, voted.status], [200, 400]);
  });

  test('a vote just behind the closing is refused', async () => {
    const [, voted] = await inLockOrder(api.sql, 'polls', [
      () => staff.post(`/staff/polls/${poll.id}/close`),
      () => vote(resident, poll, 0),
    ]);

    assert.equal(voted.body.error.code, 'poll_not_open');
  });
});
