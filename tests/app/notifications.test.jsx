import { act, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'undici';
import { setSwitch, tap } from './support/gestures';
import { addAlert, addReport, LAMP } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const SETTINGS = '/screens/alert-settings';
const DENIED = /^Notifications are turned off/;

const expectDevices = (devices) =>
  waitFor(async () => expect(await api.query('select * from devices')).toMatchObject(devices));

const expectReach = (reach) =>
  waitFor(async () =>
    expect((await api.staff.get('/staff/alerts/reach')).body.reach).toMatchObject(reach),
  );

describe('permission', () => {
  test('the reason is given before the phone asks', async () => {
    await phone.open('/');

    await screen.findByText(/Your phone will ask you to allow notifications/);
    expect(await phone.services.push.permission()).toBe('undetermined');
  });

  test('a phone that refuses is not registered', async () => {
    phone.services.push.requestPermission = async () => 'denied';
    await phone.open(SETTINGS);

    await tap('Turn on alerts');

    await screen.findByText(DENIED);
    await phone.untilSynced();
    expect(phone.services.push.registrations).toEqual([]);
  });

  test("allowing it in the phone's settings registers the phone on return", async () => {
    phone.services.push.setPermission('denied');
    await phone.open(SETTINGS);
    await screen.findByText(DENIED);

    phone.services.push.setPermission('granted');
    phone.setAppState('active');

    await expectReach({ general: 1 });
    expect(screen.queryByText(DENIED)).not.toBeOnTheScreen();
  });
});

test('an alert sent while the live connection is down shows once it is back', async () => {
  const sockets = [];
  const connect = jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => {
    sockets.push(new WebSocket(url));
    return sockets.at(-1);
  });
  await phone.open('/');
  await waitFor(() => expect(sockets[0].readyState).toBe(WebSocket.OPEN));
  connect.mockRestore();
  await phone.untilSynced();

  sockets[0].close();
  await addAlert(api);

  expect(await screen.findByText('Storm tonight')).toBeOnTheScreen();
});

test('a guest cannot choose topics', async () => {
  await phone.open(SETTINGS);

  expect(screen.getByRole('switch', { name: 'Weather' })).toBeDisabled();
});

describe('the registered phone of a resident who follows the weather', () => {
  beforeEach(async () => {
    const resident = await phone.signIn('resident');
    await resident.put('/me/topics', { topics: ['weather'] });
    phone.services.push.setPermission('granted');
    await phone.open(SETTINGS);
    await screen.findByRole('switch', { name: 'Weather', checked: true });
    await expectReach({ weather: 1 });
    await phone.untilSynced();
  });

  test('keeps a topic off after a restart', async () => {
    await setSwitch('Weather', false);
    await expectReach({ weather: 0 });

    await phone.open(SETTINGS);

    await phone.untilSynced();
    await screen.findByRole('switch', { name: 'Weather', checked: false });
    await expectReach({ weather: 0 });
  });

  test('saves two switches that are moved in quick succession', async () => {
    await setSwitch('School', true);
    await setSwitch('Events', true);

    await expectReach({ weather: 1, school: 1, events: 1 });
  });

  test('moves a switch back when it cannot be saved', async () => {
    phone.network.spoil(/PUT \/me\/topics/, FAULTS.serverError);

    await setSwitch('School', true);

    await screen.findByText('Something went wrong. Please try again.');
    expect(screen.getByRole('switch', { name: 'School' })).not.toBeChecked();
  });

  test('replaces its token when the system rotates it', async () => {
    act(() => phone.services.push.rotateToken('rotated'));

    await expectDevices([{ pushToken: 'rotated' }]);
  });

  test('is unregistered at the next start once notifications are turned off', async () => {
    phone.services.push.setPermission('denied');

    await phone.open(SETTINGS);

    await expectDevices([]);
  });

  test("is a guest's again once online, after signing out offline and a restart", async () => {
    phone.network.goOffline();
    await phone.open('/screens/account');
    await tap('Sign out');
    await screen.findByText('You are not signed in');
    await phone.open(SETTINGS);

    act(phone.network.goOnline);

    await expectDevices([{ userId: null, topics: ['general'] }]);
  });
});

describe('tapping a notification', () => {
  test('opens its alert from a cold start', async () => {
    phone.services.push.open({ alertId: (await addAlert(api)).id });

    await phone.open('/');

    expect(await screen.findByText('Stay indoors.')).toBeOnTheScreen();
  });

  test('says so when its alert is over', async () => {
    const { id } = await addAlert(api);
    await api.staff.create(`/staff/alerts/${id}/end`, {});
    await phone.open('/');

    act(() => phone.services.push.open({ alertId: id }));

    expect(await screen.findByText('This alert is over')).toBeOnTheScreen();
  });

  test('opens the report that was answered', async () => {
    const { id } = await addReport(await phone.signIn('resident'));
    await phone.open('/');

    act(() => phone.services.push.open({ reportId: id }));

    expect(await screen.findByText(LAMP)).toBeOnTheScreen();
  });

  test('opens the collections from a bin reminder', async () => {
    await phone.open('/');

    act(() => phone.services.push.open({ collectionDay: '2030-03-05' }));

    expect(await screen.findByRole('heading', { name: 'Bin collections' })).toBeOnTheScreen();
  });
});
