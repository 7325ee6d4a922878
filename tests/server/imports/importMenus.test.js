import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { importerOf, problemsOf, textFile } from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('import menus', () => {
  const school = { school: 'Prévert' };
  const byDay = (...rows) =>
    textFile('Date;Entrée;Plat;Légumes;Laitage;Dessert;Allergènes', ...rows);
  const byDish = (...rows) =>
    textFile('menuDate;menuRepasType;menuPlatType;menuPlatNom;menuPlatAllergene', ...rows);
  const monday = '2027-03-01;Radis;Colin;Riz;Brie;Pomme;poisson, lait';
  const stored = () => api.sql`select * from menus order by date`;
  let staff;
  let menus;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    menus = importerOf(staff, 'menus');
  });

  test('the side joins the main and the cheese joins the dessert', async () => {
    const { items } = await menus.preview(byDay(monday), school);

    assert.deepEqual(items, [
      {
        school: 'Prévert',
        date: '2027-03-01',
        starter: 'Radis',
        main: 'Colin, Riz',
        dessert: 'Brie, Pomme',
        allergens: ['fish', 'milk'],
        action: 'add',
      },
    ]);
  });

  test('a preview stores nothing', async () => {
    await menus.preview(byDay(monday), school);

    assert.equal((await stored()).length, 0);
  });

  test("a lunch's allergens cover its bread, but not the afternoon snack", async () => {
    const file = byDish(
      '2027-03-01;déjeuner;plat principal;Omelette;"[""Oeufs"",""Celeri""]"',
      '2027-03-01;déjeuner;pain;Baguette;Gluten',
      '2027-03-01;goûter;dessert;Yaourt;Lait',
    );

    const [{ main, allergens }] = (await menus.preview(file, school)).items;

    assert.deepEqual([main, allergens], ['Omelette', ['gluten', 'eggs', 'celery']]);
  });

  test('a date written once stands for the dishes under it', async () => {
    const file = byDish('2027-03-01;déjeuner;plat;Omelette;', ';;dessert;Flan;');

    assert.equal((await menus.preview(file, school)).items[0].dessert, 'Flan');
  });

  test('an unknown allergen is shown and leaves its whole day out', async () => {
    const file = byDish('2027-03-01;midi;plat;Omelette;œufs', '2027-03-01;midi;dessert;Tarte;kiwi');

    const preview = await menus.preview(file, school);

    assert.deepEqual(preview.items, []);
    assert.deepEqual(problemsOf(preview), [
      { row: 3, code: 'unknown_allergen', field: 'allergens', value: 'kiwi' },
    ]);
  });

  test('every column of allergens counts', async () => {
    const file = textFile(
      'Date;Plat;Allergènes du plat;Dessert;Allergènes du dessert',
      '2027-03-01;Colin;poisson;Flan;lait et traces de fruits à coque',
    );

    const [{ allergens }] = (await menus.preview(file, school)).items;

    assert.deepEqual(allergens, ['fish', 'milk', 'nuts']);
  });

  test('allergens may be ticked in a column each', async () => {
    const file = textFile('Date;Plat;Gluten;Œufs;Lait', '2027-03-01;Omelette;;X;non');

    assert.deepEqual((await menus.preview(file, school)).items[0].allergens, ['eggs']);
  });

  test('a symbol in place of an allergen is not taken for none', async () => {
    const { problems } = await menus.preview(byDish('2027-03-01;midi;plat;Mafé;🥜'), school);

    assert.equal(problems[0].code, 'unknown_allergen');
  });

  test('numbered columns of one course are all served', async () => {
    const file = textFile('Date;Plat 1;Plat 2;Dessert', '2027-03-01;Colin;Lentilles;Flan');

    assert.equal((await menus.preview(file, school)).items[0].main, 'Colin, Lentilles');
  });

  test('a closed day is no menu', async () => {
    const file = byDay(
      '2027-03-01;;FÉRIÉ;;;;',
      '2027-03-02;;;;;;',
      '2027-03-03;;Poulet de la ferme;;;;',
    );

    const { items, skipped } = await menus.preview(file, school);

    assert.deepEqual([items.map(({ date }) => date), skipped.closed], [['2027-03-03'], 2]);
  });

  test('a second, different row for one day is a problem', async () => {
    const preview = await menus.preview(byDay(monday, '2027-03-01;;Rôti;;;;'), school);

    assert.deepEqual(problemsOf(preview), [{ row: 3, code: 'conflicting_row', value: '2' }]);
  });

  test('a day that does not exist is a problem with its row number', async () => {
    const preview = await menus.preview(byDay('', '30/02/2027;;Rôti;;;;'), school);

    assert.deepEqual(problemsOf(preview), [
      { row: 3, code: 'bad_date', field: 'date', value: '30/02/2027' },
    ]);
  });

  for (const dates of [
    ['03/01/2027', '03/15/2027'],
    ['03/01/2027', '03/02/2027', '03/04/2027'],
  ]) {
    test(`${dates.join(', ')} show a file to be month-first, and nothing is read`, async () => {
      const file = byDay(...dates.map((date) => `${date};;Rôti;;;;`));

      const { items, problems } = await menus.preview(file, school);

      assert.deepEqual([items, problems[0].code], [[], 'month_first_dates']);
    });
  }

  test('a missing date column and school are both named', async () => {
    const preview = await menus.preview(textFile('Quand;Plat;Dessert', '2027-03-01;Rôti;Flan'));

    assert.deepEqual(problemsOf(preview), [
      { row: null, code: 'missing_column', field: 'date' },
      { row: null, code: 'missing_school' },
    ]);
  });

  test('a picked column feeds its field', async () => {
    const file = textFile('Quand;Plat;Dessert', '2027-03-01;Rôti;Flan');

    const { items } = await menus.preview(file, { ...school, columns: '{"date":"Quand"}' });

    assert.equal(items[0].date, '2027-03-01');
  });

  test('a school spelled another way is the same school', async () => {
    await menus.run(byDay(monday), school);

    await menus.run(byDay(monday, '2027-03-02;;Rôti;;;;'), { school: 'PREVERT' });

    assert.deepEqual(
      (await stored()).map((menu) => menu.school),
      ['Prévert', 'Prévert'],
    );
  });

  test('a column that the file lacks leaves stored values alone', async () => {
    await menus.run(byDay(monday), school);

    await menus.run(textFile('Date;Plat', '2027-03-01;Lieu'), school);

    const [{ starter, main, allergens }] = await stored();
    assert.deepEqual([starter, main, allergens], ['Radis', 'Lieu', ['fish', 'milk']]);
  });

  test('new dishes that keep the old allergens are pointed out', async () => {
    await menus.run(byDay(monday), school);

    const { problems } = await menus.preview(textFile('Date;Plat', '2027-03-01;Lieu'), school);

    assert.deepEqual(
      problems.map(({ code }) => code),
      ['allergens_kept'],
    );
  });

  test('an empty cell clears the stored value', async () => {
    await menus.run(byDay(monday), school);

    await menus.run(byDay('2027-03-01;;Lieu;;;;'), school);

    assert.equal((await stored())[0].starter, null);
  });

  test('only a menu that changes gets a new version', async () => {
    await menus.run(byDay(monday, '2027-03-02;;Rôti;;;;'), school);

    await menus.run(byDay(monday, '2027-03-02;;Lieu;;;;'), school);

    assert.deepEqual(
      (await stored()).map(({ version }) => version),
      [1, 2],
    );
  });

  test('a confirmation with one bad item stores none', async () => {
    const items = [
      { ...school, date: '2027-03-01', main: 'Rôti' },
      { ...school, date: '2027-03-02' },
    ];

    const { body } = await staff.post('/staff/imports/menus/confirm', { items });

    assert.deepEqual(body.error.fields, { 'items.1.main': 'required' });
    assert.equal((await stored()).length, 0);
  });
});
