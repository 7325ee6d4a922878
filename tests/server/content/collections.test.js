import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('collections', () => {
  const glass = { label: 'Glass', repeat: 'weekly', firstDay: '2027-01-07' };
  const coming = async () => (await api.guest.get('/collections')).body.items;
  let staff;
  beforeEach(async () => {
    api.clock.set(new Date('2027-03-04T09:00:00Z'));
    staff = await api.signIn('staff');
  });

  test('collections are listed from today to a year ahead', async () => {
    await staff.create('/staff/collections', glass);

    const items = await coming();

    assert.deepEqual([items[0].date, items.at(-1).date], ['2027-03-04', '2028-03-02']);
  });

  test("today ends at the village's midnight", async () => {
    await staff.create('/staff/collections', glass);

    api.clock.set(new Date('2027-03-04T23:30:00Z'));

    assert.equal((await coming())[0].date, '2027-03-11');
  });

  test('the days of several collections come by date', async () => {
    await staff.create('/staff/collections', glass);
    await staff.create('/staff/collections', {
      label: 'Bulky',
      repeat: 'listed',
      days: ['2027-03-08'],
    });

    const labels = (await coming()).slice(0, 3).map(({ label }) => label);

    assert.deepEqual(labels, ['Glass', 'Bulky', 'Glass']);
  });

  test('a moved day says where it came from', async () => {
    const { id, version } = await staff.create('/staff/collections', { ...glass, area: 'North' });
    const changes = [{ date: '2027-03-04', movedTo: '2027-03-06' }];

    await staff.patch(`/staff/collections/${id}`, { version, changes });

    const [next] = await coming();
    assert.deepEqual(next, {
      date: '2027-03-06',
      label: 'Glass',
      area: 'North',
      movedFrom: '2027-03-04',
    });
  });

  test('a cancelled day is left out', async () => {
    const changes = [{ date: '2027-03-04', movedTo: null }];

    await staff.create('/staff/collections', { ...glass, changes });

    assert.equal((await coming())[0].date, '2027-03-11');
  });
});
