import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addEvent, setTownHall } from './support/contentScenes';
import { pullToRefresh, tap, untilGone } from './support/gestures';
import { addAlert, addNews, addReport, inHours, LAMP } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpClock } from './support/setUpClock';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);
const clock = setUpClock(api);

const NEWS = 'The bell tower reopens';
const OFFLINE = 'Offline – showing saved content';

const diskText = async () => String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function syncOnce() {
  await phone.open('/');
  await phone.untilSynced();
}

async function restartOffline(href) {
  await syncOnce();
  phone.network.goOffline();
  await phone.open(href);
}

describe('after one online session', () => {
  beforeEach(async () => {
    await clock.set(Date.now());
    await addNews(api);
    await syncOnce();
  });

  test('Home draws before any request answers', async () => {
    phone.network.spoil(/./, FAULTS.silence);

    await phone.open('/');

    expect(await screen.findByText(NEWS)).toBeOnTheScreen();
  });

  test('a second start downloads nothing again', async () => {
    const { calls } = phone.network;
    calls.length = 0;

    await phone.open('/');

    await waitFor(() => expect(calls.map(({ request }) => request)).toContain('GET /directory'));
    await phone.untilSynced();
    expect(calls.filter(({ status }) => status === 200).map(({ request }) => request)).toEqual([]);
  });

  test('a pull that fails says so', async () => {
    phone.network.spoil(/GET \/news/, FAULTS.serverError);

    await pullToRefresh();

    expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  });

  test('a signal but no server brings the offline notice', async () => {
    phone.network.spoil(/./, FAULTS.timeOut);

    await phone.open('/');

    expect(await screen.findByText(OFFLINE)).toBeOnTheScreen();
  });

  test('the app catches up by itself when the server is back', async () => {
    phone.network.spoil(/./, FAULTS.unreachable);
    await phone.open('/');
    await screen.findByText(OFFLINE);
    await addNews(api, { title: 'Market on Friday' });

    phone.network.mend();
    clock.passMinutes(1);

    expect(await screen.findByText('Market on Friday')).toBeOnTheScreen();
  });

  test('a damaged list is fetched again', async () => {
    const row = (await AsyncStorage.getAllKeys()).find((key) => key.includes('/news'));
    await AsyncStorage.setItem(row, (await AsyncStorage.getItem(row)).slice(0, -40));

    await phone.open('/');

    expect(await screen.findByText(NEWS)).toBeOnTheScreen();
  });
});

test('one list that cannot be read does not take the app offline', async () => {
  await phone.open('/screens/emergency');
  await phone.untilSynced();
  phone.setAppState('background');
  phone.network.spoil(/GET \/emergency/, FAULTS.unreachable);

  await pullToRefresh();

  await screen.findByText(/^Something went wrong/);
  expect(screen.queryByText(OFFLINE)).not.toBeOnTheScreen();
});

describe('with no network', () => {
  test("Home still gives the town hall's hours", async () => {
    await setTownHall(api, { hours: 'Tuesday mornings' });

    await restartOffline('/');

    expect(await screen.findByText('Tuesday mornings')).toBeOnTheScreen();
  });

  test('a saved alert expires on the phone', async () => {
    await clock.set(Date.now());
    await addAlert(api, { expiresAt: inHours(1) });
    await restartOffline('/');
    await screen.findByText('Storm tonight');

    clock.passMinutes(61);

    await untilGone('Storm tonight');
  });

  test('a saved event is listed until it ends', async () => {
    await clock.set(Date.now());
    await addEvent(api, { startsAt: inHours(-24), endsAt: inHours(1) });
    await restartOffline('/agenda');
    await screen.findByText('Summer fête');

    clock.passMinutes(61);

    expect(await screen.findByText('No events planned')).toBeOnTheScreen();
  });

  test('a first launch fills Home once the signal returns', async () => {
    await addNews(api);
    phone.network.goOffline();
    await phone.open('/');
    await screen.findByText('No connection');

    act(phone.network.goOnline);

    expect(await screen.findByText(NEWS)).toBeOnTheScreen();
  });
});

describe("the phone's disk", () => {
  test('never holds the staff inbox', async () => {
    await addReport(await api.signIn('resident'));
    await phone.signIn('staff');

    await phone.open('/staff/reports');

    await screen.findByText(LAMP);
    expect(await diskText()).not.toContain(LAMP);
  });
});

describe('with three pages of news', () => {
  let news;

  const retitle = ({ id, version }, title) =>
    api.staff.patch(`/staff/news/${id}`, { version, title });

  beforeEach(async () => {
    const numbers = Array.from({ length: 41 }, (_, index) => index + 1);
    news = await Promise.all(
      numbers.map((age) => addNews(api, { title: `Item ${age}`, publishedAt: inHours(-age) })),
    );
    await phone.open('/');
    await tap('Older news');
    await screen.findByText('Item 21');
  });

  test('a refresh reads every loaded page again', async () => {
    await tap('Show more');
    await screen.findByText('Item 41');

    await retitle(news[40], 'Corrected');

    expect(await screen.findByText('Corrected')).toBeOnTheScreen();
  });

  test('a change made while the next page loads is not lost', async () => {
    const { calls } = phone.network;
    let sendNextPage;
    phone.network.spoil(/cursor/, (send) => {
      phone.network.mend();
      return new Promise((resolve) => (sendNextPage = () => resolve(send())));
    });
    await tap('Show more');
    await waitFor(() => expect(sendNextPage).toBeDefined());
    calls.length = 0;
    await retitle(news[20], 'Corrected');
    await waitFor(() => expect(calls.map(({ status }) => status)).toContain(200));

    sendNextPage();

    expect(await screen.findByText('Corrected')).toBeOnTheScreen();
  });
});
