import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { push } from '../../phone/push';
import { androidTest, iosTest } from './support/platforms';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => require('./support/notificationsMock'));

const [handler] = Notifications.setNotificationHandler.mock.lastCall;
const listener = jest.fn();
const notification = (date = 1) => ({
  date,
  request: { identifier: 'a', content: { data: { alertId: '7' } } },
});
const emit = (addListener, event) => addListener.mock.lastCall[0](event);
const tap = (date) =>
  emit(Notifications.addNotificationResponseReceivedListener, { notification: notification(date) });
const startByTap = () =>
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: notification() });
const forgetTap = () => Notifications.getLastNotificationResponse.mockReturnValue(null);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  forgetTap();
  Notifications.clearLastNotificationResponse.mockImplementation(forgetTap);
});

test('a push shows while the app is open', async () => {
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("the token is the phone's own", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: push.platform, data: 'abc' });
  expect(await push.token()).toBe('abc');
});

androidTest('alerts get a louder channel than replies', async () => {
  await push.nameChannels({ alerts: 'Alertes', replies: 'Réponses' });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['alerts', { name: 'Alertes', importance: Notifications.AndroidImportance.HIGH }],
    ['replies', { name: 'Réponses', importance: Notifications.AndroidImportance.DEFAULT }],
  ]);
});

iosTest('no channel is made', async () => {
  await push.nameChannels({ alerts: 'Alertes', replies: 'Réponses' });
  expect(Notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

androidTest('a resident who was never asked has not refused', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await push.permission()).toBe('undetermined');
});

androidTest('a resident who said no once has refused', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await push.requestPermission();
  expect(await push.permission()).toBe('denied');
});

test("notifications switched off in the phone's settings are refused", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await push.permission()).toBe('denied');
});

test('a token is announced only when it changes', () => {
  push.onTokenChange(listener);
  ['a', 'a', 'b'].forEach((data) => emit(Notifications.addPushTokenListener, { data }));
  expect(listener.mock.calls).toEqual([['a'], ['b']]);
});

test('a received push gives its data', () => {
  push.onReceive(listener);
  emit(Notifications.addNotificationReceivedListener, notification());
  expect(listener).toHaveBeenCalledWith({ alertId: '7' });
});

test('the tap that started the app is delivered', () => {
  startByTap();
  push.onOpen(listener);
  expect(listener).toHaveBeenCalledWith({ alertId: '7' });
});

test('a starting tap that also comes as an event is delivered once', () => {
  startByTap();
  push.onOpen(listener);
  tap();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('listening again does not repeat the starting tap', () => {
  startByTap();
  push.onOpen(() => {});
  push.onOpen(listener);
  expect(listener).not.toHaveBeenCalled();
});

test('a later push about the same subject opens too', () => {
  push.onOpen(listener);
  tap(1);
  tap(2);
  expect(listener).toHaveBeenCalledTimes(2);
});

test.each([
  ['onOpen', Notifications.addNotificationResponseReceivedListener],
  ['onReceive', Notifications.addNotificationReceivedListener],
  ['onTokenChange', Notifications.addPushTokenListener],
])('%s can be stopped', (method, addListener) => {
  const stop = push[method](listener);
  stop();
  expect(addListener.mock.results[0].value.remove).toHaveBeenCalled();
});
