import { screen, waitFor } from '@testing-library/react-native';
import { addCollection, addMenu } from './support/contentScenes';
import { choose, setSwitch, tap } from './support/gestures';
import { setUpApi } from './support/setUpApi';
import { setUpClock } from './support/setUpClock';
import { setUpPhone } from './support/setUpPhone';
import { inTimeZone } from './support/timeZone';

const api = setUpApi();
const phone = setUpPhone(api);
const clock = setUpClock(api);

const MONDAY_MORNING = '2030-03-04T08:00';
const SATURDAY_MORNING = '2030-03-09T08:00';

beforeEach(() => clock.set(MONDAY_MORNING));

describe('the canteen', () => {
  test('says on which days no menu is published', async () => {
    await addMenu(api);

    await phone.open('/screens/canteen');

    expect(await screen.findAllByText('No menu published')).toHaveLength(4);
  });

  test('opens on next week at the weekend', async () => {
    await addMenu(api, { date: '2030-03-11', main: 'Fish stew' });
    await clock.set(SATURDAY_MORNING);

    await phone.open('/screens/canteen');

    expect(await screen.findByText('Fish stew')).toBeOnTheScreen();
  });

  test("has next week's menus with no network, though they were never opened", async () => {
    await addMenu(api, { date: '2030-03-11', main: 'Fish stew' });
    await phone.open('/screens/canteen');
    await phone.untilSynced();
    phone.network.goOffline();
    await phone.open('/screens/canteen');

    await tap('Next week');

    expect(await screen.findByText('Fish stew')).toBeOnTheScreen();
  });

  test('highlights only the allergen that a parent chose', async () => {
    await addMenu(api, { allergens: ['gluten', 'eggs'] });
    await phone.open('/screens/allergens');
    await tap('Eggs', 'checkbox');

    await phone.open('/screens/canteen');

    expect(await screen.findByText(/^Contains/)).toHaveTextContent('Contains: Eggs');
  });
});

describe.each(['Pacific/Tahiti', 'Pacific/Auckland'])('on a phone set to %s', (zone) => {
  inTimeZone(zone);

  test("Monday's menu stays on Monday", async () => {
    await addMenu(api);

    await phone.open('/screens/canteen');

    await screen.findByText('Lentil pie');
    expect(screen.root).toHaveTextContent(/Monday 4 · TodayMainLentil pie/);
  });
});

describe('a parent who chose the second of two schools', () => {
  beforeEach(async () => {
    await addMenu(api);
    await addMenu(api, { school: 'Saint-Joseph', main: 'Fish stew' });
    await phone.open('/screens/canteen');
    await choose('Saint-Joseph');
  });

  test('finds its menu after a restart', async () => {
    await phone.open('/screens/canteen');

    expect(await screen.findByText('Fish stew')).toBeOnTheScreen();
  });

  test("is not shown the other school's menu when theirs has none after the summer", async () => {
    await clock.set('2030-09-02T08:00');
    await addMenu(api, { date: '2030-09-02' });

    await phone.open('/screens/canteen');

    expect(await screen.findAllByText('No menu published')).toHaveLength(5);
  });
});

describe('bin collections', () => {
  const expectReminders = (reminders) =>
    waitFor(() =>
      expect(phone.services.reminders.replaceAll.mock.lastCall[0]).toMatchObject(reminders),
    );

  test('Home says to put the bins out the day before', async () => {
    await addCollection(api);

    await phone.open('/');

    expect(await screen.findByText('Put the bins out this evening')).toBeOnTheScreen();
  });

  test('reminders are for my area and the whole village', async () => {
    await addCollection(api, { label: 'Glass', area: 'Centre' });
    await addCollection(api, { label: 'Paper', area: 'Hamlets', lastDay: '2030-03-05' });
    await addCollection(api, { label: 'Bulky waste', firstDay: '2030-03-12' });
    await phone.open('/screens/collections');
    await setSwitch('Remind me', true);

    await choose('Hamlets');

    await expectReminders([{ body: 'Paper' }, { body: 'Bulky waste' }]);
  });

  test('reminders stay off when notifications are refused', async () => {
    phone.services.reminders.requestPermission.mockResolvedValue(false);
    await phone.open('/screens/collections');

    await setSwitch('Remind me', true);

    await screen.findByText(/^Reminders need notifications/);
    expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
  });

  describe('with a reminder set for the evening before each', () => {
    let collection;

    beforeEach(async () => {
      collection = await addCollection(api);
      await phone.open('/screens/collections');
      await setSwitch('Remind me', true);
      await expectReminders([
        { at: new Date('2030-03-04T19:00') },
        { at: new Date('2030-03-11T19:00') },
      ]);
    });

    test('a moved day moves its reminder', async () => {
      await api.staff.patch(`/staff/collections/${collection.id}`, {
        version: collection.version,
        changes: [{ date: '2030-03-12', movedTo: '2030-03-14' }],
      });

      await expectReminders([
        { at: new Date('2030-03-04T19:00') },
        { at: new Date('2030-03-13T19:00') },
      ]);
    });

    test('a cancelled day is said to be off', async () => {
      await api.staff.patch(`/staff/collections/${collection.id}`, {
        version: collection.version,
        changes: [{ date: '2030-03-12', movedTo: null }],
      });

      expect(await screen.findByText(/^Tuesday 12 March: no collection/)).toBeOnTheScreen();
    });

    test('turning the switch off cancels them', async () => {
      await setSwitch('Remind me', false);

      await expectReminders([]);
    });

    test("turning notifications off in the phone's settings brings a notice", async () => {
      phone.services.push.setPermission('denied');

      phone.setAppState('active');

      expect(await screen.findByText(/^Reminders need notifications/)).toBeOnTheScreen();
    });
  });
});
