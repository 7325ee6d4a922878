import { addEventListener, configure } from '@react-native-community/netinfo';
import { createNetwork } from '../../phone/network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const network = createNetwork('https://village.example');
const [settings] = configure.mock.lastCall;

test("the connection is checked against the town hall's server", () => {
  expect(settings).toMatchObject({
    reachabilityUrl: 'https://village.example/health',
    useNativeReachability: false,
  });
});

test.each([
  [200, true],
  [429, true],
  [503, false],
])('an answer of %i makes reachable %s', async (status, expected) => {
  expect(await settings.reachabilityTest({ status })).toBe(expected);
});

test.each([
  ['no signal is offline', { isConnected: false, isInternetReachable: null }, false],
  [
    'a signal without the server is offline',
    { isConnected: true, isInternetReachable: false },
    false,
  ],
  ['a signal not yet checked is online', { isConnected: true, isInternetReachable: null }, true],
])('%s', (_name, state, expected) => {
  const listener = jest.fn();
  addEventListener.mockImplementation((report) => report(state));
  network.watch(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('stopping unsubscribes', () => {
  const unsubscribe = jest.fn();
  addEventListener.mockReturnValue(unsubscribe);
  const stop = network.watch(() => {});
  stop();
  expect(unsubscribe).toHaveBeenCalled();
});
