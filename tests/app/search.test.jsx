import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addEntry, addEvent, addPage } from './support/contentScenes';
import { choose, tap, type, untilGone } from './support/gestures';
import { addNews } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const submit = () => fireEvent(screen.getByRole('searchbox'), 'submitEditing');

const expectLog = (searches) =>
  waitFor(async () => expect(await api.query('select * from search_logs')).toMatchObject(searches));

test('"ecole" finds "École" in pages, events, news and the directory', async () => {
  await addPage(api, { title: 'École: enrolment' });
  await addEvent(api, { title: 'École: open day' });
  await addNews(api, { title: 'École: new roof' });
  await addEntry(api, { name: 'École de musique' });
  await phone.open('/screens/search');

  await type('Search the village', 'ecole');

  await waitFor(() => expect(screen.getAllByText(/^École/).length).toBe(4));
});

test('"fire" finds the number of the fire brigade', async () => {
  await phone.open('/screens/search');

  await type('Search the village', 'fire');

  expect(await screen.findByRole('button', { name: 'Call Fire brigade, 18' })).toBeOnTheScreen();
});

test('procedures are found by their theme', async () => {
  await addPage(api, { theme: 'Identity', title: 'Renew a passport' });
  await addPage(api, { theme: 'Planning', title: 'Build a shed' });
  await phone.open('/screens/procedures');
  await screen.findByText('Renew a passport');

  await type('Search procedures', 'planning');

  await untilGone('Renew a passport');
  expect(await screen.findByText('Build a shed')).toBeOnTheScreen();
});

test('a search does not claim to find nothing while a list is missing', async () => {
  await addEntry(api, { name: 'Bakery' });
  await addNews(api, { title: 'Road works' });
  phone.network.spoil(/GET \/directory/, FAULTS.timeOut);
  await phone.open('/screens/search');
  await type('Search the village', 'road');
  await screen.findByText('Road works');

  await type('Search the village', 'bakery');

  await screen.findByText('No connection');
  expect(screen.queryByText('Nothing found')).not.toBeOnTheScreen();
});

describe("a signed-in resident's search", () => {
  let resident;

  beforeEach(async () => {
    await addEntry(api, { type: 'shop', name: 'Bakery' });
    await addEntry(api, { type: 'health', name: 'Dentist' });
    resident = await phone.signIn('resident');
  });

  test('is logged once it is finished, not at each letter', async () => {
    await phone.open('/screens/search');
    await phone.untilSynced();
    for (const typed of ['ba', 'bak', 'baker']) await type('Search the village', typed);

    submit();

    await expectLog([{ query: 'baker', section: 'all', resultCount: 1, userId: resident.user.id }]);
  });

  test('is logged when they give up and leave', async () => {
    await phone.open('/screens/search');
    await type('Search the village', 'swimming pool');
    await screen.findByText('Nothing found');

    await tap('Back');

    await expectLog([{ query: 'swimming pool', resultCount: 0 }]);
  });

  test('is logged without them when it finds a health entry', async () => {
    await phone.open('/screens/search');
    await phone.untilSynced();
    await type('Search the village', 'dentist');

    submit();

    await expectLog([{ query: 'dentist', userId: null }]);
  });

  test('is logged without them in the health segment, even when it finds nothing', async () => {
    await phone.open('/directory');
    await choose('Health');
    await type('Search the directory', 'psychiatrist');
    await screen.findByText('Nothing found');

    submit();

    await expectLog([{ query: 'psychiatrist', userId: null }]);
  });
});
