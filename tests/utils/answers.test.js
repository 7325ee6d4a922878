import { setImmediate as diskWrites } from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { EVERYONE, openAnswers } from '../../utils/answers';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const NUMBERS = { owner: EVERYONE, path: '/emergency' };
const MY_IDEAS = { owner: 'camille', path: '/me/ideas' };

const numbersOf = (label) => ({ items: [{ id: '1', label, number: '3237' }] });
const answering = (data) => ({ request: async () => ({ status: 200, headers: {}, data }) });

/** An API that answers only once `release` is called. */
function holding(data) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  return { release, request: () => released.then(answering(data).request) };
}

async function afterRestart(key) {
  await diskWrites();
  return (await openAnswers()).peek(key);
}

let answers;

beforeEach(async () => {
  await diskWrites();
  await AsyncStorage.clear();
  answers = await openAnswers();
});

test('a slow answer does not replace a later one', async () => {
  const slowApi = holding(numbersOf('Old'));
  const slowRead = answers.read(slowApi, NUMBERS);
  await answers.read(answering(numbersOf('New')), NUMBERS);

  slowApi.release();
  await slowRead;

  expect(await afterRestart(NUMBERS)).toEqual(numbersOf('New'));
});

test('an answer is saved even if a later read never ends', async () => {
  const firstRead = answers.read(answering(numbersOf('Chemist')), NUMBERS);
  answers.read(holding(), NUMBERS);

  await firstRead;

  expect(await afterRestart(NUMBERS)).toEqual(numbersOf('Chemist'));
});

test("a proxy's page is taken for no answer", async () => {
  const read = answers.read(answering('<h1>Back soon</h1>'), NUMBERS);

  await expect(read).rejects.toMatchObject({ code: 'unreachable' });
});

test('an answer that arrives after its reader signed out is not saved', async () => {
  const read = answers.read(answering({ items: [] }), MY_IDEAS);

  answers.forgetAccountsOtherThan('guest');
  await read;

  expect(await afterRestart(MY_IDEAS)).toBeUndefined();
});

test('signing out keeps what is public', async () => {
  await answers.read(answering(numbersOf('Chemist')), NUMBERS);

  answers.forgetAccountsOtherThan('guest');

  expect(await afterRestart(NUMBERS)).toEqual(numbersOf('Chemist'));
});

test('a saved list that lacks what its screen needs is dropped', async () => {
  await answers.read(answering({ items: [{ id: '1' }] }), NUMBERS);

  expect(await afterRestart(NUMBERS)).toBeUndefined();
});

test('the menus of a week long gone are dropped', async () => {
  const oldWeek = { owner: EVERYONE, path: '/menus?week=2020-03-02' };

  await answers.read(answering({ items: [], schools: [] }), oldWeek);

  expect(await afterRestart(oldWeek)).toBeUndefined();
});
