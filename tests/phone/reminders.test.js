import * as Notifications from 'expo-notifications';
import { reminders } from '../../phone/reminders';
import { addDays } from '../../rules/days';
import { androidTest } from './support/platforms';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });

function inDays(count) {
  const day = addDays('2027-01-07', count);
  return { day, at: new Date(day), title: 'Bins', body: 'Glass' };
}

let scheduled;
const scheduledDays = () => scheduled.map(({ content }) => content.data.collectionDay);

beforeEach(() => {
  scheduled = [];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (scheduled = []),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (one) => scheduled.push(one));
});

test('a reminder is scheduled for its time, with its day', async () => {
  await reminders.replaceAll([inDays(1)], 'Reminders');
  expect(scheduled).toEqual([
    {
      content: { title: 'Bins', body: 'Glass', sound: true, data: { collectionDay: '2027-01-08' } },
      trigger: { type: 'date', date: new Date('2027-01-08'), channelId: 'reminders' },
    },
  ]);
});

test('a time already past is left out', async () => {
  await reminders.replaceAll([inDays(-1), inDays(1)], 'Reminders');
  expect(scheduledDays()).toEqual(['2027-01-08']);
});

test('only the soonest 64 are scheduled', async () => {
  const hundred = Array.from({ length: 100 }, (_, index) => inDays(index + 1));
  await reminders.replaceAll(hundred.toReversed(), 'Reminders');
  expect(scheduledDays()).toEqual(hundred.slice(0, 64).map(({ day }) => day));
});

test('of two replacements at once, only the later remains', async () => {
  await Promise.all([
    reminders.replaceAll([inDays(1), inDays(2)], 'Reminders'),
    reminders.replaceAll([inDays(3)], 'Reminders'),
  ]);
  expect(scheduledDays()).toEqual(['2027-01-10']);
});

test('a failed replacement does not block the next', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Refused'));
  await expect(reminders.replaceAll([inDays(1)], 'Reminders')).rejects.toThrow('Refused');
  await reminders.replaceAll([inDays(2)], 'Reminders');
  expect(scheduledDays()).toEqual(['2027-01-09']);
});

androidTest('the channel takes its translated name', async () => {
  await reminders.replaceAll([inDays(1)], 'Rappels');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenLastCalledWith(
    'reminders',
    expect.objectContaining({ name: 'Rappels' }),
  );
});

test.each([
  ['granted', true],
  ['denied', false],
])('permission %s gives %s', async (status, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status });
  expect(await reminders.requestPermission()).toBe(expected);
});
