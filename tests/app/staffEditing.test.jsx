import { screen } from '@testing-library/react-native';
import { schoolWeekOf } from '../../utils/canteenWeek';
import { dayIn, itemsAt, save } from './support/clerk';
import { tap, type, untilGone } from './support/gestures';
import { addNews, inHours } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);
beforeEach(() => phone.signIn('staff'));

describe.each([
  ['news', 'title', 'Title', { body: 'On Sunday.', status: 'published' }],
  ['events', 'title', 'Title', { allDay: true, firstDay: dayIn(5), lastDay: dayIn(7) }],
  ['info', 'title', 'Title', { kind: 'practical', theme: 'Waste', body: 'Sort.', steps: ['Go'] }],
  ['menus', 'main', 'Main', { school: 'Elms', date: schoolWeekOf(dayIn(0)), allergens: ['soy'] }],
  ['directory', 'name', 'Name', { type: 'shop', website: 'https://example.fr' }],
  ['emergency', 'label', 'Service', { number: '02 61 91 40 01', smsOnly: true }],
  ['collections', 'label', 'What is collected', { repeat: 'monthly', firstDay: dayIn(5) }],
  [
    'polls',
    'question',
    'Question',
    { options: [{ label: 'Yes' }, { label: 'No' }], closesAt: inHours(48) },
  ],
  ['alerts', 'title', 'Title', { topic: 'roads', body: 'Go round.', expiresAt: inHours(3) }],
  ['replies', 'text', 'Text', {}],
])('an item opened from the list of %s', (kind, field, label, otherFields) => {
  const path = `/staff/${kind}`;

  beforeEach(async () => {
    await api.staff.create(path, { [field]: 'First wording', ...otherFields });
    await phone.open(path);
    await tap('First wording');
  });

  test('is edited without its other fields changing', async () => {
    await type(label, 'Second wording');

    await save();

    await screen.findByText('Second wording');
    expect(await itemsAt(api, path)).toMatchObject([{ [field]: 'Second wording', ...otherFields }]);
  });

  test('is deleted once that is confirmed', async () => {
    await tap('Delete');

    await tap('Yes, delete');

    await screen.findByText('Deleted');
    await untilGone('First wording');
    expect(await itemsAt(api, path)).toEqual([]);
  });
});

describe('with unsaved changes', () => {
  let item;
  const storedTitle = async () => (await api.staff.get(`/staff/news/${item.id}`)).body.title;

  beforeEach(async () => {
    item = await addNews(api);
    await phone.open('/staff/news');
    await tap(item.title);
    await type('Title', 'Mine');
  });

  test('going back asks first, and staying keeps the input', async () => {
    await tap('Back');

    await tap('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Mine');
  });

  test('leaving without saving forgets them', async () => {
    await tap('Back');

    await tap('Leave without saving');

    await tap(item.title);
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(item.title);
  });

  test('a cancelled deletion leaves the item to be saved', async () => {
    await tap('Delete');

    await tap('Cancel');

    await save();
    expect(await storedTitle()).toBe('Mine');
  });

  describe('when a colleague saved first', () => {
    beforeEach(async () => {
      await api.staff.patch(`/staff/news/${item.id}`, { title: 'Theirs', version: item.version });
      await tap('Save');
      await screen.findByText('Someone else has changed this');
    });

    test('going on editing keeps both versions', async () => {
      await tap('Keep editing');

      await screen.findByRole('button', { name: 'Save', busy: false });
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mine');
      expect(await storedTitle()).toBe('Theirs');
    });

    test('their version can be replaced', async () => {
      await save('Replace with my version');

      expect(await storedTitle()).toBe('Mine');
    });
  });
});

test('saving again after a lost answer makes one item', async () => {
  await phone.open('/staff/replies/new');
  await type('Text', 'Thank you.');
  phone.network.spoil(/POST/, FAULTS.lostAnswer);
  await tap('Save');
  await screen.findByText(/Something went wrong/);
  phone.network.mend();

  await save('Try again');

  expect(await itemsAt(api, '/staff/replies')).toMatchObject([{ text: 'Thank you.' }]);
});

describe('a list put in a new order', () => {
  beforeEach(async () => {
    await api.staff.create('/staff/emergency', { label: 'Doctor', number: '02 61 91 40 01' });
    await api.staff.create('/staff/emergency', { label: 'Water', number: '02 61 91 40 02' });
    await phone.open('/staff');
    await tap('Emergency numbers');
    await tap('Change the order');
    await tap('Move up: Water');
  });

  test('is what residents get once it is saved', async () => {
    await save('Save this order');

    expect(await itemsAt(api, '/emergency')).toMatchObject([
      { label: 'Water' },
      { label: 'Doctor' },
    ]);
  });

  test('is not left without a question', async () => {
    await tap('Back');

    expect(await screen.findByText('Leave this form?')).toBeOnTheScreen();
  });
});

describe('the staff role', () => {
  async function signInAsColleague() {
    const { user } = await api.signIn('colleague');
    await api.staff.create('/staff/members', { code: user.code });
    await phone.signIn('colleague');
    return user;
  }

  test('is needed to open an editor', async () => {
    await phone.signIn('resident');

    await phone.open('/staff/news/new');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  test('is given by account code', async () => {
    const { user } = await api.signIn('colleague');
    await phone.open('/staff/members');
    await type('Account code', user.code.toLowerCase());

    await tap('Name as staff');

    expect(await screen.findByText(user.code)).toBeOnTheScreen();
  });

  test('is refused to a code that no account has', async () => {
    await phone.open('/staff/members');
    await type('Account code', 'NOBODY');

    await tap('Name as staff');

    expect(await screen.findByText('No account has this code.')).toBeOnTheScreen();
  });

  test('can be taken from every member but the last', async () => {
    await signInAsColleague();
    await phone.open('/staff/members');

    await tap(`Remove: ${api.staff.user.displayName}`);
    await tap('Yes, remove');

    await untilGone(api.staff.user.displayName);
    expect(screen.queryByRole('button', { name: /^Remove/ })).not.toBeOnTheScreen();
  });

  test('once removed, closes the staff area on the return to the app', async () => {
    const colleague = await signInAsColleague();
    await phone.open('/staff');
    await screen.findByText('Staff members');
    await api.query(`update users set role = 'resident' where id = '${colleague.id}'`);

    phone.setAppState('active');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });
});

test('a restored draft that was saved after all can be kept beside what is written over it', async () => {
  await phone.open('/staff/news/new');
  await type('Title', 'First');
  await type('Text', 'On Sunday.');
  phone.network.spoil(/POST \/staff\/news/, FAULTS.lostAnswer);
  await tap('Save');
  await screen.findByRole('button', { name: 'Try again' });
  phone.network.mend();
  await phone.open('/staff/news/new');
  await type('Title', 'Second');
  await tap('Save');

  await save('Keep both');

  expect(await itemsAt(api, '/news')).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
});
