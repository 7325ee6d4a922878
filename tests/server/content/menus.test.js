import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { api } from '../../support/sharedApi.js';

describe('menus', () => {
  let staff;
  beforeEach(async () => {
    api.clock.set('2027-03-03T12:00:00+01:00');
    staff = await api.signIn('staff');
  });

  const MONDAY = '2027-03-01';
  const FRIDAY = '2027-03-05';
  const SUNDAY = '2027-03-07';
  const NEXT_MONDAY = '2027-03-08';
  const menu = { school: 'Tilleuls', date: MONDAY, main: 'Gratin' };
  const toNextWeek = { school: 'Tilleuls', fromWeek: FRIDAY, toWeek: NEXT_MONDAY };

  const addMenu = (fields) => staff.create('/staff/menus', { ...menu, ...fields });
  const listed = async (field, path) =>
    (await staff.get(path)).body.items.map((item) => item[field]);

  test('any day names its week', async () => {
    for (const date of [MONDAY, FRIDAY, NEXT_MONDAY]) await addMenu({ date });

    assert.deepEqual(await listed('date', `/menus?week=${SUNDAY}`), [MONDAY, FRIDAY]);
  });

  test('the current week turns at midnight in the village', async () => {
    for (const date of [FRIDAY, NEXT_MONDAY]) await addMenu({ date });

    api.clock.set(`${SUNDAY}T23:30:00Z`);

    assert.deepEqual(await listed('date', '/menus?school=&week='), [NEXT_MONDAY]);
  });

  test('naming a school leaves out the others', async () => {
    for (const school of ['Tilleuls', 'Moulin']) await addMenu({ school });

    assert.deepEqual(await listed('school', '/menus?school=Moulin'), ['Moulin']);
  });

  test('the schools are those with recent or coming menus', async () => {
    await addMenu({ school: 'Closed', date: '2026-06-01' });
    await addMenu({ school: 'On holiday', date: '2027-02-12' });
    await addMenu({ school: 'New', date: '2027-09-02' });

    assert.deepEqual((await api.guest.get('/menus')).body.schools, ['New', 'On holiday']);
  });

  test('a menu for the weekend is refused', async () => {
    const { body } = await staff.post('/staff/menus', { ...menu, date: SUNDAY });

    assert.deepEqual(body.error.fields, { date: 'weekend' });
  });

  test('a school typed in another case is the same school', async () => {
    await addMenu();

    assert.equal((await addMenu({ school: 'tilleuls', date: FRIDAY })).school, 'Tilleuls');
  });

  test('a week that is not a date is refused', async () => {
    const { body } = await api.guest.get('/menus?week=2027-02-30');

    assert.deepEqual(body.error.fields, { week: 'invalid' });
  });

  test('a second menu for one school and day is a conflict', async () => {
    await addMenu();

    const { status, body } = await staff.post('/staff/menus', menu);

    assert.deepEqual([status, body.error.code], [409, 'duplicate']);
  });

  test('the staff list starts four weeks ago', async () => {
    for (const date of ['2027-01-29', '2027-02-01', NEXT_MONDAY]) await addMenu({ date });

    assert.deepEqual(await listed('date', '/staff/menus'), ['2027-02-01', NEXT_MONDAY]);
  });

  test('a copied week keeps each menu on its weekday', async () => {
    for (const date of [MONDAY, FRIDAY]) await addMenu({ date });

    await staff.post('/staff/menus/copy', toNextWeek);

    assert.deepEqual(await listed('date', `/menus?week=${NEXT_MONDAY}`), [
      NEXT_MONDAY,
      '2027-03-12',
    ]);
  });

  test('a copy never overwrites a menu', async () => {
    await addMenu();
    await addMenu({ date: NEXT_MONDAY, main: 'Couscous' });

    await staff.post('/staff/menus/copy', toNextWeek);

    assert.deepEqual(await listed('main', `/menus?week=${NEXT_MONDAY}`), ['Couscous']);
  });

  test('a copy says how many days it copied and skipped', async () => {
    for (const date of [MONDAY, '2027-03-02', FRIDAY, NEXT_MONDAY]) await addMenu({ date });

    const { body } = await staff.post('/staff/menus/copy', toNextWeek);

    assert.deepEqual(body, { copied: 2, skipped: 1 });
  });

  test('a week can be copied to another school', async () => {
    await addMenu();

    await staff.post('/staff/menus/copy', { ...toNextWeek, toWeek: MONDAY, toSchool: 'Moulin' });

    assert.deepEqual(await listed('main', '/menus?school=Moulin'), ['Gratin']);
  });
});
