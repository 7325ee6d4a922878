import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { colorScheme } from 'react-native-css-interop';
import { announce } from '../../utils/announce';
import { showSuccess } from '../../utils/toast';
import { tap } from './support/gestures';
import { addNews } from './support/scenes';
import { setUpApi } from './support/setUpApi';
import { setUpPhone } from './support/setUpPhone';

jest.mock('expo-localization', () => {
  const locales = jest.fn(() => [{ languageCode: 'en' }]);
  return { getLocales: locales, useLocales: locales };
});
jest.mock('../../utils/announce');

const api = setUpApi();
const phone = setUpPhone(api);

describe("the phone's languages", () => {
  function setLanguages(...codes) {
    getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  }
  afterAll(() => setLanguages('en'));

  test('give French when it comes before English', async () => {
    setLanguages('br', 'fr', 'en');

    await phone.open('/');

    expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
  });

  test('give English when the app knows none of them', async () => {
    setLanguages('nl');

    await phone.open('/');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

test('text turns white when the phone turns dark', async () => {
  await phone.open('/more');

  act(() => colorScheme.set('dark'));

  expect(screen.getByText('Procedures')).toHaveStyle({ color: 'rgba(255, 255, 255, 1)' });
});

test("a toast's text stands out from its dark ground", async () => {
  await phone.open('/');

  act(() => showSuccess('Done'));

  expect(screen.getByText('Done')).toHaveStyle({ color: 'rgba(255, 255, 255, 1)' });
});

test('the tab that was tapped is the selected one', async () => {
  await phone.open('/');

  await tap('Agenda', 'tab');

  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('Agenda');
});

test('a link to no screen leads back to Home', async () => {
  await phone.open('/no-such-page');

  await tap('Go to Home');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('a double tap opens a screen once', async () => {
  await addNews(api);
  await phone.open('/');
  const card = await screen.findByRole('button', { name: /The bell tower/ });
  fireEvent.press(card);
  fireEvent.press(card);

  await tap('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test("a field's problem is read aloud with the field's name", async () => {
  await phone.open('/ideas/new');

  await tap('Send');

  await screen.findByText('Please check the marked fields.');
  expect(announce).toHaveBeenCalledWith('Title. This is needed.');
});

describe('when the app crashes', () => {
  beforeEach(async () => {
    console.error.mockImplementation(() => {});
    jest.spyOn(phone.services.sessionStore, 'read').mockRejectedValueOnce(new Error('Broken'));
    await phone.open('/');
  });

  test('emergency calls still work', async () => {
    await tap('Call Fire brigade, 18');

    expect(phone.services.calls.call).toHaveBeenCalledWith('18');
  });

  test('trying again starts it afresh', async () => {
    await tap('Try again');

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });
});
