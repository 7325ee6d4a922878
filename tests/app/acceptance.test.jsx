import { act, screen, waitFor } from '@testing-library/react-native';
import { village } from '../../rules/village';
import { schoolDays, schoolWeekOf } from '../../utils/canteenWeek';
import { dayOf } from '../../utils/dates';
import {
  choose,
  placePin,
  pullToRefresh,
  setSwitch,
  tap,
  type,
  untilGone,
} from './support/gestures';
import {
  addAlert,
  addNews,
  addPoll,
  addReport,
  fillInReport,
  inHours,
  LAMP,
  storedReports,
} from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);

describe('a fresh install, with no content on the server', () => {
  test('Home says that there is no news', async () => {
    await phone.open('/');

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });

  test('a refresh shows what staff have published since', async () => {
    await phone.open('/');
    await screen.findByText('No news yet');
    // Out of the foreground there are no live updates, which leaves the refresh to do the work.
    phone.setAppState('background');
    await addNews(api);

    await pullToRefresh();

    expect(await screen.findByText('The bell tower reopens')).toBeOnTheScreen();
  });
});

describe('a guest who fills in a report and taps Send', () => {
  beforeEach(async () => {
    await phone.open('/report');
    await fillInReport();
    await tap('Send');
  });

  test('is taken to Sign in', async () => {
    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('sends the same draft once signed in, even after cancelling once', async () => {
    phone.services.signIn.providers[0].authenticate.mockResolvedValueOnce(null);
    await tap('Test resident');
    await tap('Test resident');
    await type('Your name', 'Camille');
    await tap('Save');

    await tap('Send');

    await screen.findByRole('heading', { name: 'My reports' });
    expect(await storedReports(api)).toMatchObject([
      { status: 'new', category: 'lighting', description: LAMP, ...village.centre },
    ]);
  });
});

describe('with location denied', () => {
  beforeEach(async () => {
    phone.services.location.permission.mockResolvedValue('denied');
    await phone.open('/report');
  });

  test('the map centres on the village', async () => {
    expect(await screen.findByLabelText('Map of the village')).toHaveProp('centre', village.centre);
  });

  test('a pin can be placed by hand', async () => {
    const place = { lat: village.centre.lat + 0.001, lng: village.centre.lng };

    await placePin(place);

    expect((await screen.findByLabelText('Map with the pin')).props.pins).toMatchObject([place]);
  });
});

test('a report from outside the village is refused', async () => {
  await phone.signIn('resident');
  await phone.open('/report');
  await fillInReport();
  await placePin({ lat: village.bounds.north + 0.01, lng: village.centre.lng });

  await tap('Send');

  expect(await screen.findByText('Location is outside the village')).toBeOnTheScreen();
  expect(await storedReports(api)).toEqual([]);
});

test('the author sees the status and the reply that staff gave', async () => {
  await addReport(await api.signIn('resident'));
  await phone.signIn('staff');
  await phone.open('/staff/reports');
  await tap(LAMP);
  await choose('In progress');
  await type('Reply to the author', 'The electrician comes on Friday.');
  await tap('Update the report');
  await screen.findByText('Saved');

  await phone.signIn('resident');
  await phone.open('/screens/my-reports');
  await tap(LAMP);

  expect(await screen.findByText('The electrician comes on Friday.')).toBeOnTheScreen();
  expect(screen.getAllByText('In progress')).toHaveLength(2);
});

test('an acknowledged report cannot be withdrawn', async () => {
  const { id } = await addReport(await phone.signIn('resident'));
  await api.staff.create(`/staff/reports/${id}/updates`, { status: 'acknowledged' });

  await phone.open(`/reports/${id}`);

  await screen.findByText(LAMP);
  expect(screen.queryByRole('button', { name: 'Withdraw' })).not.toBeOnTheScreen();
});

test('a sixth report in a day is told to try again tomorrow', async () => {
  const resident = await phone.signIn('resident');
  for (let sent = 0; sent < 5; sent += 1) await addReport(resident);
  await phone.open('/report');
  await fillInReport();

  await tap('Send');

  expect(await screen.findByText('Try again tomorrow')).toBeOnTheScreen();
});

test('a poll that I voted in shows its results and my choice in place of the vote button', async () => {
  const { id, options } = await addPoll(api);
  const resident = await phone.signIn('resident');
  await resident.create(`/polls/${id}/votes`, { optionIds: [options[1].id] });

  await phone.open(`/polls/${id}`);

  expect(await screen.findByLabelText('Sunday · 100% · Your choice')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Vote' })).not.toBeOnTheScreen();
});

describe('a phone subscribed to weather only', () => {
  beforeEach(async () => {
    await phone.signIn('resident');
    await phone.open('/screens/alert-settings');
    await tap('Turn on alerts');
    await setSwitch('Weather', true);
    await waitFor(() =>
      expect(phone.services.push.registrations.at(-1).topics).toContain('weather'),
    );
    await tap('Back');
  });

  test('is pushed a weather alert', async () => {
    await addAlert(api, { sendPush: true });

    const pushToken = await phone.services.push.token();
    await waitFor(async () =>
      expect(await api.pushes()).toMatchObject([{ pushToken, title: 'Storm tonight' }]),
    );
  });

  test('shows the banner of an alert that it receives', async () => {
    phone.setAppState('background');
    const { id } = await addAlert(api);

    act(() => phone.services.push.receive({ alertId: id }));

    expect(await screen.findByRole('button', { name: /^Alert: Storm tonight/ })).toBeOnTheScreen();
  });

  test('drops the banner once the alert has expired', async () => {
    await addAlert(api);
    await screen.findByText('Storm tonight');

    await api.setClock(inHours(4));
    phone.setAppState('active');

    await untilGone('Storm tonight');
  });
});

describe('in airplane mode, after one online session that opened only Home', () => {
  beforeEach(async () => {
    const date = schoolDays(schoolWeekOf(dayOf(new Date()))).at(-1);
    await api.staff.create('/staff/menus', { school: 'Les Tilleuls', date, main: 'Lentil pie' });
    await api.staff.create('/staff/emergency', { label: 'Duty doctor', number: '02 61 91 40 01' });
    await phone.open('/');
    await phone.untilSynced();
    phone.network.goOffline();
    await phone.open('/more');
  });

  test('the canteen shows the saved menu under the offline notice', async () => {
    await tap('Canteen');

    expect(await screen.findByText('Lentil pie')).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing saved content')).toBeOnTheScreen();
  });

  test('the emergency numbers show the saved list under the offline notice', async () => {
    await tap(/^SOS/);

    expect(await screen.findByText('Duty doctor')).toBeOnTheScreen();
    expect(screen.getByText('Offline – showing saved content')).toBeOnTheScreen();
  });

  test('tapping a number starts a call', async () => {
    await tap(/^SOS/);

    await tap(/^Call Duty doctor/);

    expect(phone.services.calls.call).toHaveBeenCalledWith('+33261914001');
  });
});

describe('deleting an account that has two reports', () => {
  beforeEach(async () => {
    const resident = await phone.signIn('resident');
    await addReport(resident, { contactPhone: '06 39 98 12 34' });
    await addReport(resident, { contactPhone: '06 39 98 12 34' });
    await phone.open('/screens/account');
    await tap('Delete my account');
    await tap('Yes, delete my account');
    await screen.findByText('Your account is deleted');
  });

  test('signs the resident out', async () => {
    expect(await screen.findByText('You are not signed in')).toBeOnTheScreen();
  });

  test('leaves staff both reports, with no author or phone', async () => {
    const anonymous = { author: null, contactPhone: null };

    expect(await storedReports(api)).toMatchObject([anonymous, anonymous]);
  });
});
