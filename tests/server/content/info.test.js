import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('info pages', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  const procedure = { kind: 'procedure', theme: 'Papers', title: 'Passport', body: 'Book first.' };

  test('residents get the steps of a procedure as they were typed', async () => {
    const steps = ['Fill in the form, "signed"', 'Bring {two} photos', 'NULL'];
    await staff.create('/staff/info', { ...procedure, steps });

    const { body } = await api.guest.get('/info');

    assert.deepEqual(body.items[0].steps, steps);
  });

  test('a javascript: link to a form is refused', async () => {
    const { body } = await staff.post('/staff/info', {
      ...procedure,
      formUrl: 'javascript:alert(1)',
    });

    assert.deepEqual(body.error.fields, { formUrl: 'link' });
  });

  test('a blank step is refused at its position', async () => {
    const { body } = await staff.post('/staff/info', { ...procedure, steps: ['Book', ' '] });

    assert.deepEqual(body.error.fields, { 'steps.1': 'required' });
  });
});
