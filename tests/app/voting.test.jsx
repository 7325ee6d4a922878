import { screen } from '@testing-library/react-native';
import { choose, tap } from './support/gestures';
import { addPoll } from './support/scenes';
import { callsTo, doubleTap, GENERIC_ERROR, signInAs } from './support/sending';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';
import { FAULTS } from './support/testNetwork';

const api = setUpApi();
const phone = setUpPhone(api);

const MY_SUNDAY = 'Sunday · 100% · Your choice';

test('a closed poll stays listed when none is open', async () => {
  const { id, question } = await addPoll(api);
  await api.staff.create(`/staff/polls/${id}/close`);

  await phone.open('/screens/polls');

  expect(await screen.findByText(question)).toBeOnTheScreen();
  expect(screen.getByText('No open polls')).toBeOnTheScreen();
});

test('a guest who votes signs in and comes back to their choice', async () => {
  await phone.open(`/polls/${(await addPoll(api)).id}`);
  await choose('Sunday');
  await tap('Vote');

  await signInAs(api, phone, 'resident');

  expect(await screen.findByRole('radio', { name: 'Sunday' })).toBeChecked();
});

test('a guest who comes back from signing in is told that the vote is not sent yet', async () => {
  await phone.open(`/polls/${(await addPoll(api)).id}`);
  await choose('Sunday');
  await tap('Vote');

  await signInAs(api, phone, 'resident');

  expect(await screen.findByText(/nothing is sent yet/)).toBeOnTheScreen();
});

test('a multiple-choice poll counts each answer that I tick', async () => {
  await phone.signIn('resident');
  await phone.open(`/polls/${(await addPoll(api, { multiple: true })).id}`);
  await tap('Saturday', 'checkbox');
  await tap('Sunday', 'checkbox');

  await tap('Vote');

  expect(await screen.findAllByLabelText(/100% · Your choice/)).toHaveLength(2);
});

describe('having chosen one answer, then another, in a single-choice poll', () => {
  let poll;
  let resident;
  beforeEach(async () => {
    poll = await addPoll(api);
    resident = await phone.signIn('resident');
    await phone.open(`/polls/${poll.id}`);
    await choose('Saturday');
    await choose('Sunday');
    // Without live updates, the phone learns of a change only by voting.
    phone.setAppState('background');
    await phone.untilSynced();
  });

  test('my vote is for the last one alone', async () => {
    await tap('Vote');

    expect(await screen.findByLabelText(MY_SUNDAY)).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday · 0%')).toBeOnTheScreen();
  });

  test('a double tap makes one call', async () => {
    await doubleTap('Vote');

    await screen.findByText('1 vote');
    expect(callsTo(phone, `POST /polls/${poll.id}/votes`)).toHaveLength(1);
  });

  test('a time-out offers a retry, which sends the same choice', async () => {
    phone.network.spoil(/POST \/polls/, FAULTS.timeOut);
    await tap('Vote');
    await screen.findByText(GENERIC_ERROR);
    phone.network.mend();

    await tap('Try again');

    expect(await screen.findByLabelText(MY_SUNDAY)).toBeOnTheScreen();
  });

  test('a repeat of a vote from another phone is refused, and the stored choice shown', async () => {
    await resident.create(`/polls/${poll.id}/votes`, { optionIds: [poll.options[0].id] });

    await tap('Vote');

    await screen.findByText('You have already voted in this poll.');
    expect(await screen.findByLabelText('Saturday · 100% · Your choice')).toBeOnTheScreen();
  });

  test('a vote after the close is refused, and the results shown', async () => {
    await api.staff.create(`/staff/polls/${poll.id}/close`);

    await tap('Vote');

    await screen.findByText('This poll is not open.');
    expect(await screen.findByText('0 votes')).toBeOnTheScreen();
  });
});
