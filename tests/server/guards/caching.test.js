import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { newPoll, vote } from '../../support/polls.js';
import { api } from '../../support/sharedApi.js';
import { httpRoutesOf, send, validRequest } from '../../support/validRequests.js';

const mayBeStored = ({ headers }) => !headers.get('cache-control')?.includes('no-store');

async function addVoter() {
  const [resident, staff] = await Promise.all([api.signIn('resident'), api.signIn('staff')]);
  await vote(resident, await staff.create('/staff/polls', newPoll()), 0);
  return resident;
}

describe('caching', () => {
  test('an answer may be stored only if a guest gets the same', async () => {
    const leaks = [];

    for (const route of httpRoutesOf(api).filter(({ method }) => method === 'GET')) {
      const { client, input } = await validRequest(api, route);
      const answer = await send(client, route, input);
      const { body } = await send(api.guest, route, input);
      if (mayBeStored(answer) && !isDeepStrictEqual(answer.body, body)) leaks.push(route.url);
    }

    assert.deepEqual(leaks, []);
  });

  test("a voter's list of polls may not be stored", async () => {
    const voter = await addVoter();

    assert.equal(mayBeStored(await voter.get('/polls')), false);
  });

  test('a guest who reads the polls just after a voter sees neither choice nor results', async () => {
    await (await addVoter()).get('/polls');

    const [{ myOptionIds, results }] = (await api.guest.get('/polls')).body.items;

    assert.deepEqual([myOptionIds, results], [null, null]);
  });

  test('a refusal may not be stored', async () => {
    assert.equal(mayBeStored(await api.guest.get('/news?cursor=none')), false);
  });
});
