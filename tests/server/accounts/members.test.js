import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { inLockOrder } from '../../support/inLockOrder.js';
import { runScript } from '../../support/runScript.js';
import { api } from '../../support/sharedApi.js';

describe('members', () => {
  let clerk, deputy;
  beforeEach(async () => {
    clerk = await api.signIn('staff');
    deputy = await api.signIn('deputy');
  });

  const nameDeputy = (code = deputy.user.code) => clerk.post('/staff/members', { code });
  const remove = (by, { user }) => by.delete(`/staff/members/${user.id}`);
  const isStaff = async (client) => (await client.get('/staff/members')).status === 200;

  test('the list holds staff alone, by code and name', async () => {
    const { id, code, displayName } = clerk.user;

    assert.deepEqual((await clerk.get('/staff/members')).body.items, [{ id, code, displayName }]);
  });

  test('staff name a colleague by a code typed any way', async () => {
    const code = deputy.user.code.toLowerCase();

    await nameDeputy(` ${code.slice(0, 4)} - ${code.slice(4)}`);

    assert.equal(await isStaff(deputy), true);
  });

  test('an unknown code is refused', async () => {
    const { status, body } = await nameDeputy('00000000');

    assert.deepEqual([status, body.error.code], [404, 'unknown_code']);
  });

  test('a removed role stops working on the next request', async () => {
    await nameDeputy();

    await remove(clerk, deputy);

    assert.equal((await deputy.get('/staff/members')).status, 403);
  });

  test('the last staff member cannot be removed', async () => {
    const { status, body } = await remove(clerk, clerk);

    assert.deepEqual([status, body.error.code], [409, 'last_staff']);
  });

  test('two who remove each other at once leave one', async () => {
    await nameDeputy();

    await inLockOrder(api.sql, 'users', [() => remove(clerk, deputy), () => remove(deputy, clerk)]);

    assert.deepEqual([await isStaff(clerk), await isStaff(deputy)], [true, false]);
  });

  describe('npm run staff', () => {
    const run = (...args) =>
      runScript(['server/members/command.js', ...args], { DATABASE_URL: api.databaseUrl });

    test('add gives the role', async () => {
      await run('add', deputy.user.code);

      assert.equal(await isStaff(deputy), true);
    });

    test('remove takes the role, even from the last member', async () => {
      await run('remove', clerk.user.code);

      assert.equal(await isStaff(clerk), false);
    });

    test('list prints codes and names', async () => {
      assert.equal((await run('list')).stdout, `${clerk.user.code} ${clerk.user.displayName}\n`);
    });

    test('an unknown code fails with one line', async () => {
      const { exitCode, stderr } = await run('add', '0000');

      assert.deepEqual([exitCode, stderr], [1, 'No account has the code 0000.\n']);
    });

    test('a missing code prints the usage', async () => {
      assert.match((await run('add')).stderr, /^Usage: npm run staff/);
    });
  });
});
