import { openURL } from 'expo-linking';
import { calls } from '../../phone/calls';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('a number is dialled without its spaces', async () => {
  expect(await calls.call('+33 2 61 91 00 00')).toBe(true);
  expect(openURL).toHaveBeenLastCalledWith('tel:+33261910000');
});

test('an SMS-only number opens the messages app', async () => {
  await calls.text('114');
  expect(openURL).toHaveBeenLastCalledWith('sms:114');
});

test('a phone that cannot call says so', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  expect(await calls.call('112')).toBe(false);
});
