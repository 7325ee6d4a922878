import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { sessionStore } from '../../phone/sessionStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store');

const session = { token: 'secret', user: { id: '1' } };
const keychain = new Map();

beforeEach(async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  await sessionStore.write(session);
});

test('a stored session is read back', async () => {
  expect(await sessionStore.read()).toEqual(session);
});

test('the token stays out of plain storage', async () => {
  const everything = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(everything)).not.toContain('secret');
});

test('a session left by an earlier installation is erased', async () => {
  await AsyncStorage.clear();
  expect(await sessionStore.read()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('an unreadable keystore starts the app as a guest', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));
  expect(await sessionStore.read()).toBeNull();
});
