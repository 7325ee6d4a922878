import { screen, waitFor } from '@testing-library/react-native';
import { dayOf } from '../../utils/dates';
import { dayIn, itemsAt, pickDay, save } from './support/clerk';
import { choose, setSwitch, tap, type, untilGone } from './support/gestures';
import { addAlert, addPoll } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

const api = setUpApi();
const phone = setUpPhone(api);
beforeEach(() => phone.signIn('staff'));

describe('the poll builder', () => {
  beforeEach(async () => {
    await phone.open('/staff/polls/new');
    await type('Question', 'Which market day?');
    await type('Answer 1', 'Friday');
    await type('Answer 2', 'Saturday');
    await tap('Add an answer');
    await pickDay('Closes', dayIn(7));
  });

  test('opens a poll at once', async () => {
    await type('Answer 3', 'Sunday');
    await setSwitch('Allow several answers', true);

    await save();

    const options = [{ label: 'Friday' }, { label: 'Saturday' }, { label: 'Sunday' }];
    expect(await itemsAt(api, '/polls')).toMatchObject([
      { state: 'open', multiple: true, options },
    ]);
  });

  test('marks a repeated answer until it is removed', async () => {
    await type('Answer 3', 'friday');
    await tap('Save');
    await screen.findByText('This appears twice.');

    await tap('Remove: Answer 1');

    await untilGone('This appears twice.');
  });
});

describe('an open poll', () => {
  let poll;

  async function voteForSunday() {
    const resident = await api.signIn('resident');
    await resident.create(`/polls/${poll.id}/votes`, { optionIds: [poll.options[1].id] });
  }

  beforeEach(async () => {
    poll = await addPoll(api);
    await phone.open('/staff/polls');
    await tap(poll.question);
    await screen.findByLabelText('Question');
  });

  test('shows its totals as the votes come in', async () => {
    await voteForSunday();

    expect(await screen.findByLabelText('Sunday · 100%')).toBeOnTheScreen();
  });

  test('takes only its new closing time when a vote came in during the edit', async () => {
    await type('Question', 'Which day?');
    await voteForSunday();
    await screen.findByText(/only the closing time can change/);
    await pickDay('Closes', dayIn(9));

    await save();

    const [{ question, closesAt }] = await itemsAt(api, '/polls');
    expect([question, dayOf(closesAt)]).toEqual([poll.question, dayIn(9)]);
  });

  test('can be closed now', async () => {
    await tap('Close now');

    await tap('Yes, close it');

    expect(await screen.findByText(/Closed on/)).toBeOnTheScreen();
  });
});

describe('the alert composer', () => {
  const pushToken = 'a'.repeat(64);

  beforeEach(async () => {
    await api.guest.put('/devices', { pushToken, platform: 'ios', topics: ['general'] });
    await phone.open('/staff/alerts/new');
    await choose('General');
    await type('Title', 'Water cut');
    await type('Message', 'Until noon.');
    await tap('In 3 h');
  });

  test('says how many phones the chosen topic reaches', async () => {
    await screen.findByText(/It will reach 1 phone\./);

    await choose('Weather');

    expect(
      await screen.findByText(/It will reach 0 phones.*general alerts only/),
    ).toBeOnTheScreen();
  });

  test('pushes the alert once that is confirmed', async () => {
    await tap('Send the alert');

    await tap('Yes, send it');

    await screen.findByText('The alert is sent');
    await waitFor(async () =>
      expect(await api.pushes()).toMatchObject([{ pushToken, title: 'Water cut' }]),
    );
  });

  test('sends nothing when that is cancelled', async () => {
    await tap('Send the alert');

    await tap('Cancel');

    await screen.findByRole('button', { name: 'Send the alert', busy: false });
    expect(await itemsAt(api, '/staff/alerts')).toEqual([]);
  });

  test('marks an expiry that the server finds past', async () => {
    await pickDay('Show until', dayIn(-2));

    await tap('Send the alert');
    await tap('Yes, send it');

    expect(await screen.findByText('Choose a time that is still to come.')).toBeOnTheScreen();
  });
});

test('an alert can be ended now', async () => {
  await addAlert(api);
  await phone.open('/staff/alerts');
  await tap('Storm tonight');
  await tap('End now');

  await tap('Yes, end it');

  expect(await screen.findByText(/^Ended on/)).toBeOnTheScreen();
  expect(await itemsAt(api, '/alerts/active')).toEqual([]);
});

test('the delivery counts follow a push that is under way', async () => {
  await addAlert(api, { sendPush: true });
  phone.network.spoil(/GET \/staff\/alerts$/, async () => {
    const [alert] = await itemsAt(api, '/staff/alerts');
    const delivery = { accepted: 1, failed: 1, pending: 3 };
    return { status: 200, headers: {}, data: { items: [{ ...alert, delivery }] } };
  });
  await phone.open('/staff/alerts');
  // Out of the foreground there are no live updates, whose catching up would read the list again.
  phone.setAppState('background');
  await screen.findByText('1 push accepted · 1 failed · 3 on the way');

  phone.network.mend();

  await untilGone(/on the way/);
});
