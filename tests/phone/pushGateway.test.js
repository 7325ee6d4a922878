import AsyncStorage from '@react-native-async-storage/async-storage';
import { init } from 'i18next';
import { createPushGateway } from '../../utils/pushGateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const api = { put: jest.fn(), delete: jest.fn() };

beforeAll(() => init({ lng: 'fr', resources: { fr: { translation: { yes: 'oui' } } } }));
beforeEach(() => AsyncStorage.clear());
afterEach(jest.clearAllMocks);

test('a phone registers with its topics and language', async () => {
  await createPushGateway(api).register('abc', 'ios', ['general']);
  expect(api.put).toHaveBeenCalledWith('/devices', {
    pushToken: 'abc',
    platform: 'ios',
    topics: ['general'],
    language: 'fr',
  });
});

test('topics are saved on the account', async () => {
  await createPushGateway(api).updateTopics(['weather']);
  expect(api.put).toHaveBeenCalledWith('/me/topics', { topics: ['weather'] });
});

test('a phone can unregister even if the answer to registering was lost', async () => {
  const gateway = createPushGateway(api);
  api.put.mockRejectedValueOnce(new Error('timeout'));
  await expect(gateway.register('abc', 'ios', ['general'])).rejects.toThrow('timeout');
  await gateway.unregister();
  expect(api.delete).toHaveBeenCalledWith('/devices', { pushToken: 'abc' });
});

test('a phone that never registered has nothing to unregister', async () => {
  await createPushGateway(api).unregister();
  expect(api.delete).not.toHaveBeenCalled();
});
