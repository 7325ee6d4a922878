import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../phone/calendar';
import { androidTest, iosTest } from './support/platforms';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const market = {
  title: 'Market',
  placeName: 'Church square',
  description: null,
  allDay: false,
  startsAt: '2027-01-09T07:00:00.000Z',
  endsAt: '2027-01-09T11:00:00.000Z',
};
const fete = { title: 'Fête', allDay: true, firstDay: '2027-06-18', lastDay: '2027-06-20' };

const form = () => createEventInCalendarAsync.mock.lastCall[0];
const runVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  runVersion(Platform.select({ ios: '18.1', android: 35 }));
  createEventInCalendarAsync.mockReset().mockResolvedValue({ action: 'saved' });
  requestCalendarPermissionsAsync.mockReset().mockResolvedValue({ granted: false });
});
afterEach(jest.restoreAllMocks);

test("the calendar's form is filled in from the event", async () => {
  await calendar.add(market);
  expect(form()).toEqual({
    title: 'Market',
    location: 'Church square',
    notes: '',
    allDay: false,
    startDate: new Date(market.startsAt),
    endDate: new Date(market.endsAt),
  });
});

test('an event with no end lasts an hour', async () => {
  await calendar.add({ ...market, endsAt: null });
  expect(form().endDate).toEqual(new Date('2027-01-09T08:00:00Z'));
});

test.each([
  ['Pacific/Tahiti', 600],
  ['Europe/Paris', -120],
  ['Pacific/Kiritimati', -840],
])('an all-day event keeps its days in %s, read locally or in UTC', async (zone, offset) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  await calendar.add(fete);
  const daysIn = (timeZone) =>
    [form().startDate, form().endDate].map((date) => date.toLocaleDateString('sv', { timeZone }));
  expect(daysIn(zone)).toEqual([fete.firstDay, fete.lastDay]);
  expect(daysIn('UTC')).toEqual([fete.firstDay, fete.lastDay]);
});

test('a recent phone is asked for no permission', async () => {
  await calendar.add(market);
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

iosTest('a refusal on iOS 16 is reported', async () => {
  runVersion('16.4');
  expect(await calendar.add(market)).toBe('denied');
});

iosTest('a saved form is reported', async () => {
  expect(await calendar.add(market)).toBe('saved');
});

iosTest('a cancelled form is reported', async () => {
  createEventInCalendarAsync.mockResolvedValue({ action: 'canceled' });
  expect(await calendar.add(market)).toBe('cancelled');
});

androidTest('the event is never claimed to be saved', async () => {
  createEventInCalendarAsync.mockResolvedValue({ action: 'done' });
  expect(await calendar.add(market)).toBe('handedOver');
});
