import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('directory', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const bakery = { type: 'shop', name: 'Fournil' };

  test('entries are sorted by name, whatever its case or accents', async () => {
    for (const name of ['Zinguerie', 'Épicerie', 'atelier']) {
      await staff.create('/staff/directory', { type: 'shop', name });
    }

    const { body } = await api.guest.get('/directory');

    assert.deepEqual(
      body.items.map(({ name }) => name),
      ['atelier', 'Épicerie', 'Zinguerie'],
    );
  });

  test('a javascript: website is refused', async () => {
    const { body } = await staff.post('/staff/directory', {
      ...bakery,
      website: 'javascript:alert(1)',
    });

    assert.deepEqual(body.error.fields, { website: 'link' });
  });

  test('half a pin is refused', async () => {
    const { body } = await staff.post('/staff/directory', { ...bakery, lat: 48.9 });

    assert.deepEqual(body.error.fields, { lat: 'halfPin' });
  });

  test('an edit clears a field that is left blank', async () => {
    const { id, version } = await staff.create('/staff/directory', { ...bakery, hours: '7 – 19' });

    const { body } = await staff.patch(`/staff/directory/${id}`, { version, hours: '' });

    assert.equal(body.hours, null);
  });
});
