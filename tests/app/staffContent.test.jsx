import { fireEvent, screen } from '@testing-library/react-native';
import { onePagePdf } from '../../dev/server/demo/onePagePdf';
import { addDays } from '../../rules/days';
import { MAX_ATTACHMENT_BYTES } from '../../rules/publishing';
import { village } from '../../rules/village';
import { schoolWeekOf } from '../../utils/canteenWeek';
import { instantAt, weekdayAndDate } from '../../utils/dates';
import { dayIn, itemsAt, offerFile, pickDay, save } from './support/clerk';
import { choose, placePin, setSwitch, tap, type } from './support/gestures';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);
beforeEach(() => phone.signIn('staff'));

describe('a new news item', () => {
  const MINUTES = onePagePdf('Minutes', ['The council met.']);

  beforeEach(async () => {
    await phone.open('/staff/news');
    await tap('New news item');
    await type('Title', 'Council meeting');
    await type('Text', 'The minutes are out.');
  });

  test('can be kept as a draft', async () => {
    await choose('Draft');

    await save();

    expect(await screen.findByRole('button', { name: 'Draft' })).toBeOnTheScreen();
  });

  test('can be published later', async () => {
    await pickDay('Publish on', dayIn(3));

    await save();

    expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
  });

  test('is given no date by a picker that is cancelled', async () => {
    await tap('Publish on, Choose a date');

    fireEvent(await screen.findByLabelText('Picker: Publish on'), 'close');

    expect(await screen.findByText('Choose a date')).toBeOnTheScreen();
  });

  test('is published with its picture', async () => {
    await tap('Gallery');
    await screen.findByText('Remove the picture');

    await save();

    expect(await itemsAt(api, '/news')).toMatchObject([{ imageUrl: expect.any(String) }]);
  });

  test('waits for its PDF before it can be saved', async () => {
    offerFile(phone, 'Procès-verbal.pdf', MINUTES);
    let letThrough;
    const slowSignal = new Promise((resolve) => (letThrough = resolve));
    phone.network.spoil(/attachments/, (send) => slowSignal.then(send));
    await tap('Add a PDF');
    await screen.findByRole('button', { name: 'Save', disabled: true });
    letThrough();

    await save();

    expect(await itemsAt(api, '/news')).toMatchObject([
      { attachments: [{ name: 'Procès-verbal.pdf' }] },
    ]);
  });

  test('refuses a file that is not a PDF', async () => {
    offerFile(phone, 'minutes.pdf', 'Plain text');

    await tap('Add a PDF');

    expect(await screen.findByText('This file is not a PDF.')).toBeOnTheScreen();
  });

  test('names the limit of a PDF that is too large', async () => {
    offerFile(phone, 'minutes.pdf', MINUTES, MAX_ATTACHMENT_BYTES + 1);

    await tap('Add a PDF');

    expect(await screen.findByText('A PDF can be at most 15 MB.')).toBeOnTheScreen();
  });
});

describe('an event', () => {
  const day = dayIn(10);
  const addEvent = (fields) =>
    api.staff.create('/staff/events', { title: 'Fair', allDay: true, firstDay: day, ...fields });

  test('starts on the day and at the time that were picked', async () => {
    const startsAt = instantAt(day, '20:30');
    await phone.open('/staff/events/new');
    await type('Title', 'Concert');
    await pickDay('Start', day);
    await tap('Start, 12:00');
    fireEvent(await screen.findByLabelText('Picker: Start'), 'change', new Date(startsAt));

    await save();

    expect(await itemsAt(api, '/events')).toMatchObject([{ title: 'Concert', startsAt }]);
  });

  test('keeps its day when it becomes all-day', async () => {
    const { id } = await addEvent({ allDay: false, startsAt: instantAt(day, '20:30') });
    await phone.open(`/staff/events/${id}`);
    await setSwitch('All day', true);

    await save();

    expect(await itemsAt(api, '/staff/events')).toMatchObject([{ allDay: true, firstDay: day }]);
  });

  test('keeps its length when its start is moved', async () => {
    const { id } = await addEvent({ lastDay: dayIn(11) });
    await phone.open(`/staff/events/${id}`);
    await pickDay('First day', dayIn(3));

    await save();

    expect(await itemsAt(api, '/staff/events')).toMatchObject([{ lastDay: dayIn(4) }]);
  });

  test('cannot end before it starts', async () => {
    await phone.open(`/staff/events/${(await addEvent()).id}`);
    await pickDay('Last day', dayIn(9));

    await tap('Save');

    expect(await screen.findByText('The end must come after the start.')).toBeOnTheScreen();
  });

  test('is listed beside its duplicate once that is saved', async () => {
    await addEvent();
    await phone.open('/staff/events');
    await tap('Fair');
    await tap('Duplicate');
    await screen.findByRole('heading', { name: 'New event' });
    await pickDay('First day', dayIn(17));

    await save();

    await screen.findByText(new RegExp(weekdayAndDate(dayIn(17))));
    expect(screen.getAllByText('Fair')).toHaveLength(2);
  });
});

