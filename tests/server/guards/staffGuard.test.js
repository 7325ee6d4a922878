import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('staff guard', () => {
  async function statusesOfStaffRoutes(client) {
    const statuses = new Set();
    for (const { method, url } of api.routes) {
      if (!url.startsWith('/staff') || method === 'HEAD') continue;
      const { status } = await client[method.toLowerCase()](url.replace(/:\w+/g, randomUUID()));
      statuses.add(status);
    }
    return [...statuses];
  }

  test('every staff route gives a guest 401', async () => {
    assert.deepEqual(await statusesOfStaffRoutes(api.guest), [401]);
  });

  test('every staff route gives a resident 403', async () => {
    assert.deepEqual(await statusesOfStaffRoutes(await api.signIn('resident')), [403]);
  });
});
