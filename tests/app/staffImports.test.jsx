import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from '../../rules/days';
import { MAX_IMPORT_BYTES } from '../../rules/imports';
import { schoolWeekOf } from '../../utils/canteenWeek';
import { calendarFile, textFile } from '../support/importFiles';
import { dayIn, itemsAt, offerFile } from './support/clerk';
import { choose, tap, type } from './support/gestures';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);
beforeEach(() => phone.signIn('staff'));

const monday = schoolWeekOf(dayIn(0));
const tuesday = addDays(monday, 1);

const calendarOf = (title, day) =>
  calendarFile(['UID:1', `SUMMARY:${title}`, `DTSTART;VALUE=DATE:${day.replaceAll('-', '')}`]);

async function pickFile(kind, content, size) {
  await phone.open(`/staff/import/${kind}`);
  offerFile(phone, 'export', content, size);
  await tap('Pick a file');
}

async function publish() {
  await tap('Publish');
  await screen.findByText(/^Published: /);
}

describe('the preview of a file of menus', () => {
  beforeEach(async () => {
    await api.staff.create('/staff/menus', { school: 'Elms', date: monday, main: 'Soup' });
    await pickFile(
      'menus',
      textFile(
        'Date;School;Main;Dessert;Allergens',
        `${monday};Elms;Lentil pie;Pear;`,
        `${tuesday};Elms;Cod;Apple;fish`,
        `${addDays(monday, 3)};Elms;Salad;Plum;kiwi`,
      ),
    );
  });

  test('counts what will be added and replaced', async () => {
    expect(await screen.findByText('1 to add, 1 to replace')).toBeOnTheScreen();
  });

  test('gives the number and the reason of a row that cannot be used', async () => {
    expect(await screen.findByText('Row 4')).toBeOnTheScreen();
    expect(screen.getByText(/“kiwi” is not one of the 14 allergens/)).toBeOnTheScreen();
  });

  test('is what gets published', async () => {
    await publish();

    expect(await itemsAt(api, `/menus?week=${monday}`)).toMatchObject([
      { main: 'Lentil pie' },
      { main: 'Cod' },
    ]);
  });

  test('must be updated after a choice before it can be published', async () => {
    await type('School', 'Oaks');

    await screen.findByRole('button', { name: 'Update the preview' });
    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
  });

  test('can be published after picking a column that changes nothing', async () => {
    await tap('Columns');
    await tap('Course');
    await choose('Dessert');

    await tap('Update the preview');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });
});

describe('a file of menus that names no school', () => {
  beforeEach(async () => {
    await pickFile('menus', textFile('Date;Main', `${monday};Cod`));
    await screen.findByText('The file names no school. Enter it below.');
  });

  test('takes the one that is typed', async () => {
    await type('School', 'Oaks');
    await tap('Update the preview');

    await publish();

    expect(await itemsAt(api, `/menus?week=${monday}`)).toMatchObject([{ school: 'Oaks' }]);
  });

  test('marks a name that is too long at its field', async () => {
    await type('School', 'x'.repeat(101));

    await tap('Update the preview');

    expect(await screen.findByText('Use at most 100 characters.')).toBeOnTheScreen();
  });
});

test('a column that was not found can be picked', async () => {
  await pickFile('directory', textFile('Who;Phone', 'The Loaf;02 61 91 40 01'));
  await screen.findByText(/No column was found for “Name”/);
  await choose('Shop');
  await choose('Who');
  await tap('Update the preview');

  await publish();

  expect(await itemsAt(api, '/directory')).toMatchObject([{ name: 'The Loaf', type: 'shop' }]);
});

test('a calendar is published as events', async () => {
  await pickFile('events', calendarOf('Fair', dayIn(5)));
  await screen.findByText('Fair');

  await publish();

  expect(await itemsAt(api, '/events')).toMatchObject([{ title: 'Fair', firstDay: dayIn(5) }]);
});

test('a calendar is published as the collections of one area', async () => {
  await pickFile('collections', calendarOf('Glass', dayIn(5)));
  await type('Area', 'North');
  await tap('Update the preview');

  await publish();

  expect(await itemsAt(api, '/collections')).toMatchObject([
    { label: 'Glass', area: 'North', date: dayIn(5) },
  ]);
});

test('a file that cannot be read gets its cause and the way out', async () => {
  await pickFile('menus', '%PDF-1.4\n\0');

  expect(
    await screen.findByText(/^A PDF or a picture cannot be imported\. Ask for/),
  ).toBeOnTheScreen();
});

test('a file over the limit is refused without being sent', async () => {
  await pickFile('menus', 'Date;Main', MAX_IMPORT_BYTES + 1);

  await screen.findByText(/^The file is over 5 MB/);
  expect(phone.network.calls.map(({ request }) => request)).not.toContain(
    'POST /staff/imports/menus',
  );
});

test('the template that is shared can be imported as it is', async () => {
  const { shareFile } = phone.services.sharing;
  await phone.open('/staff/import/directory');
  await tap('Share a template');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const [{ name, text }] = shareFile.mock.lastCall;
  offerFile(phone, name, text);

  await tap('Pick a file');

  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('of 2,000 rows, only those near the screen are mounted', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) => `Shop ${index};shop`);

  await pickFile('directory', textFile('Name;Type', ...rows));

  await screen.findByText('2000 to add, 0 to replace');
  expect((await screen.findAllByText('Will be added')).length).toBeLessThan(60);
});
