import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { inDays, newPoll, vote } from '../../support/polls.js';
import { api } from '../../support/sharedApi.js';

describe('poll votes', () => {
  let staff, resident, poll;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    resident = await api.signIn('resident');
    poll = await staff.create('/staff/polls', newPoll());
  });

  const seenBy = async (client, { id } = poll) => (await client.get(`/polls/${id}`)).body;
  const percentsOf = ({ results }) => results.options.map(({ percent }) => percent);
  const countsOf = ({ results }) => results.options.map(({ count }) => count);

  test('a vote answers with the poll as its voter then reads it', async () => {
    await vote(staff, poll, 0);

    const { status, body } = await vote(resident, poll, 1);

    assert.deepEqual([status, body], [201, await seenBy(resident)]);
  });

  test('a voter who comes back finds their choice', async () => {
    await vote(resident, poll, 1);

    const { hasVoted, myOptionIds } = await seenBy(resident);

    assert.deepEqual([hasVoted, myOptionIds], [true, [poll.options[1].id]]);
  });

  test('percentages are whole numbers', async () => {
    await vote(resident, poll, 0);
    await vote(staff, poll, 1);
    await vote(await api.signIn('neighbour'), poll, 1);

    assert.deepEqual(percentsOf(await seenBy(resident)), [33, 67, 0]);
  });

  test('percentages of a multiple choice are of voters', async () => {
    const multiple = await staff.create('/staff/polls', newPoll({ multiple: true }));
    await vote(resident, multiple, 2, 0);
    await vote(staff, multiple, 0);

    assert.deepEqual(percentsOf(await seenBy(resident, multiple)), [100, 0, 50]);
  });

  test('results are withheld from a resident who has not voted', async () => {
    await vote(staff, poll, 0);

    assert.equal((await seenBy(resident)).results, null);
  });

  test("a voter's list is never served to a guest", async () => {
    await vote(resident, poll, 0);
    await resident.get('/polls');

    const [{ myOptionIds, results }] = (await api.guest.get('/polls')).body.items;

    assert.deepEqual([myOptionIds, results], [null, null]);
  });

  test('anyone sees the results of a closed poll', async () => {
    await vote(resident, poll, 2);
    api.clock.advance({ days: 8 });

    assert.deepEqual(countsOf(await seenBy(api.guest)), [0, 0, 1]);
  });

  test('a vote changes nothing that staff see but the totals', async () => {
    const { body: voted } = await vote(resident, poll, 2);

    const { body } = await staff.get(`/staff/polls/${poll.id}`);

    assert.deepEqual(body, { ...poll, results: voted.results });
  });

  test('a guest cannot vote', async () => {
    assert.equal((await vote(api.guest, poll, 0)).status, 401);
  });

  test('a second vote is refused', async () => {
    await vote(resident, poll, 0);

    const { status, body } = await vote(resident, poll, 1);

    assert.deepEqual([status, body.error.code], [409, 'already_voted']);
  });

  test('20 votes at once by one resident count once', async () => {
    await Promise.all(Array.from({ length: 20 }, () => vote(resident, poll, 0)));

    assert.deepEqual(countsOf(await seenBy(resident)), [1, 0, 0]);
  });

  test('30 residents who vote at once are all counted', async () => {
    const voters = await Promise.all(Array.from({ length: 30 }, (_, n) => api.signIn(`voter${n}`)));

    await Promise.all(voters.map((voter, n) => vote(voter, poll, n % 3)));

    assert.deepEqual(countsOf(await seenBy(staff)), [10, 10, 10]);
  });

  test('a vote before the poll opens is refused', async () => {
    const scheduled = await staff.create('/staff/polls', newPoll({ opensAt: inDays(1) }));

    assert.equal((await vote(resident, scheduled, 0)).body.error.code, 'poll_not_open');
  });

  test('a vote after the poll closes is refused', async () => {
    api.clock.set(poll.closesAt);

    assert.equal((await vote(resident, poll, 0)).body.error.code, 'poll_not_open');
  });

  test("a vote for another poll's option is refused", async () => {
    const { options } = await staff.create('/staff/polls', newPoll());

    const { body } = await vote(resident, { id: poll.id, options }, 0);

    assert.deepEqual(body.error.fields, { optionIds: 'invalid' });
  });

  test('two options of a single choice are refused', async () => {
    const { body } = await vote(resident, poll, 0, 1);

    assert.deepEqual(body.error.fields, { optionIds: 'tooMany:1' });
  });

  test('one option named twice is refused', async () => {
    const multiple = await staff.create('/staff/polls', newPoll({ multiple: true }));

    const { body } = await vote(resident, multiple, 0, 0);

    assert.deepEqual(body.error.fields, { optionIds: 'repeated' });
  });
});
