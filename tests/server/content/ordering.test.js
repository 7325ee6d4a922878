import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('ordering', () => {
  let staff;
  beforeEach(async () => {
    staff = await api.signIn('staff');
  });

  async function addPages(...titles) {
    const pages = [];
    for (const title of titles) {
      pages.push(
        await staff.create('/staff/info', {
          kind: 'practical',
          theme: 'Waste',
          title,
          body: 'Text',
        }),
      );
    }
    return pages;
  }
  const reorder = (...pages) => staff.put('/staff/info/order', { ids: pages.map(({ id }) => id) });
  const publicTitles = async () =>
    (await api.guest.get('/info')).body.items.map(({ title }) => title);

  test('a new page goes last', async () => {
    await addPages('C', 'A', 'B');

    assert.deepEqual(await publicTitles(), ['C', 'A', 'B']);
  });

  test('reordering a filtered list leaves the other pages in their places', async () => {
    const [, b, , d] = await addPages('A', 'B', 'C', 'D');

    await reorder(d, b);

    assert.deepEqual(await publicTitles(), ['A', 'D', 'C', 'B']);
  });

  test('a reorder passes over repeated and deleted pages', async () => {
    const [a, b] = await addPages('A', 'B');

    await reorder({ id: randomUUID() }, b, b, a);

    assert.deepEqual(await publicTitles(), ['B', 'A']);
  });

  test('a form opened before a reorder does not undo it', async () => {
    const [a, b, c] = await addPages('A', 'B', 'C');
    await reorder(b, c, a);

    await staff.patch(`/staff/info/${a.id}`, { ...a, title: 'Edited' });

    assert.deepEqual(await publicTitles(), ['B', 'C', 'Edited']);
  });

  test('an edit of nothing but the order moves the page', async () => {
    const [, { id, version }] = await addPages('A', 'B');

    await staff.patch(`/staff/info/${id}`, { version, order: 0 });

    assert.deepEqual(await publicTitles(), ['B', 'A']);
  });

  test('residents get the emergency numbers in the order that staff chose', async () => {
    const vet = await staff.create('/staff/emergency', { label: 'Vet', number: '02 61 91 44 80' });
    const sea = await staff.create('/staff/emergency', { label: 'Sea rescue', number: '196' });

    await staff.put('/staff/emergency/order', { ids: [sea.id, vet.id] });

    const { body } = await api.guest.get('/emergency');
    assert.deepEqual(
      body.items.map(({ label }) => label),
      ['Sea rescue', 'Vet'],
    );
  });
});
