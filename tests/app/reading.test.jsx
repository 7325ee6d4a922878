import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { village } from '../../rules/village';
import { uploadPdf } from '../support/contentFiles';
import { addEntry, addEvent, addPage } from './support/contentScenes';
import { choose, tap, untilGone } from './support/gestures';
import { addNews, inHours } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const api = setUpApi();
const phone = setUpPhone(api);

describe('a news item', () => {
  test('is shared as its title and a link to its public page', async () => {
    const { id, title } = await addNews(api);
    await phone.open(`/news/${id}`);

    await tap('Share');

    const message = `${title}\n${api.url}/pages/news/${id}`;
    expect(phone.services.sharing.shareText).toHaveBeenCalledWith({ title, message });
  });

  test('opens its PDF', async () => {
    const pdf = await uploadPdf(api.staff, { name: 'Minutes' });
    const { id } = await addNews(api, { attachmentIds: [pdf.id] });
    await phone.open(`/news/${id}`);

    await tap(/Minutes/, 'link');

    expect(phone.services.links.openDocument).toHaveBeenCalledWith(api.url + pdf.url);
  });

  test('says so when it is unpublished while open', async () => {
    const { id, version, body } = await addNews(api);
    await phone.open(`/news/${id}`);
    await screen.findByText(body);

    await api.staff.patch(`/staff/news/${id}`, { version, status: 'draft' });

    expect(await screen.findByText('This is no longer available')).toBeOnTheScreen();
  });
});

describe('events', () => {
  test('Home shows the next three', async () => {
    for (const day of [4, 2, 1, 3]) {
      await addEvent(api, { title: `Concert ${day}`, startsAt: inHours(24 * day) });
    }

    await phone.open('/');

    const titles = (await screen.findAllByText(/^Concert/)).map(({ props }) => props.children);
    expect(titles).toEqual(['Concert 1', 'Concert 2', 'Concert 3']);
  });

  test('a category narrows the agenda', async () => {
    await addEvent(api, { title: 'Cup final', category: 'Sport' });
    await addEvent(api, { title: 'Organ recital', category: 'Music' });
    await phone.open('/agenda');
    await screen.findByText('Organ recital');

    await choose('Sport');

    await untilGone('Organ recital');
    expect(await screen.findByText('Cup final')).toBeOnTheScreen();
  });

  test("an event can be added to the phone's calendar", async () => {
    const { id, title, startsAt } = await addEvent(api);
    await phone.open(`/events/${id}`);

    await tap('Add to calendar');

    await screen.findByText('Added to your calendar');
    expect(phone.services.calendar.add.mock.calls).toMatchObject([[{ title, startsAt }]]);
  });

  test("a denied calendar offers the phone's settings", async () => {
    phone.services.calendar.add.mockResolvedValue('denied');
    await phone.open(`/events/${(await addEvent(api)).id}`);

    await tap('Add to calendar');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('a procedure', () => {
  const formUrl = 'https://forms.example/passport';
  const findForm = () => screen.findByLabelText('Web view: Renew a passport');

  test('keeps its ticked documents after a restart', async () => {
    const { id } = await addPage(api, { documents: ['Photo', 'Proof of address'] });
    await phone.open(`/info/${id}`);
    await tap('Photo', 'checkbox');

    await phone.open(`/info/${id}`);

    expect(await screen.findByRole('checkbox', { checked: true })).toHaveAccessibleName('Photo');
  });

  test('opens its online form inside the app', async () => {
    await phone.open(`/info/${(await addPage(api, { formUrl })).id}`);

    await tap('Open the online form');

    expect(await findForm()).toHaveProp('url', formUrl);
  });

  test('loads its form again after a failure', async () => {
    await phone.open(`/info/${(await addPage(api, { formUrl })).id}/form`);
    fireEvent(await findForm(), 'error');

    await tap('Try again');

    expect(await findForm()).toBeOnTheScreen();
  });

  test('calls a number that is tapped in its text', async () => {
    await phone.open(`/info/${(await addPage(api, { body: 'Ring 02 61 91 40 01 first.' })).id}`);

    await tap('02 61 91 40 01', 'link');

    expect(phone.services.calls.call).toHaveBeenCalledWith('+33261914001');
  });

  test('opens a link that is tapped in a step', async () => {
    await phone.open(`/info/${(await addPage(api, { steps: [`Apply at ${formUrl}.`] })).id}`);

    await tap(formUrl, 'link');

    expect(phone.services.links.open).toHaveBeenCalledWith(formUrl);
  });
});

describe('the directory', () => {
  test('a segment lists only its own entries', async () => {
    await addEntry(api, { type: 'shop', name: 'Bakery' });
    await addEntry(api, { type: 'health', name: 'Pharmacy' });
    await phone.open('/directory');
    await screen.findByText('Bakery');

    await choose('Health');

    await untilGone('Bakery');
    expect(await screen.findByText('Pharmacy')).toBeOnTheScreen();
  });

  test('only the rows near the screen are mounted', async () => {
    const items = Array.from({ length: 300 }, (_, n) => ({ type: 'shop', name: `Stall ${n}` }));
    await api.staff.create('/staff/imports/directory/confirm', { items });

    await phone.open('/directory');

    expect((await screen.findAllByText(/^Stall/)).length).toBeLessThan(50);
  });

  test('an entry shows where it is on a map', async () => {
    const { id } = await addEntry(api, village.centre);

    await phone.open(`/directory/${id}`);

    expect((await screen.findByLabelText(/^Map/)).props.pins).toMatchObject([village.centre]);
  });
});

describe('emergency numbers, on a first launch with no network', () => {
  beforeEach(async () => {
    phone.network.goOffline();
    await phone.open('/screens/emergency');
  });

  test('a national number can be called', async () => {
    await tap('Call Fire brigade, 18');

    expect(phone.services.calls.call).toHaveBeenCalledWith('18');
  });

  test('114 starts a text message', async () => {
    await tap(/by text message only, 114/);

    expect(phone.services.calls.text).toHaveBeenCalledWith('114');
  });

  test('a device that cannot call copies the number', async () => {
    phone.services.calls.call.mockResolvedValue(false);

    await tap('Call Fire brigade, 18');

    await screen.findByText('This device cannot call. 18 was copied.');
    expect(setStringAsync).toHaveBeenCalledWith('18');
  });
});
