import { changeLanguage, init } from 'i18next';
import en from '../../locales/en.json';
import fr from '../../locales/fr.json';
import { schoolWeekOf } from '../../utils/canteenWeek';
import { remindersFor } from '../../utils/collectionDays';
import { dateOf, until } from '../../utils/dates';
import { fullWhen, shortWhen } from '../../utils/eventDates';
import { inTimeZone } from '../app/support/timeZone';

beforeEach(async () => {
  await init({ lng: 'en', resources: { en: { translation: en }, fr: { translation: fr } } });
  jest.useFakeTimers({ now: new Date('2030-03-04T12:00Z') });
});

test.each([
  ['Friday', '2030-03-08', '2030-03-04'],
  ['Saturday', '2030-03-09', '2030-03-11'],
  ['Sunday', '2030-03-10', '2030-03-11'],
])('the school week of %s %s starts on %s', (weekday, today, monday) => {
  expect(schoolWeekOf(today)).toBe(monday);
});

test('French marks only the first of the month as an ordinal', async () => {
  await changeLanguage('fr');

  expect(['2030-05-01', '2030-05-02'].map(dateOf)).toEqual(['1er mai', '2 mai']);
});

describe.each(['Pacific/Tahiti', 'Pacific/Auckland'])('on a phone set to %s', (zone) => {
  inTimeZone(zone);

  test('an all-day event keeps its days', () => {
    const fete = { allDay: true, firstDay: '2030-06-07', lastDay: '2030-06-09' };

    expect(fullWhen(fete)).toBe('Friday 7 June – Sunday 9 June');
  });
});

describe('on a phone set to Paris', () => {
  inTimeZone('Europe/Paris');

  test("a New Year's Eve party is listed with its start and both days", () => {
    const party = { startsAt: '2030-12-31T19:00:00Z', endsAt: '2031-01-01T02:00:00Z' };

    expect(shortWhen(party)).toBe('20:00 · 31 December – 1 January 2031');
  });

  test("an event's hours are those of the phone", () => {
    const concert = { startsAt: '2030-06-07T18:00:00Z', endsAt: '2030-06-07T20:00:00Z' };

    expect(fullWhen(concert)).toBe('Friday 7 June, 20:00 – 22:00');
  });

  test('an alert that ends after midnight names the day', () => {
    expect(until('2030-03-04T23:30:00Z', '2030-03-04')).toBe('Until 5 March at 00:30');
  });

  test('a reminder stays at 19:00 on the day that the clocks change', () => {
    const [{ at }] = remindersFor([{ date: '2030-04-01', collections: [] }], null, new Date());

    expect(at).toEqual(new Date('2030-03-31T19:00+02:00'));
  });

  test('no reminder is set for an evening that has passed', () => {
    expect(remindersFor([{ date: '2030-03-04', collections: [] }], null, new Date())).toEqual([]);
  });
});
