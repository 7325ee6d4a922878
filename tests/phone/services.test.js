import { createFakePush } from '../../dev/fakePush';
import { standIns } from '../../dev/standIns';
import { phoneServices } from '../../phone';
import { push } from '../../phone/push';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-notifications', () => require('./support/notificationsMock'));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-nitro-google-signin', () => {
  throw new Error('Expo Go cannot load this library.');
});

const { http, ...services } = phoneServices('https://village.example');

const namesIn = (service) => Object.keys(service).sort();

test("requests go to the town hall's server through XMLHttpRequest", () => {
  expect(http.defaults).toMatchObject({ baseURL: 'https://village.example', adapter: 'xhr' });
});

test.each(namesIn(services))('the stand-in for %s has the same methods', (name) => {
  expect(namesIn(standIns[name])).toEqual(namesIn(services[name]));
});

test('the fake push has every method of the real one', () => {
  expect(namesIn(createFakePush())).toEqual(expect.arrayContaining(namesIn(push)));
});