test('a procedure keeps its steps in the order they were given', async () => {
  await phone.open('/staff/info/new');
  await type('Title', 'Passport');
  await type('Theme', 'Identity');
  await type('Text', 'By appointment.');
  await tap('Add a step');
  await type('Step 1', 'Come in');
  await tap('Add a step');
  await type('Step 2', 'Book');
  await tap('Move up: Step 2');

  await save();

  expect(await itemsAt(api, '/info')).toMatchObject([{ steps: ['Book', 'Come in'] }]);
});

describe('a new directory entry', () => {
  const storedEntry = async () =>
    (await itemsAt(api, '/directory')).find(({ name }) => name === 'The Loaf');

  beforeEach(async () => {
    await api.staff.create('/staff/directory', {
      type: 'shop',
      name: 'Spar',
      category: 'Épicerie',
    });
    await phone.open('/staff/directory/new');
    await choose('Shop');
    await type('Name', 'The Loaf');
  });

  test('is offered the categories in use', async () => {
    await type('Category', 'epi');
    await tap('Épicerie');

    await save();

    expect(await storedEntry()).toMatchObject({ category: 'Épicerie' });
  });

  test('takes a pin, even outside the village', async () => {
    const place = { lat: village.bounds.north + 0.1, lng: village.centre.lng };
    await placePin(place);

    await save();

    expect(await storedEntry()).toMatchObject(place);
  });

  test('refuses a javascript: link', async () => {
    await type('Website', 'javascript:alert(1)');

    await tap('Save');

    expect(await screen.findByText('Enter a web address, such as example.fr.')).toBeOnTheScreen();
  });
});

test('an emergency number can be for text messages only', async () => {
  await phone.open('/staff/emergency/new');
  await type('Service', 'Water leaks');
  await type('Phone', '06 39 98 12 34');
  await setSwitch('By text message only', true);

  await save();

  expect(await itemsAt(api, '/emergency')).toMatchObject([{ label: 'Water leaks', smsOnly: true }]);
});

test('the town hall’s card takes new opening hours', async () => {
  await phone.open('/staff/town-hall');
  await type('Opening hours', 'Mondays, 9 to 12');

  await save();

  expect((await api.guest.get('/town-hall')).body.hours).toBe('Mondays, 9 to 12');
});

describe('a week of menus', () => {
  const monday = schoolWeekOf(dayIn(0));

  beforeEach(async () => {
    await api.staff.create('/staff/menus', { school: 'Elms', date: monday, main: 'Lentil pie' });
    await phone.open('/staff/menus');
  });

  test('fills in the school and the date of the day that is tapped', async () => {
    await tap(/^Tuesday/);
    await type('Main', 'Cod');
    await tap('Fish', 'checkbox');

    await save();

    const [, tuesday] = await itemsAt(api, `/menus?week=${monday}`);
    expect(tuesday).toMatchObject({
      school: 'Elms',
      date: addDays(monday, 1),
      allergens: ['fish'],
    });
  });

  test('is copied to the next week', async () => {
    await tap('Copy this week');

    await tap('Copy');

    await screen.findByText('1 menu copied');
    expect(await itemsAt(api, `/menus?week=${addDays(monday, 7)}`)).toMatchObject([
      { main: 'Lentil pie' },
    ]);
  });
});

describe('a bin collection', () => {
  const nextTwoDays = async () =>
    (await itemsAt(api, '/collections')).slice(0, 2).map(({ date }) => date);

  async function openWeekly(fields) {
    const collection = { label: 'Glass', repeat: 'weekly', firstDay: dayIn(3), ...fields };
    const { id } = await api.staff.create('/staff/collections', collection);
    await phone.open(`/staff/collections/${id}`);
  }

  test('repeats by its rule', async () => {
    await phone.open('/staff/collections/new');
    await type('What is collected', 'Glass');
    await choose('Every 2 weeks');
    await pickDay('First day', dayIn(3));

    await save();

    expect(await nextTwoDays()).toEqual([dayIn(3), dayIn(17)]);
  });

  test('can fall on chosen days instead', async () => {
    await openWeekly();
    await choose('On chosen days');
    await pickDay('Date', dayIn(5));
    await tap('Add this day');

    await save();

    expect(await nextTwoDays()).toEqual([dayIn(5)]);
  });

  test('has one day moved', async () => {
    await openWeekly();
    await tap(new RegExp(`^${weekdayAndDate(dayIn(10))}`));
    await choose('Moved');
    await pickDay('New day', dayIn(12));

    await save();

    expect(await nextTwoDays()).toEqual([dayIn(3), dayIn(12)]);
  });

  test('has one day cancelled, even one that was put off from yesterday', async () => {
    await openWeekly({ firstDay: dayIn(-8), changes: [{ date: dayIn(-1), movedTo: dayIn(3) }] });
    await tap(/Moved to/);
    await choose('Cancelled');

    await save();

    expect(await nextTwoDays()).toEqual([dayIn(6), dayIn(13)]);
  });
});
