import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('town hall', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const editFirstVersion = (fields) => staff.patch('/staff/town-hall', { version: 1, ...fields });

  test('the card starts blank', async () => {
    const { body } = await api.guest.get('/town-hall');

    assert.deepEqual(body, { version: 1, phone: null, email: null, address: null, hours: null });
  });

  test('residents see an edit of the card at once', async () => {
    await api.guest.get('/town-hall');

    await editFirstVersion({ phone: '02 61 91 40 00' });

    assert.equal((await api.guest.get('/town-hall')).body.phone, '02 61 91 40 00');
  });

  test('an edit of the card keeps the fields that it does not name', async () => {
    const { version } = (await editFirstVersion({ hours: 'Mornings' })).body;

    const { body } = await staff.patch('/staff/town-hall', { version, address: '1 Grande Rue' });

    assert.equal(body.hours, 'Mornings');
  });

  test('of two first edits sent at once, one is a conflict', async () => {
    const answers = await Promise.all(
      ['Mornings', 'Evenings'].map((hours) => editFirstVersion({ hours })),
    );

    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  });

  test('a mistyped email address is refused', async () => {
    const { body } = await editFirstVersion({ email: 'mairie.example.org' });

    assert.deepEqual(body.error.fields, { email: 'invalid' });
  });
});
