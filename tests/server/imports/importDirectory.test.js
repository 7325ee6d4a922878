import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { importerOf, problemsOf, textFile, workbookFile } from '../../support/importFiles.js';
import { api } from '../../support/sharedApi.js';

describe('import directory', () => {
  const shops = { type: 'shop' };
  const bakery = {
    type: 'shop',
    name: 'Le Fournil',
    address: '3 rue Haute',
    phone: '02 61 91 00 01',
  };
  const stored = async () => (await api.guest.get('/directory')).body.items;
  let staff;
  let directory;
  beforeEach(async () => {
    staff = await api.signIn('staff');
    directory = importerOf(staff, 'directory');
  });

  test('a phone stored as a number gets its leading zero back', async () => {
    const file = workbookFile({
      Liste: [
        ['Nom', 'Téléphone'],
        ['Le Fournil', 261910001],
      ],
    });

    assert.equal((await directory.preview(file, shops)).items[0].phone, '02 61 91 00 01');
  });

  test('an address in several columns is put together', async () => {
    const file = textFile(
      'Nom;Numéro de rue;Rue;Code postal;Commune',
      'Le Fournil;3;rue Haute;14000;Caen',
    );

    assert.equal(
      (await directory.preview(file, shops)).items[0].address,
      '3 rue Haute, 14000 Caen',
    );
  });

  test('a position may have decimal commas', async () => {
    const file = textFile('Nom;Latitude;Longitude', 'Le Fournil;48,9172;-0,4836');

    const [{ lat, lng }] = (await directory.preview(file, shops)).items;

    assert.deepEqual([lat, lng], [48.9172, -0.4836]);
  });

  test('a bad phone, website or position is shown', async () => {
    const file = textFile(
      'Nom;Tél;Site web;Lat;Lon',
      'Le Fournil;voir mairie;javascript:go();48.9;',
    );

    const { problems } = await directory.preview(file, shops);

    assert.deepEqual(
      problems.map(({ code }) => code),
      ['bad_phone', 'bad_website', 'bad_position'],
    );
  });

  test('a bad phone leaves the stored one alone', async () => {
    await staff.create('/staff/directory', bakery);

    await directory.run(textFile('Nom;Adresse;Tél', 'Le Fournil;3 rue Haute;02 61 9 ?'), shops);

    assert.deepEqual(
      (await stored()).map(({ phone }) => phone),
      [bakery.phone],
    );
  });

  test('a file that names no type asks for one', async () => {
    const preview = await directory.preview(textFile('Nom;Type', 'Le Fournil;Boulangerie'));

    assert.deepEqual(problemsOf(preview), [{ row: null, code: 'missing_type' }]);
  });

  test('free words under Type become the category', async () => {
    const { items } = await directory.preview(
      textFile('Nom;Type', 'Le Fournil;Boulangerie'),
      shops,
    );

    assert.deepEqual([items[0].type, items[0].category], ['shop', 'Boulangerie']);
  });

  test("the chosen type does not replace a stored entry's own", async () => {
    await staff.create('/staff/directory', bakery);

    await directory.run(textFile('Nom;Horaires', 'Le Fournil;7 h'), { type: 'business' });

    assert.deepEqual(
      (await stored()).map(({ type, hours }) => [type, hours]),
      [['shop', '7 h']],
    );
  });

  for (const [address, action] of [
    ['3, RUE HAUTE', 'update'],
    ['3 rue Haute, 14000 Caen', 'update'],
    ['13 rue Haute', 'add'],
  ]) {
    test(`a namesake of the entry at 3 rue Haute, at ${address}, is an ${action}`, async () => {
      await staff.create('/staff/directory', bakery);

      const { items } = await directory.preview(
        textFile('Nom;Adresse', `LE FOURNIL;${address}`),
        shops,
      );

      assert.equal(items[0].action, action);
    });
  }

  test('two entries of one name are told apart by their positions', async () => {
    await directory.run(textFile('Nom;Lat;Lng', 'Relais;48.9;-0.4', 'Relais;48.8;-0.5'), shops);

    await directory.run(textFile('Nom;Lat;Lng;Horaires', 'Relais;48.8;-0.5;9 h'), shops);

    const hoursByLatitude = Object.fromEntries(
      (await stored()).map(({ lat, hours }) => [lat, hours]),
    );
    assert.deepEqual(hoursByLatitude, { 48.9: null, 48.8: '9 h' });
  });

  test('two confirmations at once make no duplicates', async () => {
    const items = Array.from({ length: 600 }, (_, index) => ({ ...bakery, name: `Shop ${index}` }));

    await Promise.all([directory.confirm(items), directory.confirm(items)]);

    assert.equal((await stored()).length, 600);
  });

  test('a confirmation may be larger than other requests', async () => {
    const description = 'a'.repeat(5000);
    const items = Array.from({ length: 100 }, (_, index) => ({
      ...shops,
      name: `Shop ${index}`,
      description,
    }));

    assert.deepEqual(await directory.confirm(items), { added: 100, updated: 0 });
  });
});
